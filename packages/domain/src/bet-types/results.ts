import { dec, roundMoney, sum, type Dec } from '../numbers/decimal';
import type { Movement, Outcome } from './description';
import type { Figures } from './fields';

type Sides = Pick<Outcome, 'back' | 'lay'>;

/** What one account gains or loses, after the commission that it took. */
export interface SideResult {
  amount: Dec;
  commission: Dec;
}

/** Each side is in its own account's currency, and the profit in the back account's. */
export interface Result {
  back: SideResult;
  lay: SideResult;
  profit: Dec;
}

export const profitOf = (back: Dec, lay: Dec, rate: string | null): Dec => back.plus(lay.div(rate ?? 1));

function addUp(sides: Sides, figures: Figures, round: (amount: Dec) => Dec): Result {
  const side = (movements: Movement[]): SideResult => {
    const charged = movements.filter((movement) => movement.commissioned);
    const commission = sum(charged.map(({ amount }) => round(round(amount).times(dec(figures.commission)))));
    return { amount: sum(movements.map(({ amount }) => round(amount))).minus(commission), commission };
  };
  const [back, lay] = [side(sides.back), side(sides.lay)];
  return { back, lay, profit: round(profitOf(back.amount, lay.amount, figures.rate)) };
}

/** At full precision, as calculators show it. */
export const resultOf = (sides: Sides, figures: Figures): Result => addUp(sides, figures, (amount) => amount);

/** In whole pennies, as statements show it. */
export const settledResultOf = (sides: Sides, figures: Figures): Result => addUp(sides, figures, roundMoney);

export function formulaOf({ back, lay }: Sides, { rate }: Figures): string {
  const join = (formulas: string[]) => formulas.join(' ').replace(/^\+ /, '').replace(/^− /, '−');
  const layTerms = lay.map(({ formula }) => formula);
  const converted = rate !== null && lay.length ? [`+ (${join(layTerms)}) ÷ r`] : layTerms;
  return join([...back.map(({ formula }) => formula), ...converted]) || '0';
}
