import { expect, test } from 'vitest';
import { currencyOfRegion } from './region-currency';

test.each([
  ['GB', 'GBP'],
  ['IE', 'EUR'],
  ['AU', 'AUD'],
  ['CH', 'CHF'],
  ['AQ', undefined],
  [null, undefined],
])('region %s starts with %s', (region, currency) => {
  expect(currencyOfRegion(region)).toBe(currency);
});
