import { DAY_MS, type Entitlement } from '@mbt/domain';
import type { Context } from '../context';
import type { EntitlementTables } from './tables';

export const daysFromNow = ({ now }: Context, days: number): number => now().getTime() + days * DAY_MS;

export async function readEntitlement({ db, config, now }: Context, userId: string): Promise<Entitlement> {
  const rows = await db.selectFrom('entitlements').selectAll().where('userId', '=', userId).execute();
  // A database that was once tried with test purchases must not carry them into real service.
  const honoured = rows.filter(({ source }) => source !== 'test' || config.allowTestPurchases);
  const end = Math.max(...honoured.map(({ expiresAt }) => expiresAt ?? Infinity));
  return {
    premium: end > now().getTime(),
    expiresAt: Number.isFinite(end) ? new Date(end).toISOString() : null,
    lastVerifiedAt: now().toISOString(),
  };
}

export async function savePremium({ db }: Context, row: EntitlementTables['entitlements']): Promise<void> {
  const { receipt, expiresAt } = row;
  await db
    .insertInto('entitlements')
    .values(row)
    .onConflict((conflict) => {
      const update = conflict.columns(['userId', 'source']).doUpdateSet({ receipt, expiresAt });
      // Sending the same receipt again buys no more time.
      return receipt === null ? update : update.where('entitlements.receipt', '!=', receipt);
    })
    .execute();
}
