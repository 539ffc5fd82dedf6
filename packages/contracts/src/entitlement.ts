import type { Entitlement } from '@mbt/domain';
import { z } from 'zod';

export const verifyRequestSchema = z.strictObject({
  store: z.enum(['test', 'apple', 'google']),
  receipt: z.string().min(1).max(20_000),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

/** What a user may use now. */
export interface Allowance {
  entitlement: Entitlement;
  /** Null with premium, which has no daily limit. */
  questionsLeft: number | null;
}

export interface OfferReply {
  /** Null when this server takes no purchases. */
  offer: { store: VerifyRequest['store']; days: number } | null;
}
