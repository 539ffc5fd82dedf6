import { randomUUID } from 'node:crypto';
import type { User } from '@mbt/contracts';
import { DEFAULT_SETTINGS } from '@mbt/domain';
import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import type { UserRow } from './tables';

interface NewUser {
  email: string;
  passwordHash: string | null;
  homeCurrency: string | undefined;
  createdAt: Date;
}

/** Returns the new user's id, or undefined if the address is taken. */
export async function createUser(db: Database, user: NewUser): Promise<string | undefined> {
  const created = await db
    .insertInto('users')
    .values({
      ...DEFAULT_SETTINGS,
      ...user,
      id: randomUUID(),
      homeCurrency: user.homeCurrency ?? DEFAULT_SETTINGS.homeCurrency,
      notificationsOn: Number(DEFAULT_SETTINGS.notificationsOn),
      createdAt: user.createdAt.getTime(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

export const findUserByEmail = (db: Database, email: string): Promise<UserRow | undefined> =>
  db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();

export async function readUser(db: Database, id: string): Promise<User> {
  const row = await db
    .selectFrom('users')
    .select(['id', 'email', 'homeCurrency', 'defaultCommission', 'reminderLeadHours', 'notificationsOn', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'This account has been deleted.'));
  return { ...row, notificationsOn: Boolean(row.notificationsOn), createdAt: new Date(row.createdAt).toISOString() };
}
