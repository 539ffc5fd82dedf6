import MiniSearch from 'minisearch';
import { LESSONS, type Lesson } from './lessons';

const FILLER = new Set(
  `a about actually all am an and any are as at be bet bets betting between but by can could define did difference do
  does don exactly explain for from get getting give go good happen happens has have help how i if in is isn it its just know like
  m me mean meaning means more much my not of on or out please really s should simple simply so some t tell terms that the there this to
  understand ve versus vs want was way what whats when where why will with work works would you your`.split(/\s+/),
);

const wordsOf = (text: string): string[] =>
  (
    text
      .toLowerCase()
      .replace(/each.way/g, 'eachway')
      .match(/2up|\p{L}+/gu) ?? []
  ).filter((word) => !FILLER.has(word));

const index = new MiniSearch<Lesson>({
  fields: ['subject', 'hints'],
  tokenize: wordsOf,
  searchOptions: { boost: { subject: 4 }, fuzzy: (term) => (term.length > 5 ? 0.2 : false) },
});
index.addAll(LESSONS);

/** Subjects that are also everyday words, and so prove little by themselves. */
const EVERYDAY = new Set(
  `back begin convert early error errors exchange expected first forgot free lay laying limited matched new odds offer offers
  returned start started value worried wrong`.split(/\s+/),
);

/** A lesson answers if the question names its subject, either in jargon or among words that the lessons mostly know. */
export function findLesson(question: string): Lesson | undefined {
  const results = index.search(question);
  const known = new Set(results.flatMap(({ queryTerms }) => queryTerms));
  const mostlyKnown = known.size * 2 > new Set(wordsOf(question)).size;
  const best = results.find(({ match }) =>
    Object.entries(match).some(([word, fields]) => fields.includes('subject') && (mostlyKnown || !EVERYDAY.has(word))),
  );
  return LESSONS.find(({ id }) => id === best?.id);
}
