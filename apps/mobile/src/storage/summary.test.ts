import {
  accountProfit,
  addAmounts,
  amountsOf,
  BET_STATUSES,
  BET_TYPE_IDS,
  cellChanges,
  CELL_KEY,
  combinedProfit,
  countOf,
  daysOfMonth,
  localDay,
  monthlySpans,
  PENDING_SPANS,
  reopen,
  settle,
  shareOf,
  standingsOf,
  SUM_IDS,
  totalSpans,
  trendScope,
} from '@mbt/domain';
import { aBet, anAccount, anyAmount, anyBet, anyDay, endedBy } from '@mbt/domain/testing';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { saveAccount } from './accounts';
import { PAGE_SIZE, readBetPage } from './bet-pages';
import { deleteBet, saveBet } from './bets';
import { readLastBetDays } from './last-bets';
import { readTotals } from './summary';
import { openNodeStore } from './testing/node-store';

const ACCOUNTS = [
  anAccount(),
  anAccount(),
  anAccount({ currency: 'EUR' }),
  anAccount({ kind: 'exchange' }),
  anAccount({ kind: 'exchange', currency: 'EUR' }),
];
const IDS = ACCOUNTS.map(({ id }) => id);

async function openLedger() {
  const store = await openNodeStore();
  for (const account of ACCOUNTS) await saveAccount(store, account);
  return store;
}

// The recount below reads each bet's stored amounts, and shares no code with the cache.

const dayOf = (bet) => [bet.eventDay, bet.settledDay ?? bet.eventDay].sort()[0];
const pennies = (amount) => Math.round(Number(amount) * 100);
const withoutZeros = (amounts) => Object.fromEntries(Object.entries(amounts).filter(([, value]) => value !== 0));

function recount(bets, countsSide) {
  const amounts = {};
  for (const bet of bets.filter(({ status }) => status === 'settled'))
    for (const side of ['back', 'lay'].filter((name) => bet[`${name}AccountId`] && countsSide(bet, name)))
      amounts[bet[`${side}Currency`]] = (amounts[bet[`${side}Currency`]] ?? 0) + pennies(bet[`${side}Amount`]);
  return amounts;
}

const matches = (bet, { status, from, to, types, accountId, backAccountId, layAccountId }) =>
  (!status || bet.status === status) &&
  (bet.status === 'pending' || ((!from || dayOf(bet) >= from) && (!to || dayOf(bet) <= to))) &&
  (!types || types.includes(bet.type)) &&
  (!accountId || [bet.backAccountId, bet.layAccountId].includes(accountId)) &&
  (!backAccountId || bet.backAccountId === backAccountId) &&
  (!layAccountId || bet.layAccountId === layAccountId);

const sometimes = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
const anyRange = fc
  .tuple(sometimes(anyDay), sometimes(anyDay))
  .map(([from, to]) => (from > to ? { from: to, to: from } : { from, to }));

const CHANGES = {
  edit: (bet, { other, pick }) => {
    const edited = { ...other, id: bet.id };
    return bet.outcome ? endedBy(edited, pick, bet.settledDay) : edited;
  },
  move: (bet, { day }) => ({ ...bet, eventDay: day, eventDate: `${day}T15:00:00.000Z` }),
  settle: (bet, { pick, day }) => endedBy(reopen(bet), pick, day),
  override: (bet, { amount, pick }) =>
    bet.status === 'settled'
      ? { ...bet, [bet.layAccountId && pick % 2 ? 'layOverride' : 'backOverride']: amount }
      : bet,
  reopen,
};

const anyStep = fc.record({
  action: fc.constantFrom('add', 'addSettled', 'addSettled', 'delete', 'settle', ...Object.keys(CHANGES)),
  target: fc.nat(),
  pick: fc.nat(),
  other: anyBet(ACCOUNTS),
  day: anyDay,
  amount: anyAmount,
  range: anyRange,
  type: sometimes(fc.constantFrom(...BET_TYPE_IDS)),
});

async function apply(store, bets, step) {
  const keep = (bet) => bets.set(bet.id, bet);
  const target = [...bets.values()][step.target % bets.size];
  if (step.action === 'addSettled') return keep(await saveBet(store, endedBy(step.other, step.pick, step.day)));
  if (step.action === 'add' || !target) return keep(await saveBet(store, step.other));
  if (step.action !== 'delete') return keep(await saveBet(store, CHANGES[step.action](target, step), target));
  await deleteBet(store, target.id);
  bets.delete(target.id);
}

test('after any change the cache equals a recount, and both views add up to the combined total', async () => {
  const byKey = (cells) => new Map(cells.map((cell) => [CELL_KEY.map((key) => cell[key]).join(), cell]));
  const property = fc.asyncProperty(fc.array(anyStep, { minLength: 30, maxLength: 50 }), async (steps) => {
    const store = await openLedger();
    const bets = new Map();
    for (const step of steps) {
      await apply(store, bets, step);
      const { range, type } = step;
      const read = (query) => store.read((sql) => readTotals(sql, { type, ...query }));
      const live = [...bets.values()];
      const inView = live.filter((bet) => matches(bet, { ...range, types: type && [type] }));
      const total = recount(inView, () => true);

      expect(byKey(await store.read((sql) => sql.all('SELECT * FROM summary')))).toEqual(byKey(cellChanges([], live)));

      const decided = await read({ spans: totalSpans(range) });
      const standings = standingsOf(ACCOUNTS, decided, await read({ spans: PENDING_SPANS }));
      expect(combinedProfit(decided)).toEqual(total);
      for (const view of ['account', 'earned'])
        expect(addAmounts(standings.map(({ profit }) => profit[view]))).toEqual(total);
      for (const { account, profit, settled, pending } of standings) {
        const count = (status) => inView.filter((bet) => matches(bet, { status, accountId: account.id })).length;
        expect(profit.account).toEqual(recount(inView, (bet, side) => bet[`${side}AccountId`] === account.id));
        expect(profit.earned).toEqual(recount(inView, (bet) => bet.backAccountId === account.id));
        expect([settled.account, pending]).toEqual([count('settled'), count('pending')]);
      }

      const accountId = [undefined, ...IDS][step.pick % (IDS.length + 1)];
      const monthly = await read({
        spans: monthlySpans(range, trendScope(accountId)),
        accountId,
        by: ['month'],
        mergeOthers: true,
      });
      for (const month of new Set([
        ...monthly.map((cell) => cell.month),
        ...live.map((bet) => dayOf(bet).slice(0, 7)),
      ])) {
        const ofMonth = inView.filter((bet) => dayOf(bet).startsWith(month) && matches(bet, { accountId }));
        const cells = monthly.filter((cell) => cell.month === month);
        expect(combinedProfit(cells)).toEqual(recount(ofMonth, () => true));
        expect(accountProfit(cells, accountId)).toEqual(
          recount(ofMonth, (bet, side) => bet[`${side}AccountId`] === accountId),
        );
      }
    }
  });
  await fc.assert(property, { seed: 3, numRuns: 20 });
});

test('the pages behind a figure hold exactly its bets, newest first, and their rows add up to it', async () => {
  const store = await openLedger();
  const bets = [];
  for (const { other, pick, day } of fc.sample(anyStep, { seed: 4, numRuns: 400 }))
    bets.push(await saveBet(store, pick % 5 ? endedBy(other, pick, day) : other));
  const sortKey = (bet) => bet.eventDate + bet.createdAt;
  const newestFirst = [...bets].reverse().sort((a, b) => sortKey(b).localeCompare(sortKey(a)));

  const anyFilter = fc.record({
    range: anyRange,
    status: fc.constantFrom(undefined, 'settled', ...BET_STATUSES),
    types: sometimes(fc.subarray(BET_TYPE_IDS)),
    accountId: sometimes(fc.constantFrom(...IDS)),
    pair: fc.constantFrom(
      {},
      {},
      { backAccountId: IDS[0] },
      { layAccountId: IDS[3] },
      { backAccountId: IDS[2], layAccountId: IDS[3] },
    ),
  });
  let longest = 0;
  const property = fc.asyncProperty(anyFilter, async ({ range, pair, ...rest }) => {
    const filter = { ...range, ...pair, ...rest };
    const listed = [];
    let cursor = null;
    do {
      const page = await store.read((sql) => readBetPage(sql, filter, cursor));
      listed.push(...page.bets.map(({ bet }) => bet));
      cursor = page.next;
    } while (cursor);
    longest = Math.max(longest, listed.length);
    expect(listed.map(({ id }) => id)).toEqual(newestFirst.filter((bet) => matches(bet, filter)).map(({ id }) => id));
    if (!filter.status) return;

    const spans = filter.status === 'pending' ? PENDING_SPANS : totalSpans(range);
    const totals = await store.read((sql) => readTotals(sql, { spans, by: ['type'] }));
    expect(countOf(totals, filter)).toBe(listed.length);
    for (const figure of SUM_IDS.map((sum) => ({ sum, bets: filter }))) {
      const rows = addAmounts(listed.map((bet) => shareOf(bet, figure)));
      expect(withoutZeros(rows), figure.sum).toEqual(withoutZeros(amountsOf(totals, figure)));
    }
  });
  await fc.assert(property, { seed: 5, numRuns: 150 });
  expect(longest).toBeGreaterThan(3 * PAGE_SIZE);
});

afterEach(() => vi.unstubAllEnvs());

test('a bet at 00:30 on the first of a month stays in that month after the device changes time zone', async () => {
  vi.stubEnv('TZ', 'Europe/London');
  const store = await openLedger();
  const kickOff = new Date(2026, 6, 1, 0, 30);
  const entry = aBet(ACCOUNTS[0], ACCOUNTS[3], { eventDate: kickOff.toISOString(), eventDay: localDay(kickOff) });
  const bet = await saveBet(store, settle(entry, 'layWon', '2026-07-01'));

  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(localDay(kickOff)).toBe('2026-06-30');
  await saveBet(store, settle({ ...bet, notes: 'Corrected abroad' }, 'backWon', '2026-06-30'), bet);

  const month = (name) =>
    store.read(async (sql) => [
      combinedProfit(await readTotals(sql, { spans: totalSpans(daysOfMonth(name)) })),
      (await readBetPage(sql, daysOfMonth(name))).bets.length,
    ]);
  expect(await month('2026-06')).toEqual([{}, 0]);
  expect(await month('2026-07')).toEqual([{ GBP: -114 }, 1]);
});

test('an account’s last bet is its latest on either side, of any status', async () => {
  const store = await openLedger();
  const [first, second, , exchange] = ACCOUNTS;
  await saveBet(store, settle(aBet(first, exchange, { eventDay: '2026-03-02' }), 'layWon', '2026-03-02'));
  await saveBet(store, aBet(first, null, { eventDay: '2026-01-05' }));
  await saveBet(store, settle(aBet(second, exchange, { eventDay: '2026-04-09' }), 'void', '2026-04-09'));
  await deleteBet(store, (await saveBet(store, aBet(first, exchange, { eventDay: '2026-08-01' }))).id);
  expect(await store.read(readLastBetDays)).toEqual({
    [first.id]: '2026-03-02',
    [second.id]: '2026-04-09',
    [exchange.id]: '2026-04-09',
  });
});
