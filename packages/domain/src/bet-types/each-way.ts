import { dec } from '../numbers/decimal';
import type { BetTypeDescription } from './description';
import { inLayCurrency, planLay } from './movements';
import { cashBack, layAgainst } from './single-bet';

export const eachWay: BetTypeDescription = {
  name: 'Each-way',
  calculatorName: 'Each-Way',
  explanation: 'Two bets, to win and to place, each laid in its own market.',
  icon: 'ribbon-outline',
  inputs: ['backStake', 'backOdds', 'placeTerms', 'layOdds', 'placeLayOdds', 'commission'],
  suggests: ['layStake', 'placeLayStake'],
  labels: { backStake: 'Stake on each part', layOdds: 'Win lay odds', layStake: 'Win lay stake' },
  lay: 'optional',
  stakeParts: 2,
  plan(figures) {
    const [S, b, t] = [dec(figures.backStake), dec(figures.backOdds), dec(figures.placeTerms)];
    const q = b.minus(1).times(t).plus(1);
    const [win, place] = [cashBack(S, b), cashBack(S, q, 'q')];
    const winLay = layAgainst(figures, win, 'Win');
    const placeLay = planLay({
      path: 'placeLayStake',
      part: 'Place',
      suffix: 'p',
      cover: inLayCurrency(figures, place.cover),
      odds: figures.placeLayOdds,
      typedStake: figures.placeLayStake,
      commission: figures.commission,
    });
    const placeOnly = [...win.loses, ...place.wins];
    const bothLaysWin = [...winLay.wins, ...placeLay.wins];
    return {
      stakes: [...winLay.stakes, ...placeLay.stakes],
      outcomes: [
        {
          id: 'backWon',
          label: 'Wins',
          pastLabel: 'Won',
          back: [...win.wins, ...place.wins],
          lay: [...winLay.loses, ...placeLay.loses],
        },
        { id: 'placed', label: 'Placed', back: placeOnly, lay: [...winLay.wins, ...placeLay.loses] },
        { id: 'extraPlace', label: 'Extra place', back: placeOnly, lay: bothLaysWin },
        { id: 'layWon', label: 'Unplaced', back: [...win.loses, ...place.loses], lay: bothLaysWin },
      ],
      symbols: { ...win.symbols, t, ...place.symbols, ...winLay.symbols, ...placeLay.symbols },
      asides: [{ key: 'placeOdds', label: 'Place odds, q', formula: '1 + (b − 1) × t', value: q }],
    };
  },
};
