import type { BetType } from '../bet-types';
import { profitDay } from '../bets/settling';
import { monthOf } from '../days';
import type { Bet } from '../records';
import { addTally, EMPTY_TALLY, MEASURES, tallyOf, type Tally } from './tally';

/**
 * The layers of the summary cache. Each holds every bet that it covers exactly once.
 * - day, month, year, all: settled and void bets, by period, pair of accounts and type
 * - pending: pending bets, by pair of accounts and type
 * - "trend:" and "trend:<account id>": months of all accounts or of one, without naming the other accounts
 */
export type Scope = 'day' | 'month' | 'year' | 'all' | 'pending' | `trend:${string}`;

export const trendScope = (accountId = ''): Scope => `trend:${accountId}`;

/** A part that does not apply, or that the scope rolls up, is the empty string. */
export interface CellKey {
  scope: Scope;
  period: string;
  backAccountId: string;
  layAccountId: string;
  type: BetType;
  backCurrency: string;
  layCurrency: string;
}

export const CELL_KEY = [
  'scope',
  'period',
  'backAccountId',
  'layAccountId',
  'type',
  'backCurrency',
  'layCurrency',
] as const satisfies (keyof CellKey)[];

export type Cell = CellKey & Tally;

function keysOf(bet: Bet): CellKey[] {
  const [back, lay] = [bet.backAccountId, bet.layAccountId ?? ''];
  const key = (scope: Scope, period: string, backAccountId = back, layAccountId = lay): CellKey => ({
    scope,
    period,
    backAccountId,
    layAccountId,
    type: bet.type,
    backCurrency: bet.backCurrency,
    layCurrency: bet.layCurrency ?? '',
  });
  if (bet.status === 'pending') return [key('pending', '')];
  const day = profitDay(bet);
  const month = monthOf(day);
  return [
    key('day', day),
    key('month', month),
    key('year', day.slice(0, 4)),
    key('all', ''),
    key(trendScope(), month, '', ''),
    key(trendScope(back), month, back, ''),
    ...(lay ? [key(trendScope(lay), month, '', lay)] : []),
  ];
}

/** What to add to each cell when some versions of bets give way to others. With nothing removed, a full count. */
export function cellChanges(removed: readonly Bet[], added: readonly Bet[]): Cell[] {
  const cells = new Map<string, Cell>();
  const count = (bet: Bet, sign: 1 | -1) => {
    if (bet.deleted) return;
    const tally = tallyOf(bet);
    for (const key of keysOf(bet)) {
      const name = Object.values(key).join('|');
      const cell = cells.get(name) ?? { ...key, ...EMPTY_TALLY };
      cells.set(name, cell);
      addTally(cell, tally, sign);
    }
  };
  removed.forEach((bet) => count(bet, -1));
  added.forEach((bet) => count(bet, 1));
  return [...cells.values()].filter((cell) => MEASURES.some((measure) => cell[measure] !== 0));
}
