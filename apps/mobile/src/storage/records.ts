import { profitDay, type Bet, type Entity, type RecordOf } from '@mbt/domain';
import { insertRows, type Sql, type SqlValue } from './sql';
import { updateSummary } from './summary';

/** Each entity's table, and the columns by which its records are found. */
export const TABLES: { [E in Entity]: { name: string; columns(record: RecordOf[E]): Record<string, SqlValue> } } = {
  account: { name: 'accounts', columns: () => ({}) },
  freeBet: {
    name: 'freeBets',
    columns: (freeBet) => ({ accountId: freeBet.accountId, expiresAt: Date.parse(freeBet.expiresAt) }),
  },
  bet: {
    name: 'bets',
    columns: (bet) => ({
      status: bet.status,
      type: bet.type,
      backAccountId: bet.backAccountId,
      layAccountId: bet.layAccountId,
      freeBetId: bet.freeBetId,
      eventAt: Date.parse(bet.eventDate),
      createdAt: Date.parse(bet.createdAt),
      eventDay: bet.eventDay,
      profitDay: profitDay(bet),
    }),
  },
};

export const parseRecord = <E extends Entity>(row: { record: string }): RecordOf[E] => JSON.parse(row.record);

/** Deleted records are read too. */
async function readRecords<E extends Entity>(sql: Sql, entity: E, ids: string[]): Promise<RecordOf[E][]> {
  const rows = await sql.all<{ record: string }>(
    `SELECT record FROM ${TABLES[entity].name} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseRecord<E>);
}

export async function readRecord<E extends Entity>(sql: Sql, entity: E, id: string): Promise<RecordOf[E] | null> {
  const [record] = await readRecords(sql, entity, [id]);
  return record ?? null;
}

/** The one way in which records are written, so the summary cache follows every change. Each id comes once. */
export async function putRecords<E extends Entity>(sql: Sql, entity: E, records: RecordOf[E][]): Promise<void> {
  if (!records.length) return;
  if (entity === 'bet') {
    const replaced = await readRecords(
      sql,
      'bet',
      records.map(({ id }) => id),
    );
    await updateSummary(sql, replaced, records as Bet[]);
  }
  const { name, columns } = TABLES[entity];
  const rows = records.map((record) => ({
    id: record.id,
    deleted: Number(record.deleted),
    ...columns(record),
    record: JSON.stringify(record),
  }));
  const [, ...changing] = Object.keys(rows[0] ?? {});
  await insertRows(
    sql,
    name,
    rows,
    `(id) DO UPDATE SET ${changing.map((key) => `${key} = excluded.${key}`).join(', ')}`,
  );
}
