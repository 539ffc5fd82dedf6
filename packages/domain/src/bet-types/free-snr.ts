import type { BetTypeDescription } from './description';
import { freeBack, planSingle, SINGLE_BET } from './single-bet';

export const freeSNR: BetTypeDescription = {
  ...SINGLE_BET,
  name: 'Free bet SNR',
  calculatorName: 'Free Bet (SNR)',
  explanation: 'Turn the usual free bet, stake not returned, into cash.',
  icon: 'gift-outline',
  freeStake: true,
  plan: (figures) =>
    planSingle(
      figures,
      freeBack(figures, (stake, odds) => ({ value: stake.times(odds.minus(1)), formula: 'S × (b − 1)' })),
    ),
};
