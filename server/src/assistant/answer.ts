import type { ChatTurn } from '@mbt/contracts';
import { BET_TYPES, type BetType, type Calculation } from '@mbt/domain';

export interface Question {
  text: string;
  /** The turns before it, oldest first. */
  earlier: ChatTurn[];
  premium: boolean;
  /** The user's home currency, for sums that name none. */
  currency: string;
}

export interface Answer {
  text: string;
  calculation?: Calculation;
  /** Whether it uses up one of a free user's questions. Asking back, and not knowing, do not. */
  counts: boolean;
}

export const mayCalculate = (type: BetType, premium: boolean): boolean => premium || !BET_TYPES[type].premiumCalculator;
