import { dec } from '../numbers/decimal';
import type { BetTypeDescription } from './description';
import { formulaOf, resultOf } from './results';
import { cashBack, layAgainst, planSingle, SINGLE_BET } from './single-bet';

export const earlyPayout: BetTypeDescription = {
  ...SINGLE_BET,
  name: 'Early payout',
  calculatorName: 'Early Payout',
  explanation: 'Paid at two goals up? If the team then slips, both bets win.',
  icon: 'flash-outline',
  premiumCalculator: true,
  plan(figures) {
    const back = cashBack(dec(figures.backStake), dec(figures.backOdds));
    const lay = layAgainst(figures, back);
    const plan = planSingle(figures, back, lay);
    // One lay cannot both lose and win, so no account ever moves by this figure.
    const bothWays = { back: back.wins, lay: [...lay.loses, ...lay.wins] };
    return {
      ...plan,
      outcomes: [
        ...plan.outcomes,
        {
          id: 'earlyPayout',
          label: 'Paid early, fails to win',
          pastLabel: 'Paid early, failed to win',
          back: back.wins,
          lay: lay.wins,
        },
      ],
      asides: [
        {
          key: 'bothWinLessLiability',
          label: 'Both win, less liability',
          formula: formulaOf(bothWays, figures),
          value: resultOf(bothWays, figures).profit,
        },
      ],
    };
  },
};
