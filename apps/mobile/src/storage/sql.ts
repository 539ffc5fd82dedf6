import { inBatches } from '@mbt/domain';

export type SqlValue = string | number | null;

/** The little that storage needs of SQLite: expo-sqlite gives it on a device, and better-sqlite3 in tests. */
export interface Sql {
  /** Several statements, with no parameters. */
  script(statements: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(query: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface Connection extends Sql {
  close(): Promise<void>;
}

export const placeholders = (values: readonly unknown[]): string => values.map(() => '?').join(', ');

/** Inserts rows that share their keys, in batches. `onConflict` finishes the statement. */
export async function insertRows(sql: Sql, table: string, rows: readonly object[], onConflict: string): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  for (const batch of inBatches(rows)) {
    const values = batch.map(() => `(${placeholders(columns)})`).join(', ');
    const params = batch.flatMap((row): SqlValue[] => Object.values(row));
    await sql.run(`INSERT INTO ${table} (${columns.join(', ')}) VALUES ${values} ON CONFLICT ${onConflict}`, params);
  }
}
