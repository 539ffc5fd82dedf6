import { recall, remember } from '@/storage/remembered';
import type { Sql } from '@/storage/sql';

/** How far this device has got with the server. It commits with the records that it describes. */
export interface Position {
  /** Where the next pull starts. Null until the server has first answered one. */
  since: string | null;
  /** The server's latest commit that this device knows of. */
  checkpoint: string | null;
  /** Set while the device holds only part of what the server has. Counts records. */
  download: Download | null;
}

export interface Download {
  done: number;
  total: number;
}

export const BEGINNING = '0';

const START: Position = { since: null, checkpoint: null, download: null };

export const readPosition = async (sql: Sql): Promise<Position> => (await recall<Position>(sql, 'sync')) ?? START;

export async function movePosition(sql: Sql, change: Partial<Position>): Promise<void> {
  await remember(sql, 'sync', { ...(await readPosition(sql)), ...change });
}

/** The position, and whether any change is waiting to be pushed. */
export async function readProgress(sql: Sql): Promise<Position & { queued: boolean }> {
  const [position, queued] = await Promise.all([readPosition(sql), sql.all('SELECT 1 FROM outbox LIMIT 1')]);
  return { ...position, queued: queued.length > 0 };
}
