import { join, resolve } from 'node:path';

export const rootDir = resolve(import.meta.dirname, '../..');
export const appDir = join(rootDir, 'apps/mobile');
export const distDir = join(rootDir, 'dist');
