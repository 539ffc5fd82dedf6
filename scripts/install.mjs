// Runs before anything is installed, so it is plain JavaScript with no dependencies.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const root = new URL('..', import.meta.url);
const lockFile = new URL('package-lock.json', root);
// npm writes this last, so an interrupted install leaves none.
const installRecord = new URL('node_modules/.package-lock.json', root);

const readPackages = (file) => JSON.parse(readFileSync(file, 'utf8')).packages;

function matchesLockFile() {
  const installed = readPackages(installRecord);
  return Object.entries(readPackages(lockFile))
    .filter(([path, { optional }]) => path.includes('node_modules/') && !optional)
    .every(([path, { version }]) => path in installed && installed[path].version === version);
}

function npm(command) {
  console.error('Installing dependencies. The first time takes a few minutes.');
  // An outer npm passes down settings such as --global, --dry-run and --silent; these flags undo them.
  const flags =
    '--include=dev --global=false --location=project --prefix=. --dry-run=false --loglevel=error --no-audit --no-fund';
  const { status } = spawnSync(`npm ${command} ${flags}`, { cwd: root, shell: true, stdio: ['ignore', 2, 2] });
  if (status !== 0) process.exit(status ?? 1);
}

// A clone that npm made only to build a git dependency never runs the server, so it need not compile SQLite.
const buildOnly = Boolean(process.env._PACOTE_NO_PREPARE_);

if (!existsSync(installRecord)) npm(buildOnly ? 'ci --ignore-scripts' : 'ci');
// Unlike `npm ci`, this keeps the native modules that are already compiled.
else if (!matchesLockFile()) npm('install --no-save');
