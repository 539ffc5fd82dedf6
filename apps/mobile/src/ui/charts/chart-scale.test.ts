import { expect, it } from 'vitest';
import { labelledIndexes, valueAxis } from './chart-scale';

it('spans zero and every value with round ticks', () => {
  const axis = valueAxis([-3880, 12846], 100);
  expect(axis.ticks).toEqual([-5000, 0, 5000, 10000, 15000]);
  expect([axis.y(15000), axis.y(0), axis.y(-5000)]).toEqual([0, 75, 100]);
});

it('draws a lone zero line when every value is zero', () => {
  const axis = valueAxis([0, 0], 100);
  expect(axis.ticks).toEqual([0]);
  expect(axis.y(0)).toBe(100);
});

it('never puts a tick between two whole units', () => {
  for (let value = -12; value <= 12; value++) expect(valueAxis([value], 100).ticks.every(Number.isInteger)).toBe(true);
});

it('labels the last point and no more than fit', () => {
  for (let count = 1; count <= 120; count++) {
    const indexes = labelledIndexes(count, 5.5);
    expect(indexes.at(-1)).toBe(count - 1);
    expect(indexes.length).toBeLessThanOrEqual(5);
  }
});
