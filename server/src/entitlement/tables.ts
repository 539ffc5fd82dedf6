import { ownedByUser, required } from '../db/columns';
import type { Database } from '../db/tables';

export type PremiumSource = 'operator' | 'test';

export interface EntitlementTables {
  entitlements: { userId: string; source: PremiumSource; receipt: string | null; expiresAt: number | null };
  /** A row for each of a free user's questions. It counts until `heldUntil`, or all day once that is null. */
  questions: { userId: string; day: string; place: number; claimId: string; heldUntil: number | null };
}

export async function createEntitlementTables(db: Database): Promise<void> {
  await db.schema
    .createTable('entitlements')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('source', 'text', required)
    .addColumn('receipt', 'text')
    .addColumn('expiresAt', 'bigint')
    .addPrimaryKeyConstraint('entitlementsKey', ['userId', 'source'])
    .execute();
  await db.schema
    .createTable('questions')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('day', 'text', required)
    .addColumn('place', 'integer', required)
    .addColumn('claimId', 'text', required)
    .addColumn('heldUntil', 'bigint')
    .addPrimaryKeyConstraint('questionsKey', ['userId', 'day', 'place'])
    .execute();
}
