import { cellChanges, PENDING_SPANS, totalSpans } from '@mbt/domain';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { readTotals } from '@/storage/summary';
import { startTestServer } from '../../../../server/src/testing';
import { serverTotals } from './server-totals';
import { versionName } from './testing/simulated-user';
import { simulate } from './testing/simulation';

// `npm run test:simulation` sets the mode. To see one seed again, add `-- -t "seed 417$"`.
const SEED_COUNT = import.meta.env.MODE === 'long' ? 1000 : 15;

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const sorted = (rows) => rows.map((row) => JSON.stringify(row, Object.keys(row).sort())).sort();

const stateOf = async (device) => ({
  records: await device.records(),
  cells: sorted(await device.rows('SELECT * FROM summary')),
  conflicts: await device.rows('SELECT * FROM conflicts ORDER BY changeId'),
  outbox: await device.rows('SELECT * FROM outbox'),
});

/** The versions given, and all that they were made from. */
function withAncestors(names, writes) {
  const found = new Set(names);
  for (const name of found) writes.forEach(({ bet, madeFrom }) => versionName(bet) === name && found.add(madeFrom));
  return found;
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))('seed %i', async (seed) => {
  const { devices, newcomer, stories, restores, dispose } = await simulate(server, seed);
  onTestFinished(dispose);

  const state = await stateOf(newcomer);
  const { records, conflicts, cells } = state;
  for (const device of devices) expect(await stateOf(device)).toEqual(state);

  const bets = [...stories.keys()].map((id) => records[id]);
  expect(bets, 'every bet that was logged').not.toContain(undefined);
  expect(cells, 'the cache against a full count').toEqual(sorted(cellChanges([], bets)));
  const everything = { spans: [...totalSpans({}), ...PENDING_SPANS], by: ['type'] };
  expect(sorted(await serverTotals(newcomer.api)(everything)), 'the server’s totals').toEqual(
    sorted(await newcomer.store.read((sql) => readTotals(sql, everything))),
  );

  for (const { deleted, accountId, backAccountId, layAccountId } of Object.values(records)) {
    const named = deleted ? [] : [accountId, backAccountId, layAccountId].filter(Boolean);
    for (const id of named) expect(records[id].deleted, 'an account in use is deleted').toBe(false);
  }

  for (const [id, { writes, dismissed }] of stories) {
    const final = records[id];
    const lastTime = (name) =>
      Math.max(...writes.filter(({ bet }) => versionName(bet) === name).map(({ bet }) => Date.parse(bet.updatedAt)));
    for (const { bet } of writes) expect(final.updatedAt >= bet.updatedAt, 'the last write wins').toBe(true);
    if (!final.deleted) {
      expect(lastTime(final.notes), 'only a later edit undoes a deletion').toBeGreaterThan(lastTime('deleted'));
    }
    // A restore takes with it the dropped edits that only the server held.
    if (restores) continue;
    const offered = conflicts.filter((row) => row.id === id).map((row) => versionName(JSON.parse(row.record)));
    const accountedFor = withAncestors([versionName(final), ...offered, ...dismissed], writes);
    const vanished = writes.map(({ bet }) => versionName(bet)).filter((name) => !accountedFor.has(name));
    expect(vanished, 'edits that vanished unseen').toEqual([]);
  }
});
