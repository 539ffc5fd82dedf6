import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';

/** When the server stored a change, in microseconds: a big push gives each record its own without outrunning the clock. */
export type Stamp = number;

export const stampAt = (time: Date): Stamp => time.getTime() * 1000;

export const formatStamp = (stamp: Stamp): string =>
  new Date(Math.floor(stamp / 1000)).toISOString().replace('Z', `${String(stamp % 1000).padStart(3, '0')}Z`);

/** Reads an ISO time, or milliseconds since 1970. */
export function parseStamp(text: string): Stamp {
  if (/^\d*$/.test(text)) return Number(text) * 1000;
  const microseconds = /\.\d{3}(\d{1,3})/.exec(text)?.[1] ?? '';
  return stampAt(new Date(text)) + Number(microseconds.padEnd(3, '0'));
}

export async function latestCheckpoint(db: Database, userId: string): Promise<Stamp | null> {
  const { stamp } = await db
    .selectFrom('checkpoints')
    .select(({ fn }) => fn.max<number | null>('stamp').as('stamp'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return stamp;
}

/** A device that holds a checkpoint which this database never made has seen changes that a restore took away. */
export async function requireCheckpoint(db: Database, userId: string, checkpoint?: string | null): Promise<void> {
  if (!checkpoint) return;
  const known = await db
    .selectFrom('checkpoints')
    .select('stamp')
    .where('userId', '=', userId)
    .where('stamp', '=', parseStamp(checkpoint))
    .executeTakeFirst();
  if (!known) throw new ApiError('server_restored', 'The server was restored from a backup. Send your records again.');
}
