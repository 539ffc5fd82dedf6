import {
  ACCOUNT_KINDS,
  BET_STATUSES,
  BET_TYPE_IDS,
  FIELD_KEYS,
  LAY_METHODS,
  LEG_COUNT,
  LEG_RESULTS,
  type FieldKey,
} from '@mbt/domain';
import { z } from 'zod';
import { currencyCodeSchema } from './values';

// These give the shape of a pushed record. The domain holds the rules, and fields that are not named here are dropped.

const MAX_DECIMAL_LENGTH = 120;
const DECIMAL = 'Use a decimal in a string, such as "2.5"';

const id = z.guid('Use a UUID');
const decimal = z
  .string(DECIMAL)
  .max(MAX_DECIMAL_LENGTH)
  .regex(/^-?\d+(\.\d+)?$/, DECIMAL);
const or = <Schema extends z.ZodType, const Fallback>(schema: Schema, fallback: Fallback) =>
  schema.nullish().transform((value) => value ?? fallback);

export const dateTimeSchema = z.iso.datetime({ offset: true, error: 'Use a time such as 2027-01-31T15:00:00Z' });
export const instantSchema = dateTimeSchema.transform((text) => new Date(text).toISOString());

export const versionSchema = z.object({ id, updatedAt: instantSchema, deleted: or(z.boolean(), false) });

export const accountSchema = versionSchema.extend({
  name: z.string(),
  kind: z.enum(ACCOUNT_KINDS),
  currency: currencyCodeSchema,
  defaultCommission: or(decimal, '0'),
  archived: or(z.boolean(), false),
});

export const freeBetSchema = versionSchema.extend({ accountId: id, value: decimal, expiresAt: instantSchema });

const legSchema = z.object({
  legIndex: or(z.int(), 0),
  backOdds: decimal,
  layOdds: decimal,
  layStake: or(decimal, null),
  result: or(z.enum(LEG_RESULTS), 'pending'),
});

const figure = or(decimal, null);
const figures = Object.fromEntries(FIELD_KEYS.map((key) => [key, figure])) as Record<FieldKey, typeof figure>;

export const betSchema = versionSchema.extend({
  ...figures,
  type: z.enum(BET_TYPE_IDS),
  method: or(z.enum(LAY_METHODS), null),
  // Counted first, so that a huge list is refused without being read.
  legs: or(z.array(z.unknown()).max(LEG_COUNT.max).pipe(z.array(legSchema)), null),
  backAccountId: id,
  backCurrency: or(currencyCodeSchema, null),
  layAccountId: or(id, null),
  layCurrency: or(currencyCodeSchema, null),
  freeBetId: or(id, null),
  event: z.string(),
  market: or(z.string(), ''),
  notes: or(z.string(), ''),
  eventDate: dateTimeSchema,
  eventDay: or(z.iso.date(), null),
  createdAt: or(instantSchema, null),
  outcome: or(z.string().max(40), null),
  settledDay: or(z.iso.date(), null),
  backOverride: figure,
  layOverride: figure,
  status: or(z.enum(BET_STATUSES), null),
  expectedProfit: figure,
  actualProfit: figure,
});
export type PushedBet = z.output<typeof betSchema>;
