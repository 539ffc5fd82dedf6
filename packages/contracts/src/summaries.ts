import { BET_TYPE_IDS, dayProblem, daysOfMonth, type BetType, type Month } from '@mbt/domain';
import { z } from 'zod';

const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** A month stands for its first day at the start of a range, and its last at the end. */
const rangeEnd = (end: 'from' | 'to') =>
  z
    .union([z.iso.date(), monthSchema], 'Use a month such as 2027-01, or a day such as 2027-01-31')
    .refine((period) => !dayProblem(period), 'Use a year from 2000 to 2099')
    .transform((period) => (monthSchema.safeParse(period).success ? daysOfMonth(period)[end] : period));

const blankAsAbsent = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((value) => value || undefined, schema.optional());

export const summariesSchema = z.object({
  from: blankAsAbsent(rangeEnd('from')),
  to: blankAsAbsent(rangeEnd('to')),
  type: blankAsAbsent(z.enum(BET_TYPE_IDS)),
  accountId: blankAsAbsent(z.guid()),
});
export type SummariesQuery = z.output<typeof summariesSchema>;

/** One account's own side of its settled bets of one type in one month. */
export interface SummaryRow {
  accountId: string;
  month: Month;
  type: BetType;
  currency: string;
  profit: string;
  betCount: number;
  updatedAt: string;
}

export interface SummariesReply {
  summaries: SummaryRow[];
}
