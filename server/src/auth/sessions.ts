import { randomBytes, randomUUID } from 'node:crypto';
import type { AuthReply } from '@mbt/contracts';
import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../context';
import type { Tables } from '../db/tables';
import { ApiError } from '../http/errors';
import { signAccessToken } from './access-tokens';
import { digest, keyedDigest } from './digest';
import { readUser } from './users';

const MAX_SESSIONS_PER_USER = 50;

const holds = (refreshToken: string) => (eb: ExpressionBuilder<Tables, 'sessions'>) =>
  eb.or([eb('tokenHash', '=', digest(refreshToken)), eb('previousTokenHash', '=', digest(refreshToken))]);

async function grant(context: Context, userId: string, sessionId: string, refreshToken: string): Promise<AuthReply> {
  const accessToken = await signAccessToken(context, { userId, sessionId });
  return { accessToken, refreshToken, user: await readUser(context.db, userId) };
}

export async function startSession(context: Context, userId: string): Promise<AuthReply> {
  const { db, now } = context;
  const recent = db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('usedAt', 'desc')
    .limit(MAX_SESSIONS_PER_USER - 1);
  await db.deleteFrom('sessions').where('userId', '=', userId).where('id', 'not in', recent).execute();

  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id, userId, tokenHash: digest(refreshToken), usedAt: now().getTime() })
    .execute();
  return grant(context, userId, id, refreshToken);
}

/**
 * A token's successor is derived from it, so a retry after a lost reply gets the same one again.
 * The old token stops working once its successor has been used.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<AuthReply> {
  const successor = keyedDigest(context, 'refresh', refreshToken);
  const session = await context.db
    .updateTable('sessions')
    .set({ tokenHash: digest(successor), previousTokenHash: digest(refreshToken), usedAt: context.now().getTime() })
    .where(holds(refreshToken))
    .returning(['id', 'userId'])
    .executeTakeFirst();
  if (!session) throw new ApiError('invalid_refresh_token', 'You have been signed out. Sign in again.');
  return grant(context, session.userId, session.id, successor);
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  await db.deleteFrom('sessions').where(holds(refreshToken)).execute();
}
