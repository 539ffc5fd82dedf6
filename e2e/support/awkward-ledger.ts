import { randomUUID } from 'node:crypto';
import { HOUR_MS, localDay, placeStakes, priceBet, settle, type Bet } from '@mbt/domain';
import { aBet, anAccount } from '@mbt/domain/testing';
import { generateLedger } from '../../bench/generate';

export const UNBROKEN_NAME = 'Bookmaker'.repeat(7).slice(0, 60);
export const LONG_EVENT = 'Borussia Mönchengladbach v Wolverhampton Wanderers, second leg';
export const UNBROKEN_EVENT = 'Wolverhampton'.repeat(10).slice(0, 120);

const inHours = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** Bets of every type in two currencies with no rate between them, plus the longest names and seven-figure amounts. */
export function awkwardLedger() {
  const { accounts, bets } = generateLedger({ count: 60, seed: 6 });
  const bookmaker = anAccount({ name: UNBROKEN_NAME });
  const exchange = anAccount({ name: 'The Royal Caledonian and Northern Counties Betting Exchange', kind: 'exchange' });
  const hugeBet = (event: string, hours: number) => {
    const dates = { eventDate: inHours(hours), eventDay: localDay(new Date(inHours(hours))) };
    const figures = { type: 'freeSNR', backStake: '950000', backOdds: '9', layOdds: '9.2', layStake: null } as const;
    const bet = aBet(bookmaker, exchange, { event, market: event, ...dates, ...figures });
    return { ...bet, ...placeStakes(bet) };
  };
  const pending = priceBet(hugeBet(UNBROKEN_EVENT, 48));
  const settled = [24, -900, -1800].map((hours) => {
    const bet = hugeBet(hours > 0 ? LONG_EVENT : 'Leeds v Hull', hours);
    return priceBet(settle(bet, 'backWon', localDay(new Date(inHours(Math.min(0, hours))))));
  });
  const freeBet = (accountId: Bet['backAccountId'], value: string, hours: number) => ({
    id: randomUUID(),
    accountId,
    value,
    expiresAt: inHours(hours),
    updatedAt: inHours(-100),
    deleted: false,
  });
  const freeBets = [
    freeBet(bookmaker.id, '1000000', 5),
    freeBet(accounts[0].id, '25', 200),
    freeBet(accounts[1].id, '10', -30),
  ];
  return { accounts: [...accounts, bookmaker, exchange], bets: [...bets, pending, ...settled], freeBets };
}
