import { dec, type Dec } from '../numbers/decimal';
import type { Movement, Stake, Term } from './description';
import type { FieldPath, Figures } from './fields';

export const gain = (amount: Dec, formula: string): Movement => ({
  amount,
  commissioned: false,
  formula: `+ ${formula}`,
});

export const loss = (amount: Dec, formula: string): Movement => ({
  amount: amount.neg(),
  commissioned: false,
  formula: `− ${formula}`,
});

export const exchangeWinnings = (amount: Dec, formula: string): Movement => ({
  amount,
  commissioned: true,
  formula: `+ ${formula} × (1 − c)`,
});

/** A back-side amount in the lay account's currency. */
export function inLayCurrency({ rate }: Figures, term: Term): Term {
  return rate === null ? term : { value: term.value.times(rate), formula: `${term.formula} × r` };
}

export interface Lay {
  stakes: Stake[];
  wins: Movement[];
  loses: Movement[];
  symbols: Record<string, Dec>;
}

export const NO_LAY: Lay = { stakes: [], wins: [], loses: [], symbols: {} };

/** What a lay of a known stake pays or costs. `suffix` tells its letters from another lay's. */
export function layMovements(stake: Dec, odds: Dec, suffix = '', label = 'Liability') {
  const liability = { label, value: stake.times(odds.minus(1)), formula: `L${suffix} × (l${suffix} − 1)` };
  return {
    liability,
    wins: [exchangeWinnings(stake, `L${suffix}`)],
    loses: [loss(liability.value, liability.formula)],
    symbols: { [`L${suffix}`]: stake, [`l${suffix}`]: odds },
  };
}

interface LayRequest {
  path: FieldPath;
  /** Names the lay where a bet has several: "Place", "Leg 2". */
  part?: string;
  suffix?: string;
  /** The swing between the two results that the lay has to cancel. */
  cover: Term;
  odds: string | null;
  typedStake: string | null;
  commission: string | null;
  due?: Stake['due'];
}

/** Every suggested lay stake is its cover divided by (l − c). */
export function planLay({
  path,
  part,
  suffix = '',
  cover,
  odds,
  typedStake,
  commission,
  due = 'now',
}: LayRequest): Lay {
  if (odds === null) return NO_LAY;
  const suggested = cover.value.div(dec(odds).minus(dec(commission)));
  const amount = typedStake === null ? suggested : dec(typedStake);
  const { liability, ...movements } = layMovements(amount, dec(odds), suffix, part && `${part} liability`);
  const label = part ? `${part} lay stake` : 'Lay stake';
  const formula = `${cover.formula} ÷ (l${suffix} − c)`;
  return { stakes: [{ path, label, side: 'lay', suggested, amount, liability, due, formula }], ...movements };
}
