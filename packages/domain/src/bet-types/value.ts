import { dec } from '../numbers/decimal';
import type { BetTypeDescription } from './description';
import { exchangeWinnings, NO_LAY } from './movements';
import { cashBack, winOrLose } from './single-bet';

export const value: BetTypeDescription = {
  name: 'Value',
  calculatorName: 'Value Bet (EV)',
  explanation: 'No lay: back a price that is longer than the true chance.',
  icon: 'trending-up-outline',
  inputs: ['backStake', 'backOdds', 'probability', 'commission'],
  suggests: [],
  lay: 'none',
  plan(figures) {
    const [S, b, p, c] = [
      dec(figures.backStake),
      dec(figures.backOdds),
      dec(figures.probability),
      dec(figures.commission),
    ];
    const back = cashBack(S, b);
    const winnings = S.times(b.minus(1));
    const wins = c.isZero() ? back.wins : [exchangeWinnings(winnings, 'S × (b − 1)')];
    const expectedValue = p.times(winnings).times(dec(1).minus(c)).minus(dec(1).minus(p).times(S));
    const formula = c.isZero() ? 'S × (b × p − 1)' : 'p × S × (b − 1) × (1 − c) − (1 − p) × S';
    return {
      stakes: [],
      outcomes: winOrLose({ wins, loses: back.loses }, NO_LAY),
      symbols: { ...back.symbols, p },
      asides: [{ key: 'expectedValue', label: 'Expected value', formula, value: expectedValue }],
      expectedValue,
    };
  },
};
