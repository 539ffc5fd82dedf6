import type { Provider } from '@mbt/contracts';
import type { ReminderLeadHours } from '@mbt/domain';
import { ownedByUser, primaryKey, required } from '../db/columns';
import type { Database } from '../db/tables';

export interface UserRow {
  id: string;
  email: string;
  /** Null for someone who signs in with Apple or Google. */
  passwordHash: string | null;
  homeCurrency: string;
  defaultCommission: string;
  reminderLeadHours: ReminderLeadHours;
  notificationsOn: number;
  createdAt: number;
}

export interface AuthTables {
  serverValues: { name: string; value: string };
  users: UserRow;
  identities: { provider: Provider; subject: string; userId: string };
  sessions: { id: string; userId: string; tokenHash: string; previousTokenHash: string | null; usedAt: number };
  signInAttempts: { key: string; count: number; resetsAt: number };
}

export async function createAuthTables({ schema }: Database): Promise<void> {
  await schema
    .createTable('serverValues')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text')
    .addColumn('homeCurrency', 'text', required)
    .addColumn('defaultCommission', 'text', required)
    .addColumn('reminderLeadHours', 'integer', required)
    .addColumn('notificationsOn', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', ownedByUser)
    .addPrimaryKeyConstraint('identitiesKey', ['provider', 'subject'])
    .execute();
  await schema.createIndex('identitiesByUser').on('identities').column('userId').execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('previousTokenHash', 'text', (column) => column.unique())
    .addColumn('usedAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createTable('signInAttempts')
    .addColumn('key', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required)
    .execute();
  await schema.createIndex('signInAttemptsByReset').on('signInAttempts').column('resetsAt').execute();
}
