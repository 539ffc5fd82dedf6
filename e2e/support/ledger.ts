import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { require } from 'tsx/cjs/api';
import type * as Storage from '../../apps/mobile/src/storage/testing/build-database';

// The app's files are not ES modules, and Playwright cannot import them by name.
const { buildDatabase }: typeof Storage = require('../../apps/mobile/src/storage/testing/build-database.ts', import.meta
  .url);

/** Runs in the page. expo-sqlite keeps each file behind a 4,096-byte header that begins with the file's path. */
async function replaceDatabase(input: HTMLInputElement): Promise<void> {
  const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const handle of folder.values()) {
    if (handle.kind !== 'file') continue;
    const header = await (await handle.getFile()).slice(0, 4096).arrayBuffer();
    const [path = ''] = new TextDecoder().decode(header).split('\0');
    if (!path) continue;
    const writer = await handle.createWritable();
    await writer.write(new Blob([header, ...(path.endsWith('.db') ? (input.files ?? []) : [])]));
    await writer.close();
  }
}

/** Gives the signed-in user a database that the app's own storage code has built, and opens the Dashboard on it. */
export async function installLedger(page: Page, ledger: Storage.Ledger): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'mbt-ledger-'));
  const file = join(folder, 'ledger.db');
  const { origin } = new URL(page.url());
  await buildDatabase(file, ledger);
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '<input type="file">' }), {
    times: 1,
  });
  await page.goto(`${origin}/blank`);
  await page.locator('input').setInputFiles(file);
  // The app's database worker lets go of the files a moment after its page has gone.
  await expect(() => page.locator('input').evaluate(replaceDatabase, undefined, { timeout: 0 })).toPass();
  await rm(folder, { recursive: true });
  await page.goto(origin);
}
