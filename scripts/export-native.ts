import { join } from 'node:path';
import { expo } from './lib/expo';
import { distDir } from './lib/paths';

// On Linux, Hermes's compiler is built for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const outDir = join(distDir, 'native');

await expo({ stdio: 'inherit' })`expo export --platform ios --platform android --output-dir ${outDir} ${bytecode}`;
