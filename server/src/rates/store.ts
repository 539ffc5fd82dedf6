import type { Rate } from '@mbt/domain';
import type { Database } from '../db/tables';
import type { RateRow } from './tables';

const toRow = ({ from, to, rate, asOf }: Rate): RateRow => ({
  fromCurrency: from,
  toCurrency: to,
  rate,
  asOf: Date.parse(asOf),
});

const toRate = ({ fromCurrency, toCurrency, rate, asOf }: RateRow): Rate => ({
  from: fromCurrency,
  to: toCurrency,
  rate,
  asOf: new Date(asOf).toISOString(),
});

export async function listOperatorRates(db: Database): Promise<Rate[]> {
  return (await db.selectFrom('rates').selectAll().orderBy('fromCurrency').orderBy('toCurrency').execute()).map(toRate);
}

export async function setOperatorRate(db: Database, rate: Rate): Promise<void> {
  const row = toRow(rate);
  await db
    .insertInto('rates')
    .values(row)
    .onConflict((conflict) => conflict.columns(['fromCurrency', 'toCurrency']).doUpdateSet(row))
    .execute();
}

export async function listTypedRates(db: Database, userId: string): Promise<Rate[]> {
  return (await db.selectFrom('typedRates').selectAll().where('userId', '=', userId).execute()).map(toRate);
}

/** Keeps the newer rate, so one that was typed offline last week does not replace today's. */
export async function saveTypedRate(db: Database, userId: string, rate: Rate): Promise<void> {
  const row = toRow(rate);
  await db
    .insertInto('typedRates')
    .values({ ...row, userId })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'fromCurrency', 'toCurrency'])
        .doUpdateSet(row)
        .where('typedRates.asOf', '<=', row.asOf),
    )
    .execute();
}
