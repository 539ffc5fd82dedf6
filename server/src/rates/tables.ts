import { ownedByUser, required } from '../db/columns';
import type { Database } from '../db/tables';

export interface RateRow {
  fromCurrency: string;
  toCurrency: string;
  rate: string;
  asOf: number;
}

export interface RateTables {
  rates: RateRow;
  typedRates: RateRow & { userId: string };
}

export async function createRateTables({ schema }: Database): Promise<void> {
  const rateTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('fromCurrency', 'text', required)
      .addColumn('toCurrency', 'text', required)
      .addColumn('rate', 'text', required)
      .addColumn('asOf', 'bigint', required);

  await rateTable('rates').addPrimaryKeyConstraint('ratesKey', ['fromCurrency', 'toCurrency']).execute();
  await rateTable('typedRates')
    .addColumn('userId', 'text', ownedByUser)
    .addPrimaryKeyConstraint('typedRatesKey', ['userId', 'fromCurrency', 'toCurrency'])
    .execute();
}
