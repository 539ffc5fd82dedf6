import { BET_TYPES } from '../bet-types';
import { outlookOf } from '../bets/settling';
import { toPennies } from '../numbers/decimal';
import type { Bet } from '../records';

export const MEASURES = [
  // Counts of bets.
  'settled',
  'voided',
  'pending',
  // Pennies of the back account's currency. `actual` and `worstCase` hold both sides, at each bet's own rate.
  'backAmount',
  'backCommission',
  'cashStake',
  'freeStake',
  'expected',
  'actual',
  'worstCase',
  // Pennies of the lay account's currency.
  'layAmount',
  'layCommission',
  'liability',
] as const;

/** Whole numbers that add up over any set of bets. */
export type Tally = Record<(typeof MEASURES)[number], number>;

export const EMPTY_TALLY = Object.freeze(Object.fromEntries(MEASURES.map((measure) => [measure, 0])) as Tally);

/** Changes `total` in place, since summaries add many thousands of these. */
export function addTally(total: Tally, tally: Tally, sign: 1 | -1 = 1): void {
  for (const measure of MEASURES) total[measure] += sign * tally[measure];
}

export function tallyOf(bet: Bet): Tally {
  if (bet.status === 'void') return { ...EMPTY_TALLY, voided: 1 };
  const pennies = (amount: string | null) => toPennies(amount ?? '0');
  const { freeStake, stakeParts = 1 } = BET_TYPES[bet.type];
  const placed = {
    ...EMPTY_TALLY,
    [freeStake ? 'freeStake' : 'cashStake']: pennies(bet.backStake) * stakeParts,
    expected: pennies(bet.expectedProfit),
  };
  if (bet.status === 'pending') {
    const { worstCase, liability } = outlookOf(bet);
    return { ...placed, pending: 1, worstCase: toPennies(worstCase), liability: toPennies(liability) };
  }
  return {
    ...placed,
    settled: 1,
    actual: pennies(bet.actualProfit),
    backAmount: pennies(bet.backAmount),
    backCommission: pennies(bet.backCommission),
    layAmount: pennies(bet.layAmount),
    layCommission: pennies(bet.layCommission),
  };
}
