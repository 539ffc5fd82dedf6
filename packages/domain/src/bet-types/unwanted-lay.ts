import { dec } from '../numbers/decimal';
import type { BetTypeDescription } from './description';
import { layMovements } from './movements';
import { cashBack, winOrLose } from './single-bet';

export const unwantedLay: BetTypeDescription = {
  name: 'Unwanted lay',
  calculatorName: 'Unwanted Lay',
  explanation: 'Laid but never backed? Back it now to close the risk.',
  icon: 'arrow-undo-outline',
  inputs: ['layStake', 'layOdds', 'commission', 'backOdds'],
  suggests: ['backStake'],
  labels: { backOdds: 'New back odds', backStake: 'Covering back stake' },
  lay: 'required',
  plan(figures) {
    const [L, l, b] = [dec(figures.layStake), dec(figures.layOdds), dec(figures.backOdds)];
    const lay = layMovements(L, l);
    const suggested = L.times(l.minus(dec(figures.commission))).div(b.times(figures.rate ?? 1));
    const amount = dec(figures.backStake ?? suggested);
    const back = cashBack(amount, b);
    return {
      stakes: [
        {
          path: 'backStake',
          label: 'Covering back stake',
          side: 'back',
          suggested,
          amount,
          liability: lay.liability,
          due: 'now',
          formula: `L × (l − c) ÷ b${figures.rate === null ? '' : ' ÷ r'}`,
        },
      ],
      outcomes: winOrLose(back, lay),
      symbols: { ...back.symbols, ...lay.symbols },
    };
  },
};
