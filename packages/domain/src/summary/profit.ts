import type { Amounts } from '../rates';
import type { CellKey } from './cells';
import type { Tally } from './tally';

/** A cell, or a sum of cells that share their accounts' currencies. */
export type Totals = Tally & Pick<CellKey, 'backAccountId' | 'layAccountId' | 'backCurrency' | 'layCurrency'>;

function addSides(
  totals: readonly Totals[],
  counts: (side: 'back' | 'lay', cell: Totals) => boolean,
  measure: 'Amount' | 'Commission',
): Amounts {
  const amounts: Amounts = {};
  for (const cell of totals) {
    for (const side of ['back', 'lay'] as const) {
      const currency = cell[`${side}Currency`];
      if (cell.settled && currency && counts(side, cell))
        amounts[currency] = (amounts[currency] ?? 0) + cell[`${side}${measure}`];
    }
  }
  return amounts;
}

const ownSide = (accountId: string) => (side: 'back' | 'lay', cell: Totals) => cell[`${side}AccountId`] === accountId;

/** Both sides of every settled bet. */
export const combinedProfit = (totals: readonly Totals[]): Amounts => addSides(totals, () => true, 'Amount');

/** The account's own side of its settled bets, which is what its statement shows. */
export const accountProfit = (totals: readonly Totals[], accountId: string): Amounts =>
  addSides(totals, ownSide(accountId), 'Amount');

/** Both sides of the settled bets that were backed at the account. */
export const earnedFromOffers = (totals: readonly Totals[], accountId: string): Amounts =>
  addSides(totals, (_, cell) => cell.backAccountId === accountId, 'Amount');

export const commissionPaid = (totals: readonly Totals[], accountId: string): Amounts =>
  addSides(totals, ownSide(accountId), 'Commission');

export const involves = (accountId: string) => (cell: Totals) =>
  cell.backAccountId === accountId || cell.layAccountId === accountId;

export const totalOf = (totals: readonly Tally[], measure: keyof Tally): number =>
  totals.reduce((total, cell) => total + cell[measure], 0);
