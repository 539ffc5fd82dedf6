import {
  changeSchema,
  versionSchema,
  type ChangeResult,
  type Dismissal,
  type PushReply,
  type PushRequest,
} from '@mbt/contracts';
import { ENTITIES, type Entity } from '@mbt/domain';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parse-input';
import { applyChange, type PushedChange } from './apply-change';
import { toServerCopy } from './held-records';
import { formatStamp, requireCheckpoint } from './stamps';
import { openWorkingSet, type WorkingSet } from './working-set';

const isId = (value: unknown): value is string => versionSchema.shape.id.safeParse(value).success;

/** Records go after those that they refer to, and an account is deleted after its bets have been. */
const turnOf = ({ entity, record }: PushedChange) =>
  entity === 'account' && record.deleted === true ? ENTITIES.length : ENTITIES.indexOf(entity);

function rejection(changeId: unknown, error: unknown): ChangeResult {
  if (!(error instanceof ApiError)) throw error;
  return { changeId: typeof changeId === 'string' ? changeId : null, status: 'rejected', reason: error.message };
}

function idsNamed(changes: PushedChange[], dismissals: Dismissal[]): Record<Entity, string[]> {
  const ids: Record<Entity, string[]> = { account: [], freeBet: [], bet: [] };
  for (const { entity, record } of changes) {
    if (isId(record.id)) ids[entity].push(record.id);
    ids.account.push(...[record.accountId, record.backAccountId, record.layAccountId].filter(isId));
  }
  for (const { entity, id } of dismissals) ids[entity].push(id);
  return ids;
}

function dismiss(set: WorkingSet, { entity, id, changeId }: Dismissal): void {
  const held = set.get(entity, id);
  if (!held?.rivals.some((rival) => rival.changeId === changeId)) return;
  set.set(entity, { ...held, rivals: held.rivals.filter((rival) => rival.changeId !== changeId) });
}

/** Writing to the user's row makes their pushes take turns, across every instance of the server. */
async function lockUser(tx: Database, userId: string): Promise<void> {
  await tx
    .updateTable('users')
    .set(({ ref }) => ({ createdAt: ref('createdAt') }))
    .where('id', '=', userId)
    .execute();
}

/** One transaction, so a reply is only ever sent for changes that are on disk. */
export function push(context: Context, userId: string, request: PushRequest): Promise<PushReply> {
  const results: ChangeResult[] = [];
  const changes = request.changes.flatMap((input, index) => {
    try {
      return [{ ...parseInput(changeSchema, input), index }];
    } catch (error) {
      results[index] = rejection(Object(input).changeId, error);
      return [];
    }
  });
  changes.sort((a, b) => turnOf(a) - turnOf(b));

  return context.db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    await requireCheckpoint(tx, userId, request.checkpoint);
    const now = context.now();
    const set = await openWorkingSet(tx, userId, idsNamed(changes, request.dismissals), now);
    for (const dismissal of request.dismissals) dismiss(set, dismissal);
    for (const { index, ...change } of changes) {
      results[index] = await applyChange(set, request.deviceId, change, now).then(
        (status) => ({ changeId: change.changeId, status }),
        (error) => rejection(change.changeId, error),
      );
    }
    for (const { index, entity, record } of changes) {
      const held = isId(record.id) && set.get(entity, record.id);
      if (held) Object.assign(results[index] ?? {}, toServerCopy(entity, held));
    }
    const checkpoint = await set.finish();
    return { results, checkpoint: checkpoint === null ? null : formatStamp(checkpoint) };
  });
}
