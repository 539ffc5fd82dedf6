import { join } from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { buildIfStale, type BuildTarget } from './lib/build-if-stale';
import { expo } from './lib/expo';
import { rootDir } from './lib/paths';

const server: BuildTarget = {
  name: 'server',
  sources: ['server/package.json', 'server/src/**'],
  build: (outDir) =>
    build({
      absWorkingDir: rootDir,
      entryPoints: ['server/src/main.ts'],
      outfile: join(outDir, 'main.mjs'),
      bundle: true,
      platform: 'node',
      target: 'node20',
      format: 'esm',
      // The root package depends on the native modules alone; everything else goes into the bundle.
      external: Object.keys(manifest.dependencies),
      // Bundled CommonJS still calls `require` for Node's own modules.
      banner: { js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);" },
    }),
};

const web: BuildTarget = {
  name: 'web',
  sources: ['apps/mobile/{app,src,assets,public}/**', 'apps/mobile/*', 'apps/mobile/.env*'],
  settings: Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
  build: (outDir) =>
    expo({
      // This copy talks to the server that serves it, whatever address is set for phone builds.
      env: { EXPO_PUBLIC_API_URL: '' },
      stdout: 'ignore',
      stderr: 'inherit',
    })`expo export --platform web --output-dir ${outDir}`,
};

await Promise.all([server, web].map(buildIfStale));
