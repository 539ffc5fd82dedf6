import type { TotalsQuery } from '@mbt/contracts';
import { MEASURES } from '@mbt/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';

const PAIR = ['backAccountId', 'layAccountId', 'backCurrency', 'layCurrency'] as const;
const SPLITS = { type: sql`type`, day: sql`period`, month: sql`substr(period, 1, 7)` };

/** Sums of cells by pair of accounts, as the app's own cache gives them. */
export async function readTotals(db: Database, userId: string, { spans, type, accountId, by }: TotalsQuery) {
  const [first, ...others] = spans.map(({ scope, first, last }) =>
    db
      .selectFrom('summaryCells')
      .selectAll()
      .where('userId', '=', userId)
      .where('scope', '=', scope)
      .where((eb) => eb.between('period', first, last)),
  );
  if (!first) return [];
  let totals = db
    .selectFrom(first.unionAll(others).as('cells'))
    .select(PAIR)
    .select(by.map((split) => SPLITS[split].as(split)))
    .select((eb) => MEASURES.map((measure) => eb.cast<number>(eb.fn.sum(measure), 'bigint').as(measure)))
    .where(sql`settled + voided + pending`, '>', 0)
    .groupBy([...by.map((split) => SPLITS[split]), ...PAIR]);
  if (type) totals = totals.where('type', '=', type);
  if (accountId) {
    totals = totals.where((eb) => eb('backAccountId', '=', accountId).or('layAccountId', '=', accountId));
  }
  return totals.execute();
}
