import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { ASSISTANT_LIMITS, FREE_TIER, questionDay } from '@mbt/domain';
import type { Context } from '../context';

/** Longer than any answer takes. A server that dies while answering gives the question back after this. */
const HOLD_MS = (ASSISTANT_LIMITS.seconds + 10) * 1000;
const RETRY_MS = 100;

export interface QuestionClaim {
  count(): Promise<unknown>;
  giveBack(): Promise<unknown>;
}

/** Questions still being answered are not taken off, since they may yet be given back. */
export async function questionsLeftToday({ db, now }: Context, userId: string): Promise<number> {
  const counted = await db
    .selectFrom('questions')
    .select('place')
    .where((eb) => eb.and({ userId, day: questionDay(now()) }))
    .where('heldUntil', 'is', null)
    .execute();
  return FREE_TIER.questionsPerDay - counted.length;
}

/**
 * Takes one of today's numbered places, or returns null if none is free. The table's key lets only one request
 * have each place, whichever instance it reached.
 */
async function takePlace({ db, now }: Context, userId: string): Promise<QuestionClaim | null> {
  const [day, time, claimId] = [questionDay(now()), now().getTime(), randomUUID()];
  const usersQuestions = db.deleteFrom('questions').where('userId', '=', userId);
  await usersQuestions.where((eb) => eb('day', '<', day).or('heldUntil', '<=', time)).execute();

  const claimed = { userId, claimId };
  for (let place = 1; place <= FREE_TIER.questionsPerDay; place++) {
    const won = await db
      .insertInto('questions')
      .values({ ...claimed, day, place, heldUntil: time + HOLD_MS })
      .onConflict((conflict) => conflict.doNothing())
      .returning('place')
      .executeTakeFirst();
    if (!won) continue;
    return {
      count: () =>
        db
          .updateTable('questions')
          .set({ heldUntil: null })
          .where((eb) => eb.and(claimed))
          .execute(),
      giveBack: () => usersQuestions.where('claimId', '=', claimId).execute(),
    };
  }
  return null;
}

/** Null once today's questions are used. While the last are still being answered it waits, as one may come back. */
export async function claimQuestion(
  context: Context,
  userId: string,
  signal: AbortSignal,
): Promise<QuestionClaim | null> {
  while ((await questionsLeftToday(context, userId)) > 0) {
    const claim = await takePlace(context, userId);
    if (claim) return claim;
    await pause(RETRY_MS, undefined, { signal });
  }
  return null;
}
