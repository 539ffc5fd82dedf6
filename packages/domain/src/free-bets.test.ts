import { expect, test } from 'vitest';
import { expiresSoon, readFreeBetValue } from './free-bets';

test('“soon” is within 72 hours', () => {
  const now = new Date('2027-01-06T12:00:00Z');
  expect(expiresSoon({ expiresAt: '2027-01-09T12:00:00Z' }, now)).toBe(true);
  expect(expiresSoon({ expiresAt: '2027-01-09T12:00:01Z' }, now)).toBe(false);
});

test('a value is read like a stake, and called a value', () => {
  expect(readFreeBetValue(' £1,000 ', '.').value?.toFixed()).toBe('1000');
  expect(readFreeBetValue('-5', '.').problem?.message).toBe('Value must be above 0');
  expect(readFreeBetValue('ten', '.').problem?.message).toBe('Enter a value, such as 10');
});
