import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { execa } from 'execa';
import { globSync } from 'tinyglobby';
import manifest from '../package.json';
import { launch } from './lib/launch';
import { rootDir } from './lib/paths';

const workDir = mkdtempSync(join(tmpdir(), 'mbt-package-'));
// `npm run` puts the checkout's tools on the PATH, and a user's shell has none of them.
const PATH = process.env.PATH?.split(':')
  .filter((folder) => !folder.includes('node_modules'))
  .join(':');
const run = execa({ env: { PATH } });

function makeFolder(...names: string[]): string {
  const folder = join(workDir, ...names);
  mkdirSync(folder, { recursive: true });
  return folder;
}

async function installInProject(source: string, folder: string): Promise<string> {
  writeFileSync(join(folder, 'package.json'), '{}');
  await run({ cwd: folder })`npm install ${source}`;
  return join(folder, 'node_modules/.bin', manifest.name);
}

async function installGlobally(source: string, folder: string): Promise<string> {
  await run({ cwd: workDir })`npm install --global --prefix ${folder} ${source}`;
  return join(folder, 'bin', manifest.name);
}

async function expectOk(url: string, init?: RequestInit): Promise<string> {
  const response = await fetch(url, init);
  const body = await response.text();
  assert.ok(response.ok, `${url} answered ${response.status}: ${body}`);
  return body;
}

async function checkCommand(command: string, installDir: string, home: string): Promise<void> {
  const installedFiles = () => globSync('**', { cwd: installDir, dot: true }).sort();
  const before = installedFiles();
  const start = () => launch(command, [], { cwd: installDir, extendEnv: false, env: { PATH, HOME: home, PORT: '0' } });
  const credentials = {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'bettor@example.com', password: 'a long enough password', confirmedAdult: true }),
  };

  const first = await start();
  const page = await expectOk(first.url, { headers: { accept: 'text/html' } });
  const files = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path]) => path);
  const exported = globSync('**', { cwd: join(rootDir, 'dist/web/assets') }).map((path) => `/assets/${path}`);
  assert.ok(files.length > 0, 'The page loads no script.');
  for (const path of [...files, ...exported]) await expectOk(first.url + path);
  await expectOk(`${first.url}/auth/sign-up`, credentials);
  await first.stop();

  const second = await start();
  await expectOk(`${second.url}/auth/sign-in`, credentials);
  await second.stop();

  assert.deepEqual(installedFiles(), before, 'The command wrote inside its install folder.');
  assert.notDeepEqual(readdirSync(home), [], 'The command kept no data in the home folder.');
}

async function check(name: string, source: string, install: typeof installGlobally): Promise<void> {
  const installDir = makeFolder(name, 'install');
  await checkCommand(await install(source, installDir), installDir, makeFolder(name, 'home'));
  console.log(`ok: ${name}`);
}

try {
  await run({ cwd: rootDir })`npm pack --pack-destination ${workDir}`;
  const tarball = join(workDir, `${manifest.name}-${manifest.version}.tgz`);
  const gitUrl = `git+${pathToFileURL(rootDir).href}`;
  // Each install may compile SQLite, so two of the four pairings cover both sources and both kinds of install.
  await Promise.all([check('tarball', tarball, installInProject), check('git', gitUrl, installGlobally)]);
} finally {
  rmSync(workDir, { recursive: true, force: true });
}
