import { ASSISTANT_LIMITS, type Calculation } from '@mbt/domain';
import { z } from 'zod';
import type { Allowance } from './entitlement';

const MAX_MESSAGES_SENT = 100;
const textUpTo = (length: number) => z.string().trim().min(1).max(length);

const turnSchema = z.discriminatedUnion('role', [
  z.object({ role: z.literal('user'), text: textUpTo(ASSISTANT_LIMITS.questionLength) }),
  z.object({ role: z.literal('assistant'), text: textUpTo(ASSISTANT_LIMITS.replyLength) }),
]);
export type ChatTurn = z.infer<typeof turnSchema>;

export const assistantRequestSchema = z.strictObject({
  messages: z
    .array(turnSchema)
    .max(MAX_MESSAGES_SENT)
    .refine((turns) => turns.at(-1)?.role === 'user', 'End with a message from the user'),
});
export type AssistantRequest = z.infer<typeof assistantRequestSchema>;

export interface AssistantReply extends Allowance {
  text: string;
  calculation?: Calculation;
}
