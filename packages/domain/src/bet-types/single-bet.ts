import { dec, type Dec } from '../numbers/decimal';
import type { Movement, Outcome, Plan, Term } from './description';
import type { Figures } from './fields';
import { gain, inLayCurrency, loss, planLay, type Lay } from './movements';

/** The back half of a single: what it pays, what it costs, and the gap between the two. */
export interface Back {
  wins: Movement[];
  loses: Movement[];
  cover: Term;
  symbols: Record<string, Dec>;
}

/** A back bet with the user's own money. `letter` names its odds in the workings. */
export function cashBack(stake: Dec, odds: Dec, letter = 'b'): Back {
  return {
    wins: [gain(stake.times(odds.minus(1)), `S × (${letter} − 1)`)],
    loses: [loss(stake, 'S')],
    cover: { value: stake.times(odds), formula: `S × ${letter}` },
    symbols: { S: stake, [letter]: odds },
  };
}

/** A free bet costs nothing when it loses, so the lay covers exactly what it pays. */
export function freeBack({ backStake, backOdds }: Figures, payout: (stake: Dec, odds: Dec) => Term): Back {
  const [S, b] = [dec(backStake), dec(backOdds)];
  const cover = payout(S, b);
  return { wins: [gain(cover.value, cover.formula)], loses: [], cover, symbols: { S, b } };
}

export function layAgainst(figures: Figures, back: Back, part?: string): Lay {
  return planLay({
    path: 'layStake',
    part,
    cover: inLayCurrency(figures, back.cover),
    odds: figures.layOdds,
    typedStake: figures.layStake,
    commission: figures.commission,
  });
}

export function winOrLose(back: Pick<Back, 'wins' | 'loses'>, lay: Pick<Lay, 'wins' | 'loses'>): Outcome[] {
  const laid = lay.wins.length > 0;
  return [
    {
      id: 'backWon',
      label: laid ? 'Back wins' : 'Wins',
      pastLabel: laid ? 'Back won' : 'Won',
      back: back.wins,
      lay: lay.loses,
    },
    {
      id: 'layWon',
      label: laid ? 'Lay wins' : 'Loses',
      pastLabel: laid ? 'Lay won' : 'Lost',
      back: back.loses,
      lay: lay.wins,
    },
  ];
}

export function planSingle(figures: Figures, back: Back, lay = layAgainst(figures, back)): Plan {
  return { stakes: lay.stakes, outcomes: winOrLose(back, lay), symbols: { ...back.symbols, ...lay.symbols } };
}

/** The fields of a single back bet that may be laid once. */
export const SINGLE_BET = {
  inputs: ['backStake', 'backOdds', 'layOdds', 'commission'],
  suggests: ['layStake'],
  lay: 'optional',
} as const;
