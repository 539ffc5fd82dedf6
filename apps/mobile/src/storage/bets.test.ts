import { decideLeg, NO_FIGURES } from '@mbt/domain';
import { aBet, anAccount, playedTo } from '@mbt/domain/testing';
import { beforeEach, describe, expect, test } from 'vitest';
import { deleteAccount, listAccounts, saveAccount } from './accounts';
import { readBetPage } from './bet-pages';
import { countPending, deleteBet, readLastAccounts, saveBet } from './bets';
import { RefusedWrite } from './local-store';
import { openNodeStore } from './testing/node-store';

let store, book, exchange, clock;

beforeEach(async () => {
  clock = new Date('2026-06-15T12:00:00Z');
  store = await openNodeStore(undefined, { now: () => clock });
  book = await saveAccount(store, anAccount({ name: 'Redline' }));
  exchange = await saveAccount(store, anAccount({ name: 'Kestrel', kind: 'exchange', defaultCommission: '0.02' }));
});

describe('bets', () => {
  test('an invalid bet is refused with its reason', async () => {
    await expect(saveBet(store, aBet(book, exchange, { backOdds: '1' }))).rejects.toEqual(
      new RefusedWrite('Back odds: Odds must be above 1.01'),
    );
    expect(await store.read(countPending)).toBe(0);
  });

  test('an edit keeps what changed underneath it while its form was open', async () => {
    const opened = await saveBet(store, aBet(book, exchange));
    await saveBet(store, playedTo(opened, 'layWon'), opened);
    const saved = await saveBet(store, { ...opened, notes: 'late note' }, opened);
    expect(saved).toMatchObject({ notes: 'late note', status: 'settled', actualProfit: '-1.14' });
  });

  test('an edit to the legs never meets the total odds of a version in which one was void', async () => {
    const leg = { backOdds: '2', layOdds: '2', layStake: null, result: 'pending' };
    const treble = { ...NO_FIGURES, type: 'sequential', method: 'level', backStake: '10', totalOdds: '10' };
    const opened = await saveBet(store, aBet(book, exchange, { ...treble, legs: [leg, leg, leg] }));
    await saveBet(store, decideLeg(opened, 'void'), opened);
    const saved = await saveBet(store, { ...opened, legs: [leg, leg, { ...leg, layOdds: '2.2' }] }, opened);
    expect([saved.legs[0].result, saved.totalOdds]).toEqual(['pending', '10']);
  });

  test('a change is later than the version before it, even when the clock goes back', async () => {
    const first = await saveBet(store, aBet(book, exchange));
    clock = new Date('2026-06-15T11:00:00Z');
    expect((await saveBet(store, { ...first, notes: 'x' }, first)).updatedAt).toBe('2026-06-15T12:00:00.001Z');
  });

  test('the last bookmaker and exchange outlast a bet that uses neither', async () => {
    await saveBet(store, aBet(book, exchange));
    await saveBet(store, aBet(exchange, null, { type: 'value', probability: '0.4' }));
    expect(await store.read(readLastAccounts)).toEqual({ backAccountId: book.id, layAccountId: exchange.id });
  });

  test('pages hold 30, and miss none of the bets that share an instant', async () => {
    const events = Array.from({ length: 65 }, (_, index) => `'; DROP TABLE bets; -- ${index}`);
    for (const event of events) await saveBet(store, aBet(book, exchange, { event }));
    const pages = [await store.read((sql) => readBetPage(sql, {}))];
    while (pages.at(-1).next) pages.push(await store.read((sql) => readBetPage(sql, {}, pages.at(-1).next)));
    expect(pages.map(({ bets }) => bets.length)).toEqual([30, 30, 5]);
    expect(pages.flatMap(({ bets }) => bets.map(({ bet }) => bet.event))).toEqual(events.reverse());
  });
});

describe('accounts', () => {
  test('a name that differs only by case or spaces is refused', async () => {
    await expect(saveAccount(store, anAccount({ name: ' red LINE ' }))).rejects.toThrow(
      'You already have an account called Redline',
    );
    await expect(saveAccount(store, { ...book, name: 'REDLINE' }, book)).resolves.toMatchObject({ name: 'REDLINE' });
  });

  test('one with bets keeps its kind and currency, and cannot be deleted until they are', async () => {
    const bet = await saveBet(store, aBet(book, exchange));
    await expect(saveAccount(store, { ...exchange, currency: 'EUR' }, exchange)).rejects.toThrow(
      'kind and currency are fixed',
    );
    await expect(deleteAccount(store, exchange.id)).rejects.toThrow('can only be archived');
    await deleteBet(store, bet.id);
    await deleteAccount(store, exchange.id);
    expect(await store.read(listAccounts)).toEqual([book]);
  });

  test('a new default commission rewrites no bet', async () => {
    const bet = await saveBet(store, aBet(book, exchange));
    await saveAccount(store, { ...exchange, defaultCommission: '0.05' }, exchange);
    expect(await saveBet(store, playedTo(bet, 'layWon'), bet)).toMatchObject({ layCommission: '0.49' });
  });
});
