import { planOf, type Terms } from '../bet-types';
import type { Stake } from '../bet-types/description';
import { moneyString } from '../numbers/decimal';
import { valueAt, withValue } from './slots';

/** Fixes the stakes that still follow their suggestion at whole pennies, as they would be placed. */
export function placeStakes<T extends Terms>(terms: T, due: Stake['due'][] = ['placed', 'now']): T {
  return planOf(terms)
    .stakes.filter((stake) => due.includes(stake.due) && valueAt(terms, stake.path) === null)
    .reduce((placed, stake) => withValue(placed, stake.path, moneyString(stake.amount)), terms);
}
