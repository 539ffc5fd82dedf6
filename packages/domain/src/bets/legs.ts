import type { Terms } from '../bet-types';
import type { Leg, LegResult } from '../bet-types/fields';
import { dec } from '../numbers/decimal';
import { placeStakes } from './placing';

/** The position of the leg being played, or −1 once the accumulator has ended. */
export function currentLeg(results: readonly LegResult[]): number {
  return results.includes('lost') ? -1 : results.indexOf('pending');
}

export const legResults = ({ legs }: Pick<Terms, 'legs'>): LegResult[] => legs.map((leg) => leg.result);

/** The outcome that the legs have decided, or null while one is still to be played. */
export function outcomeOfLegs(results: readonly LegResult[]): string | null {
  if (results.includes('lost')) return 'layWon';
  if (results.includes('pending')) return null;
  return results.includes('won') ? 'backWon' : 'void';
}

function withLeg<T extends Terms>(terms: T, position: number, change: Partial<Leg>): T {
  return { ...terms, legs: terms.legs.map((leg, index) => (index === position ? { ...leg, ...change } : leg)) };
}

/** A leg that wins or loses fixes its stake. A void leg's lay is refunded, and its odds leave the total. */
export function decideLeg<T extends Terms>(terms: T, result: Exclude<LegResult, 'pending'>): T {
  const position = currentLeg(legResults(terms));
  const leg = terms.legs[position];
  if (!leg) throw new Error('Every leg of this bet is decided');
  if (result !== 'void') return withLeg(placeStakes(terms), position, { result });
  const totalOdds = terms.totalOdds && dec(terms.totalOdds).div(leg.backOdds);
  // A typed price below the legs' own can fall under the shortest odds: the remaining legs then set it.
  return {
    ...withLeg(terms, position, { result }),
    totalOdds: totalOdds && totalOdds.gt('1.01') ? `${totalOdds}` : null,
  };
}

/** Takes back the latest result. The lay after it was never due, so it follows its suggestion again. */
export function undoLastLeg<T extends Terms>(terms: T): T {
  const position = terms.legs.filter((leg) => leg.result !== 'pending').length - 1;
  const leg = terms.legs[position];
  if (!leg) return terms;
  const restored = leg.result === 'void' && terms.totalOdds && dec(terms.totalOdds).times(leg.backOdds);
  const undone = withLeg(withLeg(terms, position, { result: 'pending' }), position + 1, { layStake: null });
  return restored ? { ...undone, totalOdds: `${restored.toDecimalPlaces(20)}` } : undone;
}
