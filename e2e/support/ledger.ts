import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Account, Bet, Unstamped } from '@mbt/domain';
import { expect, type Page } from '@playwright/test';
import { putChange } from '../../apps/mobile/src/storage/outbox';
import { putRecords } from '../../apps/mobile/src/storage/records';
import { openNodeStore } from '../../apps/mobile/src/storage/testing/node-store';

export interface Ledger {
  accounts: Unstamped<Account>[];
  bets: Unstamped<Bet>[];
}

const BATCH = 5000;

/** The accounts are queued for the server, so that it accepts later changes. The bets count as synced long ago. */
async function buildDatabase(file: string, { accounts, bets }: Ledger): Promise<void> {
  const store = await openNodeStore(file);
  await store.write(async (sql) => {
    for (const account of accounts) await putChange(sql, store, 'account', account);
    const stamped = bets.map((bet) => ({ ...bet, updatedAt: bet.createdAt, deleted: false }));
    for (let start = 0; start < bets.length; start += BATCH)
      await putRecords(sql, 'bet', stamped.slice(start, start + BATCH));
  });
  await store.close();
}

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
export async function installLedger(page: Page, ledger: Ledger): Promise<void> {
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
