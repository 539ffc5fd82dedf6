import type { Sql } from './sql';

/** Small facts that belong to this device's copy of the bets, and must commit with them. */
export async function recall<T>(sql: Sql, name: string): Promise<T | null> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM remembered WHERE name = ?', [name]);
  return row ? JSON.parse(row.value) : null;
}

export function remember(sql: Sql, name: string, value: unknown): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO remembered (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
}
