import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { keyedDigest } from './digest';

const WINDOW_MS = 15 * 60_000;
// The tight limit is per network address, so that one stranger cannot lock a user out.
const ALLOWANCE_ACROSS_ADDRESSES = 10;

function counters(context: Context, email: string, address: string) {
  const limit = context.config.SIGN_IN_ATTEMPTS;
  return [
    { key: keyedDigest(context, 'attempt', `${email} ${address}`), limit },
    { key: keyedDigest(context, 'attempt', email), limit: limit * ALLOWANCE_ACROSS_ADDRESSES },
  ];
}

/** Counts before the password is checked, in one statement, so parallel guesses cannot slip past the limit. */
export async function countAttempt(context: Context, email: string, address: string): Promise<void> {
  const { db } = context;
  const now = context.now().getTime();
  await db.deleteFrom('signInAttempts').where('resetsAt', '<=', now).execute();

  for (const { key, limit } of counters(context, email, address)) {
    const { count, resetsAt } = await db
      .insertInto('signInAttempts')
      .values({ key, count: 1, resetsAt: now + WINDOW_MS })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((eb) => ({ count: eb('signInAttempts.count', '+', 1) })),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (count > limit) {
      const retryAfterSeconds = Math.ceil((resetsAt - now) / 1000);
      const message = `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`;
      throw new ApiError('too_many_attempts', message, { retryAfterSeconds });
    }
  }
}

export async function clearAttempts(context: Context, email: string, address: string): Promise<void> {
  const keys = counters(context, email, address).map(({ key }) => key);
  await context.db.deleteFrom('signInAttempts').where('key', 'in', keys).execute();
}
