import { versionSchema, type changeSchema, type MergeStatus } from '@mbt/contracts';
import { betAccountsProblem, usedAccountProblem, type Account, type Entity, type RecordOf } from '@mbt/domain';
import type { z } from 'zod';
import { ApiError } from '../http/errors';
import { parseInput } from '../http/parse-input';
import { linksOf } from './held-records';
import { after, merge } from './merge';
import { READERS, rejectIf, type AccountById } from './read-record';
import { parseStamp } from './stamps';
import type { WorkingSet } from './working-set';

export type PushedChange = z.output<typeof changeSchema>;

const archived = (account: Account): Account => ({ ...account, deleted: false, archived: true });
const accountsOf =
  (set: WorkingSet): AccountById =>
  (id) =>
    set.get('account', id)?.record;

type Fitter<E extends Entity> = (set: WorkingSet, record: RecordOf[E]) => Promise<RecordOf[E]>;

/** Each checks a winning version against the user's other records, and gives the version to store. */
const FITTERS: { [E in Entity]: Fitter<E> } = {
  async account(set, account) {
    const before = accountsOf(set)(account.id);
    const problem = before ? usedAccountProblem(before, account) : null;
    if (!before || !(problem || account.deleted) || !(await set.isAccountUsed(account.id))) return account;
    if (account.deleted) return archived({ ...account, kind: before.kind, currency: before.currency });
    rejectIf(problem);
    return account;
  },
  async freeBet(set, freeBet) {
    if (!freeBet.deleted && !accountsOf(set)(freeBet.accountId)) rejectIf('The account does not exist');
    return freeBet;
  },
  // The link to a free bet is not checked: two devices may have used the same one, and both bets were placed.
  async bet(set, bet) {
    if (!bet.deleted) rejectIf(betAccountsProblem(bet, accountsOf(set)));
    return bet;
  },
};

/** Another device may have deleted an account that this record needs. */
function reviveAccounts(set: WorkingSet, record: RecordOf[Entity]): void {
  const { accountId, layAccountId } = linksOf(record);
  for (const id of [accountId, layAccountId]) {
    const held = id === null ? undefined : set.get('account', id);
    if (held?.record.deleted) set.set('account', { ...held, record: after(held.record, archived(held.record)) });
  }
}

/** A deletion is never rejected for what else it says. Null means that there is nothing to delete. */
function readRecord<E extends Entity>(set: WorkingSet, entity: E, input: unknown): RecordOf[E] | null {
  const version = parseInput(versionSchema, input);
  const stored = set.get(entity, version.id)?.record;
  try {
    return READERS[entity](input, accountsOf(set), stored);
  } catch (error) {
    if (!version.deleted || !(error instanceof ApiError)) throw error;
    return stored ? { ...stored, ...version } : null;
  }
}

/** Throws an `ApiError` to reject the change, and has then changed nothing. */
export async function applyChange<E extends Entity>(
  set: WorkingSet,
  deviceId: string,
  { entity, lostCheckpoint, ...change }: PushedChange & { entity: E },
  now: Date,
): Promise<MergeStatus> {
  const record = readRecord<E>(set, entity, change.record);
  if (!record) return 'applied';
  const before = set.get<E>(entity, record.id);
  const incoming = { ...change, deviceId, record, lostCheckpoint: lostCheckpoint ? parseStamp(lostCheckpoint) : null };
  const { status, held } = merge<E>(before, incoming, now);
  if (held === before) return status;
  if (held.record !== before?.record) {
    const fit: Fitter<E> = FITTERS[entity];
    held.record = await fit(set, held.record);
    reviveAccounts(set, held.record);
  }
  set.set<E>(entity, held);
  return status;
}
