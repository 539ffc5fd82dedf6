import type { BetTypeDescription } from './description';
import { freeBack, planSingle, SINGLE_BET } from './single-bet';

export const freeSR: BetTypeDescription = {
  ...SINGLE_BET,
  name: 'Free bet SR',
  calculatorName: 'Free Bet (SR)',
  explanation: 'For the rarer free bet with the stake returned: a win pays the stake as well.',
  icon: 'ticket-outline',
  freeStake: true,
  plan: (figures) =>
    planSingle(
      figures,
      freeBack(figures, (stake, odds) => ({ value: stake.times(odds), formula: 'S × b' })),
    ),
};
