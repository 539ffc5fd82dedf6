import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { distDir, rootDir } from './paths';

export interface BuildTarget {
  /** The folder under `dist/` that the target fills. */
  name: string;
  sources: string[];
  /** Anything other than files that changes the output. */
  settings?: unknown;
  build(outDir: string): Promise<unknown>;
}

const COMMON_SOURCES = ['package.json', 'package-lock.json', 'packages/**', 'scripts/build.ts', 'scripts/lib/**'];
const NOT_SOURCES = ['**/node_modules/**', '**/*.test.ts', '**/testing/**', '**/*.tsbuildinfo'];

function fingerprint({ sources, settings }: BuildTarget): string {
  const hash = createHash('sha256').update(JSON.stringify({ settings }));
  for (const file of globSync([...COMMON_SOURCES, ...sources], { cwd: rootDir, ignore: NOT_SOURCES }).sort()) {
    hash.update(file).update(readFileSync(join(rootDir, file)));
  }
  return hash.digest('hex');
}

export async function buildIfStale(target: BuildTarget): Promise<void> {
  const outDir = join(distDir, target.name);
  const stampFile = join(distDir, `${target.name}.sha256`);
  const stamp = fingerprint(target);
  if (existsSync(outDir) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;

  // Standard output is left to the command that asked for the build, such as `npm pack --json`.
  console.error(`Building dist/${target.name}`);
  for (const path of [stampFile, outDir]) rmSync(path, { recursive: true, force: true });
  mkdirSync(outDir, { recursive: true });
  await target.build(outDir);
  writeFileSync(stampFile, stamp);
}
