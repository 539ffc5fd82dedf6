import { dec } from '../numbers/decimal';
import type { BetTypeDescription } from './description';
import { cashBack, planSingle, SINGLE_BET } from './single-bet';

export const qualifying: BetTypeDescription = {
  ...SINGLE_BET,
  name: 'Qualifying',
  calculatorName: 'Standard Lay',
  explanation: 'Unlock an offer with your own money, for a small, known loss.',
  icon: 'swap-horizontal-outline',
  plan: (figures) => planSingle(figures, cashBack(dec(figures.backStake), dec(figures.backOdds))),
};
