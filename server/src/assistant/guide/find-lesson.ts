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

/** A lesson answers only if the question names its subject, and is mostly made of words that some lesson knows. */
export function findLesson(question: string): Lesson | undefined {
  const results = index.search(question);
  const known = new Set(results.flatMap(({ queryTerms }) => queryTerms));
  if (known.size * 2 <= new Set(wordsOf(question)).size) return undefined;
  const best = results.find(({ match }) => Object.values(match).flat().includes('subject'));
  return LESSONS.find(({ id }) => id === best?.id);
}
