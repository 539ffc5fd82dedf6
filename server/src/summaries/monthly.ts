import type { SummariesQuery, SummaryRow } from '@mbt/contracts';
import { fromPennies, moneyString, monthlySpans, monthOf, trendScope, type Scope } from '@mbt/domain';
import type { Database } from '../db/tables';

/** Whole months come from each account's own roll-up, and the odd days of a range from the cells of days. */
async function readCells(db: Database, userId: string, { type, accountId, ...range }: SummariesQuery) {
  const accountScopes = db
    .selectFrom('records')
    .select((eb) => eb(eb.val<string>(trendScope()), '||', eb.ref('id')).$castTo<Scope>().as('scope'))
    .where('userId', '=', userId)
    .where('entity', '=', 'account');
  const reads = monthlySpans(range, trendScope(accountId)).map(({ scope, first, last }) => {
    const cells = db
      .selectFrom('summaryCells')
      .select(['period', 'type', 'settled', 'updatedAt'])
      .select(['backAccountId', 'backCurrency', 'backAmount', 'layAccountId', 'layCurrency', 'layAmount'])
      .where('userId', '=', userId)
      .where((eb) => (scope === trendScope() ? eb('scope', 'in', accountScopes) : eb('scope', '=', scope)))
      .where((eb) => eb.between('period', first, last))
      .where('settled', '>', 0);
    return (type ? cells.where('type', '=', type) : cells).execute();
  });
  return (await Promise.all(reads)).flat();
}

type Sum = Omit<SummaryRow, 'profit' | 'updatedAt'> & { pennies: number; updatedAt: number };

export async function readMonthlySummaries(db: Database, userId: string, query: SummariesQuery): Promise<SummaryRow[]> {
  const sums = new Map<string, Sum>();
  for (const cell of await readCells(db, userId, query)) {
    for (const side of ['back', 'lay'] as const) {
      const accountId = cell[`${side}AccountId`];
      if (!accountId || (query.accountId && accountId !== query.accountId)) continue;
      const row = { month: monthOf(cell.period), accountId, type: cell.type, currency: cell[`${side}Currency`] };
      const key = Object.values(row).join();
      const sum = sums.get(key) ?? { ...row, betCount: 0, pennies: 0, updatedAt: 0 };
      sum.betCount += cell.settled;
      sum.pennies += cell[`${side}Amount`];
      sum.updatedAt = Math.max(sum.updatedAt, cell.updatedAt);
      sums.set(key, sum);
    }
  }
  return [...sums]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, { pennies, updatedAt, ...row }]) => ({
      ...row,
      profit: moneyString(fromPennies(pennies)),
      updatedAt: new Date(updatedAt).toISOString(),
    }));
}
