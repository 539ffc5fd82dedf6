import { expect, test } from 'vitest';
import { draftOf, newDraft, readDraft, withoutLeg, withText } from '..';

const LAID = { laid: true, converts: false, backedAtExchange: false };
const single = newDraft('qualifying', { backStake: '10', backOdds: '1/3', layOdds: '1,4', commission: '2%' });

test('a half-typed field leaves no result', () => {
  expect(readDraft(withText(single, 'layOdds', '1.'), LAID, '.')).toMatchObject({ terms: null, plan: null });
});

test('the lay fields do not matter to a bet with no lay', () => {
  const { terms } = readDraft(withText(single, 'layOdds', 'rubbish'), { ...LAID, laid: false }, '.');
  expect(terms).toMatchObject({ layOdds: null, commission: '0' });
});

test('a suggestion that rounds to nothing is shown with the limit’s message', () => {
  const { plan, problems } = readDraft(withText(withText(single, 'backStake', '0.01'), 'layOdds', '50'), LAID, '.');
  expect([plan.stakes.length, problems.layStake.message]).toEqual([1, 'Stake must be above 0']);
});

test('stored terms come back as text, fractions and all', () => {
  const { terms } = readDraft(single, LAID, '.');
  expect(draftOf(terms, ',').texts).toEqual({ backStake: '10', backOdds: '1/3', layOdds: '1,4', commission: '2' });
});

test('removing a leg moves the later ones up', () => {
  const texts = { 'legs.0.backOdds': '2', 'legs.1.backOdds': '3', 'legs.1.layOdds': '3.1', 'legs.2.backOdds': '4' };
  const shorter = withoutLeg({ ...newDraft('sequential', texts), legs: ['won', 'pending', 'pending'] }, 1);
  expect([shorter.texts, shorter.legs]).toEqual([
    { 'legs.0.backOdds': '2', 'legs.1.backOdds': '4' },
    ['won', 'pending'],
  ]);
});
