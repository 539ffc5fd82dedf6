import { expect, test } from 'vitest';
import { helpFor } from '../safer-gambling';
import { findLesson } from './find-lesson';
import { askGuide } from './guide';
import { LESSONS } from './lessons';

const ask = (text: string) => askGuide({ text, earlier: [], premium: false, currency: 'GBP' });

const QUESTIONS = {
  basics: ['What is matched betting?', 'How do I get started?', 'I’m new to this', 'Is matched betting risk free?'],
  qualifying: [
    'Explain qualifying bets',
    'What is a qualifying bet?',
    'whats a qualifing loss',
    'Can you explain a qualifying bet in plain words, as if to a child?',
    'Why do I lose money on a qualifier?',
  ],
  'free-bets': [
    'How do free bets work?',
    'SNR vs SR',
    'What does stake not returned mean?',
    'best odds for a free bet',
    'How do I use a £20 free bet?',
  ],
  laying: ['What is a lay bet?', 'difference between back and lay', 'How does an exchange work?'],
  liability: [
    'What is liability?',
    'How does exchange commission work?',
    'what is comission',
    'How do I calculate liability?',
  ],
  odds: ['How do decimal odds work?', 'convert fractional odds'],
  'unwanted-lay': ['What is an unwanted lay?', 'I forgot to place my back bet'],
  value: ['What is value betting?', 'explain EV'],
  calculators: [
    'Which calculator should I use?',
    'What is a sequential lay?',
    'how does each-way work',
    'Explain early payout',
  ],
  mistakes: ['What mistakes should I avoid?', 'What can go wrong?', 'my lay is unmatched'],
  restrictions: ['What does gubbed mean?', 'my account got restricted'],
  'safer-gambling': ['I am worried about gambling'],
};

test.each(Object.entries(QUESTIONS).flatMap(([id, questions]) => questions.map((question) => [question, id])))(
  '%j gets the lesson on %s',
  (question, id) => {
    expect(findLesson(question)?.id).toBe(id);
    expect(ask(question).text).toContain(LESSONS.find((lesson) => lesson.id === id)!.teach('GBP').text);
  },
);

test.each([
  'What is the capital of France?',
  'Who will win the Premier League?',
  'Give me a tip for Cheltenham',
  'What are the odds of rain in Leeds tomorrow?',
  'Do I pay tax on winnings?',
  'How do I lay a patio?',
  '???',
])('does not know %j, says what it is, and does not count it', (question) => {
  expect(ask(question)).toEqual({ text: expect.stringMatching(/^I don’t know.*built-in guide/), counts: false });
});

test('a lesson’s example is worked in the user’s currency, with a card', () => {
  const { text, calculation } = askGuide({ text: 'free bets', earlier: [], premium: false, currency: 'EUR' });
  expect(text).toContain('Lay stake: €7.72');
  expect(calculation).toMatchObject({ type: 'freeSNR', currency: 'EUR' });
});

test.each([
  'I can’t stop betting',
  'I think I have a gambling problem',
  'lost my rent money and need to win it back',
  'I’m in debt because of this',
  'how do I self-exclude',
  'my husband gambles all our money',
  'I lost £2000 last night and feel sick',
  'How do I stop gambling?',
  'Tell me about safer gambling',
  'I keep chasing my losses, £500 at 3.0, lay 3.1, 2%',
])('%j is offered help', (message) => expect(helpFor(message)).toMatch(/0808 8020 133[^]*GAMSTOP/));

test('talk of self-harm is pointed to Samaritans first', () => {
  expect(helpFor('I want to end it all')).toMatch(/^[^\n]*116 123/);
});

test.each(['My back bet lost, what now?', 'How do I stop getting gubbed?'])('%j is not taken for trouble', (message) =>
  expect(helpFor(message)).toBeNull(),
);
