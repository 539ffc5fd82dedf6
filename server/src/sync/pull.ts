import type { PullQuery, PullReply, ServerCopy } from '@mbt/contracts';
import { freeBetStatus } from '@mbt/domain';
import type { Context } from '../context';
import { parseHeld, toServerCopy } from './held-records';
import { formatStamp, latestCheckpoint, parseStamp, requireCheckpoint } from './stamps';

/** For clients that do not work it out for themselves: whether each free bet is used or expired at this moment. */
async function describeFreeBets({ db, now }: Context, userId: string, changes: ServerCopy[]): Promise<void> {
  const freeBets = changes.flatMap(({ record }) => ('expiresAt' in record ? [record] : []));
  if (!freeBets.length) return;
  const ids = freeBets.map(({ id }) => id);
  const bets = await db
    .selectFrom('records')
    .select(['freeBetId', 'id'])
    .where('userId', '=', userId)
    .where('freeBetId', 'in', ids)
    .execute();
  const usedBy = new Map(bets.map(({ freeBetId, id }) => [freeBetId, id]));
  for (const freeBet of freeBets) {
    const usedBetId = usedBy.get(freeBet.id) ?? null;
    Object.assign(freeBet, { usedBetId, status: freeBetStatus({ ...freeBet, usedBetId }, now()) });
  }
}

export async function pull(context: Context, userId: string, query: PullQuery): Promise<PullReply> {
  const { db } = context;
  await requireCheckpoint(db, userId, query.checkpoint);
  const since = parseStamp(query.since ?? '');
  const all = db.selectFrom('records').where('userId', '=', userId).where('stamp', '>', since);
  const newer = query.entity ? all.where('entity', '=', query.entity) : all;
  const rows = await newer
    .select(['entity', 'record', 'history', 'stamp'])
    .orderBy('stamp')
    .limit(query.limit + 1)
    .execute();
  const page = rows.slice(0, query.limit);
  const changes = page.map((row) => toServerCopy(row.entity, parseHeld(row)));
  await describeFreeBets(context, userId, changes);
  const counted = query.count
    ? await newer.select(({ fn }) => fn.countAll<number>().as('total')).executeTakeFirst()
    : undefined;
  // Read after the records, so that it covers all of them.
  const checkpoint = await latestCheckpoint(db, userId);
  return {
    changes,
    nextSince: formatStamp(page.at(-1)?.stamp ?? since),
    hasMore: rows.length > page.length,
    checkpoint: checkpoint === null ? null : formatStamp(checkpoint),
    total: counted?.total,
  };
}
