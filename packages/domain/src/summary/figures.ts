import { BET_TYPE_IDS, BET_TYPES, type BetType } from '../bet-types';
import type { DayRange } from '../days';
import type { Amounts } from '../rates';
import type { Bet, BetStatus } from '../records';
import { accountProfit, combinedProfit, commissionPaid, involves, totalOf, type Totals } from './profit';
import { tallyOf, type Tally } from './tally';

/** Some bets of one status. Pending bets ignore the days. */
export interface Selection extends DayRange {
  status: BetStatus;
  types?: BetType[];
  /** On either side. */
  accountId?: string;
  backAccountId?: string;
  layAccountId?: string;
}

export type TypedTotals = Totals & { type?: BetType };

function add(totals: readonly Totals[], side: 'back' | 'lay', measure: keyof Tally, amounts: Amounts = {}): Amounts {
  for (const cell of totals) {
    const currency = cell[`${side}Currency`];
    if (currency && cell.settled + cell.pending) amounts[currency] = (amounts[currency] ?? 0) + cell[measure];
  }
  return amounts;
}

const inBackCurrency = (measure: keyof Tally) => (totals: readonly Totals[]) => add(totals, 'back', measure);

/** What an exchange holds against pending bets: the liability of its lays, and the stakes of bets backed there. */
function openLiability(totals: readonly Totals[], accountId: string): Amounts {
  const laid = totals.filter((cell) => cell.layAccountId === accountId);
  const backed = totals.filter((cell) => cell.backAccountId === accountId);
  return add(backed, 'back', 'cashStake', add(laid, 'lay', 'liability'));
}

/** Every sum of money that a screen shows. A total and each row behind it come from the same one, so they add up. */
const SUMS = {
  profit: combinedProfit,
  ownSide: accountProfit,
  laySide: (totals) => add(totals, 'lay', 'layAmount'),
  commission: commissionPaid,
  liability: openLiability,
  cashStake: inBackCurrency('cashStake'),
  freeStake: inBackCurrency('freeStake'),
  expected: inBackCurrency('expected'),
  actual: inBackCurrency('actual'),
  worstCase: inBackCurrency('worstCase'),
} satisfies Record<string, (totals: readonly Totals[], accountId: string) => Amounts>;

export type Sum = keyof typeof SUMS;
export const SUM_IDS = Object.keys(SUMS) as Sum[];

/** A sum over some bets. `ownSide`, `commission` and `liability` are those of `bets.accountId`. */
export interface Figure {
  sum: Sum;
  bets: Selection;
}

export type ProfitView = 'account' | 'earned';

/** An account's profit in either view. */
export function profitFigure(view: ProfitView, accountId: string, bets: Selection): Figure {
  return view === 'account'
    ? { sum: 'ownSide', bets: { ...bets, accountId } }
    : { sum: 'profit', bets: { ...bets, backAccountId: accountId } };
}

const COUNTS = { pending: 'pending', settled: 'settled', void: 'voided' } as const;

/** Totals are read for the selection's days already. Those not split by type are taken to be of its types. */
function select(totals: readonly TypedTotals[], bets: Selection): TypedTotals[] {
  const { status, types, accountId, backAccountId, layAccountId } = bets;
  return totals.filter(
    (cell) =>
      (!backAccountId || cell.backAccountId === backAccountId) &&
      (!layAccountId || cell.layAccountId === layAccountId) &&
      (!accountId || involves(accountId)(cell)) &&
      (!types || !cell.type || types.includes(cell.type)) &&
      cell[COUNTS[status]] > 0,
  );
}

export const countOf = (totals: readonly TypedTotals[], bets: Selection): number =>
  totalOf(select(totals, bets), COUNTS[bets.status]);

/** Void bets share their cells with settled ones, but add nothing. */
export const amountsOf = (totals: readonly TypedTotals[], { sum, bets }: Figure): Amounts =>
  bets.status === 'void' ? {} : SUMS[sum](select(totals, bets), bets.accountId ?? '');

/** One bet's part of a figure. */
export function shareOf(bet: Bet, { sum, bets }: { sum: Sum; bets: Pick<Selection, 'accountId'> }): Amounts {
  const { backAccountId, backCurrency } = bet;
  const sides = {
    backAccountId,
    backCurrency,
    layAccountId: bet.layAccountId ?? '',
    layCurrency: bet.layCurrency ?? '',
  };
  return SUMS[sum]([{ ...sides, ...tallyOf(bet) }], bets.accountId ?? '');
}

export function addAmounts(list: readonly Amounts[]): Amounts {
  const total: Amounts = {};
  for (const amounts of list)
    for (const [currency, pennies] of Object.entries(amounts)) total[currency] = (total[currency] ?? 0) + pennies;
  return total;
}

/** The selection's bets that were staked with a free bet, or those staked with cash. */
export function stakedWith(stake: 'cashStake' | 'freeStake', bets: Selection): Selection {
  const free = stake === 'freeStake';
  return { ...bets, types: (bets.types ?? BET_TYPE_IDS).filter((type) => Boolean(BET_TYPES[type].freeStake) === free) };
}

/** Profit as a share of stakes, in tenths of a percent, half away from zero. Null when nothing was staked. */
export function returnOn(profit: number, staked: number): number | null {
  return staked ? Math.sign(profit) * Math.round((Math.abs(profit) * 1000) / staked) || 0 : null;
}
