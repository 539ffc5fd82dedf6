import { createAuthTables } from '../auth/tables';
import { createEntitlementTables } from '../entitlement/tables';
import { createRateTables } from '../rates/tables';
import { createSummaryTables } from '../summaries/tables';
import { createSyncTables } from '../sync/tables';
import type { Database } from './tables';

/** Run in this order, once each. Never rename or edit one that has been released: add another. */
export const migrations: Record<string, (db: Database) => Promise<void>> = {
  'create-auth-tables': createAuthTables,
  'create-rate-tables': createRateTables,
  'create-sync-tables': createSyncTables,
  'create-summary-tables': createSummaryTables,
  'create-entitlement-tables': createEntitlementTables,
};
