import { randomUUID } from 'node:crypto';
import { FREE_TIER, questionDay } from '@mbt/domain';
import type { Context } from '../context';

/** Longer than any answer takes. A server that dies while answering gives the question back after this. */
const HOLD_MS = 3 * 60_000;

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
export async function claimQuestion({ db, now }: Context, userId: string): Promise<QuestionClaim | null> {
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
