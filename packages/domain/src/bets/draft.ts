import { BET_TYPES, planOf, type BetType, type Terms } from '../bet-types';
import type { Plan } from '../bet-types/description';
import { legPath, NO_FIGURES, type FieldPath, type LayMethod, type LegResult } from '../bet-types/fields';
import { roundMoney } from '../numbers/decimal';
import { LEG_COUNT, limitProblem } from '../numbers/limits';
import { numberText, readNumber, type DecimalMark, type Problem } from '../numbers/typed-numbers';
import { returnProblem } from './checks';
import { currentLeg } from './legs';
import { allSlots, legSlots, slotsOf, valueAt, withValue, type Placing, type Slot } from './slots';

/** A bet's numbers as they are being typed. A suggested stake has no text until it is typed over. */
export interface Draft {
  type: BetType;
  texts: Partial<Record<FieldPath, string>>;
  method: LayMethod;
  legs: LegResult[];
}

export interface DraftReading {
  /** Null while any field is unfinished or wrong, so that no stale result shows. */
  terms: Terms | null;
  plan: Plan | null;
  /** With a plan, these are suggestions outside the limits: shown, but not to be saved. */
  problems: Partial<Record<FieldPath, Problem>>;
}

export function newDraft(type: BetType, texts: Draft['texts'] = {}): Draft {
  return { type, texts, method: 'level', legs: Array<LegResult>(LEG_COUNT.min).fill('pending') };
}

export function draftOf(terms: Terms, mark: DecimalMark): Draft {
  const slots = allSlots(terms.type, { laid: true, converts: true, backedAtExchange: false }, terms.legs.length);
  const texts = slots.flatMap(({ path, kind }) => {
    const value = valueAt(terms, path);
    return value === null ? [] : [[path, numberText(kind, value, mark)]];
  });
  const draft = newDraft(terms.type, Object.fromEntries(texts));
  return terms.method ? { ...draft, method: terms.method, legs: terms.legs.map((leg) => leg.result) } : draft;
}

/** The suggested stakes that are to be placed now: a single's, or the current leg's. */
export function dueStakeSlots(draft: Draft, placing: Placing): Slot[] {
  const leg = BET_TYPES[draft.type].hasLegs ? currentLeg(draft.legs) : -1;
  return [...slotsOf(draft.type, placing), ...(leg < 0 ? [] : legSlots(leg))].filter((slot) => slot.suggested);
}

/** Undefined text returns a stake to its suggestion. */
export function withText(draft: Draft, path: FieldPath, text: string | undefined): Draft {
  return { ...draft, texts: { ...draft.texts, [path]: text } };
}

/** Follows a leg's result, or its undoing, and leaves the rest as it was typed. */
export function withLegsOf(draft: Draft, terms: Terms, mark: DecimalMark): Draft {
  const { legs, texts } = draftOf(terms, mark);
  const moved: FieldPath[] = ['totalOdds', ...legs.map((_, leg) => legPath(leg, 'layStake'))];
  return moved.reduce((next, path) => withText(next, path, texts[path]), { ...draft, legs });
}

export function withoutLeg(draft: Draft, removed: number): Draft {
  const texts = { ...draft.texts };
  for (let leg = removed; leg < draft.legs.length; leg++) {
    const following = legSlots(leg + 1);
    legSlots(leg).forEach(({ path }, field) => (texts[path] = following[field] && draft.texts[following[field].path]));
  }
  return { ...draft, texts, legs: draft.legs.filter((_, leg) => leg !== removed) };
}

function suggestionProblems(terms: Terms, plan: Plan): DraftReading['problems'] {
  const problems: DraftReading['problems'] = {};
  for (const stake of plan.stakes) {
    const message = stake.due === 'later' ? null : limitProblem('stake', roundMoney(stake.amount));
    if (message) problems[stake.path] = { message, unfinished: false };
  }
  const tooLarge = returnProblem(terms);
  return tooLarge ? { ...problems, totalOdds: { message: tooLarge, unfinished: false } } : problems;
}

export function readDraft(draft: Draft, placing: Placing, mark: DecimalMark): DraftReading {
  const { hasLegs } = BET_TYPES[draft.type];
  const legs = hasLegs ? draft.legs.map((result) => ({ backOdds: '', layOdds: '', layStake: null, result })) : [];
  let terms: Terms = { ...NO_FIGURES, type: draft.type, method: hasLegs ? draft.method : null, legs };
  const problems: DraftReading['problems'] = {};
  for (const { path, kind, suggested, optional } of allSlots(draft.type, placing, legs.length)) {
    const text = draft.texts[path];
    if ((suggested && text === undefined) || (optional && !text?.trim())) continue;
    const { value, problem } = readNumber(kind, text ?? '', mark);
    if (problem) problems[path] = problem;
    else terms = withValue(terms, path, value.toString());
  }
  if (Object.keys(problems).length) return { terms: null, plan: null, problems };
  const plan = planOf(terms);
  return { terms, plan, problems: suggestionProblems(terms, plan) };
}
