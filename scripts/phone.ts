import { lanNetwork } from 'lan-network';
import { expo } from './lib/expo';
import { launch } from './lib/launch';
import { rootDir } from './lib/paths';

const expoArgs = process.argv.slice(2);
const host = expoArgs.includes('--localhost')
  ? '127.0.0.1'
  : (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? (await lanNetwork()).address);

const api = await launch(process.execPath, ['--import', 'tsx', 'server/src/main.ts', 'local', '--host', host], {
  cwd: rootDir,
});
console.log(`The API is at ${api.url}. Keep the phone on the same network.`);

const { exitCode } = await expo({
  env: { EXPO_PUBLIC_API_URL: api.url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
  reject: false,
})`expo start ${expoArgs}`;

await api.stop();
process.exitCode = exitCode;
