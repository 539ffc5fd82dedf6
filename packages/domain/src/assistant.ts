import { BET_TYPES, type BetType } from './bet-types';
import { resultOf } from './bet-types/results';
import { readDraft, type Draft } from './bets/draft';
import type { Placing } from './bets/slots';
import type { Dec } from './numbers/decimal';

export const ASSISTANT_LIMITS = {
  messages: 10,
  questionLength: 1000,
  words: 800,
  replyLength: 8000,
  seconds: 120,
} as const;

/** The last line of every answer that no model wrote. */
export const GUIDE_SIGN_OFF = 'From the built-in guide';

/** A sum in an answer. Its texts use "." as the decimal mark. */
export interface Calculation extends Draft {
  currency: string;
}

export interface KeyFigure {
  label: string;
  amount: Dec;
  isProfit: boolean;
}

/** The assistant works in one currency, and lays whatever can be laid. */
export function assistantPlacing(type: BetType): Placing {
  const laid = BET_TYPES[type].lay !== 'none';
  return { laid, converts: false, backedAtExchange: !laid };
}

/** The stakes to place, what each puts at risk and the profit of each outcome. Empty if the draft is unfinished. */
export function keyFiguresOf(draft: Draft): KeyFigure[] {
  const { terms, plan } = readDraft(draft, assistantPlacing(draft.type), '.');
  if (!terms || !plan) return [];
  return [
    ...plan.stakes.flatMap(({ label, amount, liability }) => [
      { label, amount, isProfit: false },
      { label: liability.label, amount: liability.value, isProfit: false },
    ]),
    ...(plan.expectedValue ? [{ label: 'Expected value', amount: plan.expectedValue, isProfit: true }] : []),
    ...plan.outcomes.map((outcome) => ({
      label: outcome.label,
      amount: resultOf(outcome, terms).profit,
      isProfit: true,
    })),
  ];
}
