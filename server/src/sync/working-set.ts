import { ENTITIES, type Entity } from '@mbt/domain';
import type { Database } from '../db/tables';
import { updateCells } from '../summaries/cells';
import { isAccountUsed, readHeld, writeHeld } from './held-records';
import type { Held } from './merge';
import { latestCheckpoint, stampAt, type Stamp } from './stamps';

type ByEntity = { [E in Entity]: Map<string, Held<E>> };

/** The records that one push touches, read in bulk and written in bulk. */
export interface WorkingSet {
  get<E extends Entity>(entity: E, id: string): Held<E> | undefined;
  set<E extends Entity>(entity: E, held: Held<E>): void;
  isAccountUsed(id: string): Promise<boolean>;
  /** Writes every change, and gives the user's latest checkpoint. */
  finish(): Promise<Stamp | null>;
}

/** `tx` must hold the user's lock, so that stamps rise in the order in which pushes commit. */
export async function openWorkingSet(
  tx: Database,
  userId: string,
  ids: Record<Entity, string[]>,
  now: Date,
): Promise<WorkingSet> {
  const stored: ByEntity = {
    account: await readHeld(tx, userId, 'account', ids.account),
    freeBet: await readHeld(tx, userId, 'freeBet', ids.freeBet),
    bet: await readHeld(tx, userId, 'bet', ids.bet),
  };
  const changed: ByEntity = { account: new Map(), freeBet: new Map(), bet: new Map() };
  const before = await latestCheckpoint(tx, userId);
  let latest = before;
  const nextStamp = () => (latest = Math.max(stampAt(now), (latest ?? 0) + 1));

  async function write<E extends Entity>(entity: E): Promise<void> {
    await writeHeld(tx, userId, entity, [...changed[entity].values()], nextStamp);
    changed[entity].forEach((held, id) => stored[entity].set(id, held));
    changed[entity].clear();
  }

  async function flush(): Promise<void> {
    const bets = [...changed.bet.values()].map(({ record }) => record);
    const replaced = bets.flatMap(({ id }) => stored.bet.get(id)?.record ?? []);
    await updateCells(tx, userId, replaced, bets, now);
    for (const entity of ENTITIES) await write(entity);
  }

  return {
    get: (entity, id) => changed[entity].get(id) ?? stored[entity].get(id),
    set: (entity, held) => void changed[entity].set(held.record.id, held),
    async isAccountUsed(id) {
      await flush();
      return isAccountUsed(tx, userId, id);
    },
    async finish() {
      await flush();
      if (latest !== null && latest !== before) {
        await tx.insertInto('checkpoints').values({ userId, stamp: latest }).execute();
      }
      return latest;
    },
  };
}
