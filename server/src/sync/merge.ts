import { isDeepStrictEqual } from 'node:util';
import type { MergeStatus, Rival } from '@mbt/contracts';
import type { Entity, RecordOf, Versioned } from '@mbt/domain';
import type { Stamp } from './stamps';

const CONFLICT_WINDOW_MS = 1000;
const MAX_CLOCK_LEAD_MS = 24 * 3_600_000;

interface Author {
  deviceId: string;
  changeId: string;
}

/** The last change that one device sent for a record, with its times as the device gave them. */
interface Receipt extends Author {
  base: number;
  time: number;
  status: MergeStatus;
}

/** A record, and what the server must remember to judge the next change to it. */
export interface Held<E extends Entity = Entity> {
  record: RecordOf[E];
  author: Author;
  rivals: (Rival<E> & Author)[];
  receipts: Receipt[];
  /** Absent until it is stored. */
  stamp?: Stamp;
}

export interface Incoming<E extends Entity> extends Author {
  record: RecordOf[E];
  baseUpdatedAt?: string | null;
  lostCheckpoint: Stamp | null;
}

export interface Merged<E extends Entity> {
  status: MergeStatus;
  /** The same object if nothing changed. Its `record` is the same object if the change lost. */
  held: Held<E>;
}

const timeOf = (record: Versioned) => Date.parse(record.updatedAt);
const at = <T extends Versioned>(record: T, time: number): T => ({
  ...record,
  updatedAt: new Date(time).toISOString(),
});

/** The record as a version that follows `previous`, whatever the clock that stamped it. */
export const after = <T extends Versioned>(previous: Versioned, record: T): T =>
  at(record, Math.max(timeOf(record), timeOf(previous) + 1));

const saySame = (a: Versioned, b: Versioned) =>
  (a.deleted && b.deleted) || isDeepStrictEqual({ ...a, updatedAt: '' }, { ...b, updatedAt: '' });

/** Last write wins. The loser is kept as a rival unless the winner's author had seen it. */
export function merge<E extends Entity>(held: Held<E> | undefined, incoming: Incoming<E>, now: Date): Merged<E> {
  const { deviceId, changeId, baseUpdatedAt, lostCheckpoint } = incoming;
  const author = { deviceId, changeId };
  const sent = { base: baseUpdatedAt ? Date.parse(baseUpdatedAt) : 0, time: timeOf(incoming.record) };
  const record = sent.time > now.getTime() + MAX_CLOCK_LEAD_MS ? at(incoming.record, now.getTime()) : incoming.record;
  if (!held) {
    const receipts: Receipt[] = [{ ...author, ...sent, status: 'applied' }];
    return { status: 'applied', held: { record, author, rivals: [], receipts } };
  }

  const last = held.receipts.find((receipt) => receipt.deviceId === deviceId);
  if (last?.changeId === changeId) return { status: last.status, held };
  // A device's changes to a record advance in time or in base, so this is a late copy of one that it has replaced.
  if (last && sent.base <= last.base && sent.time <= last.time) return { status: 'superseded', held };

  const lead = timeOf(record) - timeOf(held.record);
  const same = saySame(record, held.record);
  const resent = lostCheckpoint !== null;
  // Versions from before a restore were stored one after another, so the later of two had seen the earlier.
  const inOneHistory = resent && held.stamp !== undefined && held.stamp <= lostCheckpoint;
  if (resent && lead <= 0 && (same || inOneHistory)) return { status: same ? 'applied' : 'superseded', held };

  const ownVersion = held.author.deviceId === deviceId;
  const follows = resent
    ? inOneHistory
    : sent.base === timeOf(held.record) || (ownVersion && last !== undefined && sent.time > last.time);
  const wins = follows || lead > 0 || (lead === 0 && !held.record.deleted);
  const clashes = !follows && !same && !ownVersion && Math.abs(lead) <= CONFLICT_WINDOW_MS;
  const reason = clashes ? 'conflict' : 'superseded';
  const status = wins && !clashes ? 'applied' : reason;

  const [winner, loser] = wins ? [{ record: after(held.record, record), author }, held] : [held, { record, author }];
  // With its base unmoved, the device made this change on top of its last one, which need no longer be kept.
  const builtOn = last && sent.base <= last.base ? last.changeId : null;
  const rivals = held.rivals.filter((rival) => rival.changeId !== builtOn && !saySame(rival.record, winner.record));
  if (!follows && !same) rivals.push({ ...loser.author, reason, record: loser.record });
  const receipts: Receipt[] = [...held.receipts.filter((receipt) => receipt !== last), { ...author, ...sent, status }];
  return { status, held: { record: winner.record, author: winner.author, rivals, receipts } };
}
