import { dec, product, sum, type Dec } from '../numbers/decimal';
import type { BetTypeDescription, Outcome, Term } from './description';
import { legPath, type Figures, type Leg } from './fields';
import { inLayCurrency, planLay, type Lay } from './movements';
import { cashBack, type Back } from './single-bet';

type LiveLeg = Leg & { index: number; number: number };
type LayOn = (leg: LiveLeg, cover: Term) => Lay;

/** The typed price, or else the product of the legs that are not void. */
export function accumulatorOdds({ totalOdds, legs }: Pick<Figures, 'totalOdds' | 'legs'>): Dec {
  return totalOdds === null
    ? product(legs.filter((leg) => leg.result !== 'void').map((leg) => dec(leg.backOdds)))
    : dec(totalOdds);
}

/** Works back from the last leg, so that every path ends on the same profit. */
function levelLays(figures: Figures, legs: LiveLeg[], back: Back, layOn: LayOn): Lay[] {
  const lays: Lay[] = [];
  let cover = inLayCurrency(figures, back.cover);
  for (const leg of [...legs].reverse()) {
    const lay = layOn(leg, cover);
    lays.unshift(lay);
    const stake = sum(lay.stakes.map(({ amount }) => amount));
    cover = { value: stake.times(dec(1).minus(dec(figures.commission))), formula: `L${leg.number} × (1 − c)` };
  }
  return lays;
}

/** Covers the return so far and the liabilities lost so far. */
function runningReturnLays(figures: Figures, legs: LiveLeg[], layOn: LayOn): Lay[] {
  const lays: Lay[] = [];
  legs.forEach((leg, position) => {
    const reached = legs.slice(0, position + 1);
    const running = inLayCurrency(figures, {
      value: dec(figures.backStake).times(product(reached.map(({ backOdds }) => dec(backOdds)))),
      formula: ['S', ...reached.map(({ number }) => `b${number}`)].join(' × '),
    });
    const lost = lays.flatMap((lay) => lay.loses);
    const formula = [running.formula, ...lost.map((movement) => movement.formula.replace('−', '+'))].join(' ');
    const value = running.value.minus(sum(lost.map(({ amount }) => amount)));
    lays.push(layOn(leg, { value, formula: lost.length ? `(${formula})` : formula }));
  });
  return lays;
}

export const sequential: BetTypeDescription = {
  name: 'Sequential',
  calculatorName: 'Sequential Lay',
  explanation: 'Lay an accumulator one leg at a time, as each one wins.',
  icon: 'layers-outline',
  inputs: ['backStake', 'commission', 'totalOdds'],
  suggests: [],
  lay: 'required',
  hasLegs: true,
  premiumCalculator: true,
  plan(figures) {
    const legs = figures.legs
      .map((leg, index) => ({ ...leg, index, number: index + 1 }))
      .filter((leg) => leg.result !== 'void');
    const current = legs.find((leg) => leg.result !== 'won');
    const back = cashBack(dec(figures.backStake), accumulatorOdds(figures), 'A');
    const layOn: LayOn = (leg, cover) =>
      planLay({
        path: legPath(leg.index, 'layStake'),
        part: `Leg ${leg.number}`,
        suffix: `${leg.number}`,
        cover,
        odds: leg.layOdds,
        typedStake: leg.layStake,
        commission: figures.commission,
        due: leg.result !== 'pending' ? 'placed' : leg === current ? 'now' : 'later',
      });
    const lays =
      figures.method === 'runningReturn'
        ? runningReturnLays(figures, legs, layOn)
        : levelLays(figures, legs, back, layOn);

    const liabilitiesBefore = (position: number) => lays.slice(0, position).flatMap((lay) => lay.loses);
    const legLoses = (leg: LiveLeg, position: number): Outcome => ({
      id: 'layWon',
      key: `leg${leg.number}Lost`,
      label: `Leg ${leg.number} loses`,
      back: back.loses,
      lay: [...(lays[position]?.wins ?? []), ...liabilitiesBefore(position)],
    });
    const stillPossible = legs.flatMap((leg, position) => (leg.result === 'won' ? [] : [legLoses(leg, position)]));
    const allWin: Outcome = {
      id: 'backWon',
      label: 'Every leg wins',
      back: back.wins,
      lay: liabilitiesBefore(legs.length),
    };
    const legOdds = Object.fromEntries(legs.map((leg) => [`b${leg.number}`, dec(leg.backOdds)]));
    const decided = legs.filter((leg) => leg.result === 'won').length;
    return {
      stakes: lays.flatMap((lay) => lay.stakes),
      outcomes: current?.result === 'lost' ? stillPossible.slice(0, 1) : [...stillPossible, allWin],
      symbols: Object.assign({ ...back.symbols, ...legOdds }, ...lays.map((lay) => lay.symbols)),
      voided: decided
        ? { id: 'backVoid', label: 'Bookmaker voided it', back: [], lay: liabilitiesBefore(decided) }
        : undefined,
    };
  },
};
