// To build a git dependency, npm runs `npm install` in a temporary clone. Under `npm install --global` that inner run
// is global too: it moves the real install aside and links the clone in its place, and then deletes both. This runs
// between those steps, and puts the real install back.
import { cpSync, existsSync, lstatSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const { npm_config_global, npm_config_global_prefix, npm_package_name, _PACOTE_NO_PREPARE_ } = process.env;

if (npm_config_global === 'true' && _PACOTE_NO_PREPARE_) {
  const globalModules = join(npm_config_global_prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules');
  const install = join(globalModules, npm_package_name);
  const movedAside = readdirSync(globalModules).find((name) => name.startsWith(`.${npm_package_name}-`));

  if (movedAside && lstatSync(install).isSymbolicLink()) {
    rmSync(install);
    renameSync(join(globalModules, movedAside), install);
    // Dependencies that npm unpacked in the meantime went through the link.
    if (existsSync('node_modules')) cpSync('node_modules', join(install, 'node_modules'), { recursive: true });
  }
}
