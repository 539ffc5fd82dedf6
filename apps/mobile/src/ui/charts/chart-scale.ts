import { nice, ticks } from 'd3-array';

export type ChartPoint = { label: string; longLabel?: string; value: number };

const TICK_COUNT = 3;

/** A value axis that includes zero and ends on round ticks. */
export function valueAxis(values: readonly number[], height: number) {
  const [min, max] = [Math.min(0, ...values), Math.max(0, ...values)];
  // Values are whole units such as pennies, so the range is kept wide enough for whole ticks.
  const [low, high] = nice(min, Math.max(max, min + TICK_COUNT), TICK_COUNT);
  return {
    ticks: min === max ? [0] : ticks(low, high, TICK_COUNT),
    y: (value: number) => ((high - value) / (high - low)) * height,
  };
}

/** The points that get a label: evenly spaced, as many as fit, and always the last. */
export function labelledIndexes(count: number, room: number): number[] {
  const step = Math.ceil(count / Math.max(1, Math.floor(room)));
  return Array.from({ length: count }, (_, index) => index).filter((index) => (count - 1 - index) % step === 0);
}
