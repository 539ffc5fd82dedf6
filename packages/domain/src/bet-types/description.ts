import type { Dec } from '../numbers/decimal';
import type { FieldKey, FieldPath, Figures, Side } from './fields';

/** A figure together with how the workings write it. */
export interface Term {
  value: Dec;
  formula: string;
}

/** One payout or one loss at one account. Settling rounds each to the penny on its own. */
export interface Movement {
  amount: Dec;
  /** Winnings at an exchange, from which it takes its commission. */
  commissioned: boolean;
  /** Its term in the workings, sign first: "− L × (l − 1)". */
  formula: string;
}

export interface Outcome {
  /** What a settled bet stores. */
  id: string;
  /** Tells apart outcomes that share an id, as the lost legs of an accumulator do. */
  key?: string;
  label: string;
  /** How it reads once it has happened, where that differs. */
  pastLabel?: string;
  back: Movement[];
  lay: Movement[];
}

/** A stake that the app suggests and the user may type over. */
export interface Stake {
  path: FieldPath;
  label: string;
  side: Side;
  suggested: Dec;
  /** What was typed, or else the suggestion. */
  amount: Dec;
  /** In the lay account's currency. */
  liability: Term & { label: string };
  due: 'placed' | 'now' | 'later';
  formula: string;
}

/** A figure that is neither a stake nor an outcome, shown in the workings. */
export interface Aside extends Term {
  key: string;
  label: string;
}

export interface Plan {
  stakes: Stake[];
  outcomes: Outcome[];
  /** The value of each letter in the formulas. */
  symbols: Record<string, Dec>;
  asides?: Aside[];
  /** Stands as the expected profit, in place of the worst outcome. */
  expectedValue?: Dec;
  /** Stands in place of a whole void, once money has moved that a void does not bring back. */
  voided?: Outcome;
}

/** All that the app knows of a bet type. Calculators, forms, settling and the assistant read this. */
export interface BetTypeDescription {
  name: string;
  calculatorName: string;
  explanation: string;
  /** An Ionicons name. */
  icon: string;
  /** The numbers that the user types, in the order of the calculator. */
  inputs: readonly FieldKey[];
  /** The stakes that the plan suggests. */
  suggests: readonly FieldKey[];
  labels?: Partial<Record<FieldKey, string>>;
  /** With "none" the bet may be backed at an exchange, which then takes commission. */
  lay: 'optional' | 'required' | 'none';
  /** The stake is a free bet, not cash. */
  freeStake?: boolean;
  /** How many times the back stake is placed. */
  stakeParts?: number;
  hasLegs?: boolean;
  premiumCalculator?: boolean;
  plan(figures: Figures): Plan;
}
