import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { newDraft, readDraft } from '@mbt/domain';
import { expect } from 'vitest';

const FILES = ['calculations', 'settlements', 'ledgers'];
const folder = process.env.EXAMPLES_DIR
  ? resolve(process.env.INIT_CWD ?? '', process.env.EXAMPLES_DIR)
  : import.meta.dirname;
const pathOf = (name) => join(folder, `${name}.json`);

if (!FILES.map(pathOf).some(existsSync)) throw new Error(`${folder} has none of ${FILES.join('.json, ')}.json`);

export function casesIn(name) {
  return existsSync(pathOf(name)) ? JSON.parse(new TextDecoder().decode(readFileSync(pathOf(name)))) : [];
}

const FIELD_NAMES = { commissionPercent: 'commission', probabilityPercent: 'probability', totalBackOdds: 'totalOdds' };

/** Types a case's inputs into a draft, so that they take the path that a user's typing takes. */
export function termsOf({ type, inputs: { legs = [], method = 'level', ...numbers } }) {
  const texts = Object.fromEntries([
    ['commission', '0'],
    ...Object.entries(numbers).map(([name, text]) => [FIELD_NAMES[name] ?? name, text]),
    ...legs.flatMap((leg, index) => Object.entries(leg).map(([name, text]) => [`legs.${index}.${name}`, text])),
  ]);
  const laid = 'layOdds' in numbers || legs.length > 0;
  const placing = { laid, converts: 'rate' in numbers, backedAtExchange: type === 'value' };
  const draft = { ...newDraft(type, texts), method, legs: legs.map(() => 'pending') };
  const { terms, problems } = readDraft(draft, placing, '.');
  expect(terms, JSON.stringify(problems)).not.toBeNull();
  return terms;
}
