import type { ServerCopy } from '@mbt/contracts';
import { inBatches, type Entity, type RecordOf } from '@mbt/domain';
import type { Database } from '../db/tables';
import type { Held } from './merge';
import type { Stamp } from './stamps';
import { LINKS, type RecordRow } from './tables';

type Links = Pick<RecordRow, (typeof LINKS)[number]>;

const NO_LINKS: Links = { accountId: null, layAccountId: null, freeBetId: null };

export function linksOf(record: RecordOf[Entity]): Links {
  if (record.deleted || 'kind' in record) return NO_LINKS;
  if ('accountId' in record) return { ...NO_LINKS, accountId: record.accountId };
  return { accountId: record.backAccountId, layAccountId: record.layAccountId, freeBetId: record.freeBetId };
}

export const parseHeld = <E extends Entity>(row: Pick<RecordRow, 'record' | 'history' | 'stamp'>): Held<E> => ({
  ...JSON.parse(row.history),
  record: JSON.parse(row.record),
  stamp: row.stamp,
});

export function toServerCopy(entity: Entity, { record, rivals }: Held): ServerCopy {
  if (!rivals.length) return { entity, record };
  return { entity, record, rivals: rivals.map(({ changeId, reason, record }) => ({ changeId, reason, record })) };
}

export async function readHeld<E extends Entity>(
  db: Database,
  userId: string,
  entity: E,
  ids: string[],
): Promise<Map<string, Held<E>>> {
  const held = new Map<string, Held<E>>();
  for (const batch of inBatches([...new Set(ids)])) {
    const rows = await db
      .selectFrom('records')
      .select(['id', 'record', 'history', 'stamp'])
      .where('userId', '=', userId)
      .where('entity', '=', entity as Entity)
      .where('id', 'in', batch)
      .execute();
    for (const row of rows) held.set(row.id, parseHeld(row));
  }
  return held;
}

export async function writeHeld(
  db: Database,
  userId: string,
  entity: Entity,
  changed: Held[],
  nextStamp: () => Stamp,
): Promise<void> {
  const rows = changed.map(({ record, author, rivals, receipts }): RecordRow => ({
    userId,
    entity,
    id: record.id,
    stamp: nextStamp(),
    record: JSON.stringify(record),
    history: JSON.stringify({ author, rivals, receipts }),
    ...linksOf(record),
  }));
  const changing = ['stamp', 'record', 'history', ...LINKS] as const;
  for (const batch of inBatches(rows)) {
    await db
      .insertInto('records')
      .values(batch)
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'entity', 'id'])
          .doUpdateSet(({ ref }) => Object.fromEntries(changing.map((name) => [name, ref(`excluded.${name}`)]))),
      )
      .execute();
  }
}

/** Whether any live bet or free bet names the account. */
export async function isAccountUsed(db: Database, userId: string, accountId: string): Promise<boolean> {
  const naming = (link: keyof Links) =>
    db.selectFrom('records').select('id').where('userId', '=', userId).where(link, '=', accountId);
  return (await naming('accountId').unionAll(naming('layAccountId')).limit(1).execute()).length > 0;
}
