import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { change, later, plainBet, push, T0, withAccounts } from '../sync/testing/requests';
import { databaseKinds, startTestServer } from '../testing';

describe.each(databaseKinds)('on %s', (kind) => {
  let server, user, back, lay;
  beforeAll(async () => {
    server = await startTestServer(kind);
    ({ user, back, lay } = await withAccounts(await server.signUp()));
    const on = (day, overrides) => plainBet(back, lay, { eventDate: `${day}T15:00:00Z`, ...overrides });
    const [moved, deleted] = [on('2025-12-01', { outcome: 'layWon' }), on('2026-05-01', { outcome: 'layWon' })];
    const bets = [
      on('2026-03-01', { outcome: 'layWon' }),
      on('2026-04-10', { type: 'freeSNR', outcome: 'layWon' }),
      on('2026-03-02', { outcome: 'void' }),
      on('2026-03-03', {}),
    ];
    await push(
      user,
      [moved, deleted, ...bets].map((bet) => change(bet)),
    );
    await push(user, [
      change({ ...moved, eventDate: '2026-03-20T15:00:00Z', outcome: 'backWon', updatedAt: later(1) }, T0),
      change({ ...deleted, deleted: true, updatedAt: later(1) }, T0),
    ]);
  });
  afterAll(() => server.close());

  async function summaries(query) {
    const { body } = await user.request('GET', `/summaries?${query}`);
    const side = (id) => (id === back.id ? 'back' : 'lay');
    return body.summaries
      .map((row) => `${row.month} ${side(row.accountId)} ${row.type} ${row.profit} ×${row.betCount}`)
      .sort();
  }

  test('gives each account’s own side by month and type, following edits and deletions', async () => {
    expect(await summaries('from=&to=&type=&accountId=')).toEqual([
      '2026-03 back qualifying 10.00 ×2',
      '2026-03 lay qualifying -10.90 ×2',
      '2026-04 back freeSNR 0.00 ×1',
      '2026-04 lay freeSNR 9.55 ×1',
    ]);
  });

  test('filters by months, days, type and account', async () => {
    expect(await summaries(`from=2026-04&to=2026-04&accountId=${lay.id}`)).toEqual(['2026-04 lay freeSNR 9.55 ×1']);
    expect(await summaries(`from=2026-03-02&accountId=${back.id}&type=qualifying`)).toEqual([
      '2026-03 back qualifying 20.00 ×1',
    ]);
    expect(await summaries('to=2026-03-19')).toEqual([
      '2026-03 back qualifying -10.00 ×1',
      '2026-03 lay qualifying 9.55 ×1',
    ]);
  });

  test('sums cells for a device that is still downloading', async () => {
    const spans = [
      { scope: 'day', first: '2026-03-02', last: '2026-03-31' },
      { scope: 'month', first: '2026-04', last: '2026-12' },
    ];
    const query = { spans, by: ['month'], type: 'qualifying', accountId: lay.id };
    expect((await user.request('POST', '/summaries/totals', query)).body.totals).toMatchObject([
      { month: '2026-03', backAccountId: back.id, settled: 1, voided: 1, backAmount: 2000, layAmount: -2045 },
    ]);
  });

  test.each(['from=March', 'to=2026-13', 'from=0001-01', 'type=lucky15'])('refuses %s', async (query) => {
    const { status, body } = await user.request('GET', `/summaries?${query}`);
    expect([status, ...Object.keys(body.error.fields)]).toEqual([400, query.split('=')[0]]);
  });
});
