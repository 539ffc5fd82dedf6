import type { QueryKey } from '@tanstack/react-query';
import { useStored } from '@/features/shared/stored';
import type { Sql } from '@/storage/sql';
import { readTotals, type ReadTotals } from '@/storage/summary';

/** Every total on a screen is read through here, in one turn of the database, so its figures agree with each other. */
export function useTotals<T>(key: QueryKey, report: (read: ReadTotals, sql: Sql) => Promise<T>): T | undefined {
  return useStored(['totals', ...key], (sql) => report((query) => readTotals(sql, query), sql));
}
