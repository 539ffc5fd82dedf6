import type { Entity } from '@mbt/domain';
import { ownedByUser, required } from '../db/columns';
import type { Database } from '../db/tables';

/** Users' text is only ever inside JSON, whose escapes PostgreSQL can hold even where it cannot hold the character. */
export interface RecordRow {
  userId: string;
  entity: Entity;
  id: string;
  stamp: number;
  record: string;
  history: string;
  /** What a live record refers to. All three are null once it is deleted. */
  accountId: string | null;
  layAccountId: string | null;
  freeBetId: string | null;
}

export interface SyncTables {
  records: RecordRow;
  /** The last stamp of every push that changed something. */
  checkpoints: { userId: string; stamp: number };
}

export const LINKS = ['accountId', 'layAccountId', 'freeBetId'] as const;

export async function createSyncTables({ schema }: Database): Promise<void> {
  await schema
    .createTable('records')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('entity', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('stamp', 'bigint', required)
    .addColumn('accountId', 'text')
    .addColumn('layAccountId', 'text')
    .addColumn('freeBetId', 'text')
    .addColumn('record', 'text', required)
    .addColumn('history', 'text', required)
    .addPrimaryKeyConstraint('recordsKey', ['userId', 'entity', 'id'])
    .execute();
  await schema.createIndex('recordsByStamp').unique().on('records').columns(['userId', 'stamp']).execute();
  for (const link of LINKS) {
    await schema
      .createIndex(`${link}OfRecords`)
      .on('records')
      .columns(['userId', link])
      .where(link, 'is not', null)
      .execute();
  }

  await schema
    .createTable('checkpoints')
    .addColumn('userId', 'text', ownedByUser)
    .addColumn('stamp', 'bigint', required)
    .addPrimaryKeyConstraint('checkpointsKey', ['userId', 'stamp'])
    .execute();
}
