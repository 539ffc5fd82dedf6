import type { BetTypeDescription } from './description';
import { freeBack, planSingle, SINGLE_BET } from './single-bet';

export const freeSR: BetTypeDescription = {
  ...SINGLE_BET,
  name: 'Free bet SR',
  calculatorName: 'Free Bet (SR)',
  explanation: 'Turn a free bet that returns its stake into cash.',
  icon: 'ticket-outline',
  freeStake: true,
  plan: (figures) =>
    planSingle(
      figures,
      freeBack(figures, (stake, odds) => ({ value: stake.times(odds), formula: 'S × b' })),
    ),
};
