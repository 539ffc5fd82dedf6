import { BET_STATUSES, shiftDay, type Bet, type BetStatus, type BetType, type DayRange } from '@mbt/domain';
import { syncColumns, type SyncStatus } from './outbox';
import { parseRecord } from './records';
import { placeholders, type Sql, type SqlValue } from './sql';

export const PAGE_SIZE = 30;

/** The days are those to which profit belongs. Pending bets have no such day, and ignore them. */
export interface BetFilter extends DayRange {
  status?: BetStatus;
  types?: BetType[];
  /** On either side. */
  accountId?: string;
  backAccountId?: string;
  layAccountId?: string;
}

export type ListedBet = SyncStatus & { bet: Bet };

type ListedRow = SyncStatus & { record: string };
const listed = ({ record, syncState, rejection }: ListedRow): ListedBet => ({
  bet: parseRecord<'bet'>({ record }),
  syncState,
  rejection,
});

/** The sort key of the last bet on a page. */
export type Cursor = [eventAt: number, createdAt: number, seq: number];

export interface BetPage {
  bets: ListedBet[];
  next: Cursor | null;
}

type Condition = [text: string, ...params: SqlValue[]];

/** One run of an index that holds bets newest first. A page merges the heads of a few runs, however deep it is. */
interface Run {
  index: string;
  conditions: Condition[];
}

function runsOf({ types, accountId, backAccountId, layAccountId }: BetFilter): Run[] {
  if (types?.length === 0) return [];
  const ofTypes: Condition[] = types ? [[`type IN (${placeholders(types)})`, ...types]] : [];
  const backedAt = (id: string): Condition => ['backAccountId = ?', id];
  const laidAt = (id: string): Condition => ['layAccountId = ?', id];
  const named: Condition[] = [
    ...ofTypes,
    ...(backAccountId ? [backedAt(backAccountId)] : []),
    ...(layAccountId ? [laidAt(layAccountId)] : []),
  ];
  if (accountId) {
    return [
      { index: 'betsByBack', conditions: [backedAt(accountId), ...named] },
      { index: 'betsByLay', conditions: [laidAt(accountId), ...named] },
    ];
  }
  if (backAccountId || layAccountId) return [{ index: backAccountId ? 'betsByBack' : 'betsByLay', conditions: named }];
  return (
    types?.map((type) => ({ index: 'betsByType', conditions: [['type = ?', type]] })) ?? [
      { index: 'betsByStatus', conditions: [] },
    ]
  );
}

/** The profit days, and bounds on the event's time that let an index skip straight to them. */
async function dayConditions(sql: Sql, { from, to }: DayRange, after: Cursor | null): Promise<Condition[]> {
  const conditions: Condition[] = from
    ? [['profitDay >= ? AND eventAt >= ?', from, Date.parse(shiftDay(from, -1))]]
    : [];
  if (!to) return conditions;
  const [early] = await sql.all<{ eventAt: number | null }>(
    'SELECT max(eventAt) AS eventAt FROM bets WHERE deleted = 0 AND profitDay < eventDay AND profitDay BETWEEN ? AND ?',
    [from ?? '', to],
  );
  const latest = Math.max(Date.parse(shiftDay(to, 2)), early?.eventAt ?? 0);
  return [...conditions, ['profitDay <= ? AND eventAt <= ?', to, Math.min(latest, after?.[0] ?? latest)]];
}

const NEWEST_FIRST = `ORDER BY eventAt DESC, createdAt DESC, seq DESC LIMIT ${PAGE_SIZE + 1}`;

export async function readBet(sql: Sql, id: string): Promise<ListedBet | null> {
  const [row] = await sql.all<ListedRow>(
    `SELECT record, ${syncColumns('bet', 'bets')} FROM bets WHERE id = ? AND deleted = 0`,
    [id],
  );
  return row ? listed(row) : null;
}

export async function readBetPage(sql: Sql, filter: BetFilter, after: Cursor | null = null): Promise<BetPage> {
  const days = await dayConditions(sql, filter, after);
  const older: Condition[] = after ? [['(eventAt, createdAt, seq) < (?, ?, ?)', ...after]] : [];
  const runs = runsOf(filter).flatMap(({ index, conditions }) =>
    (filter.status ? [filter.status] : BET_STATUSES).map((status): Run => ({
      index,
      conditions: [['status = ?', status], ...conditions, ...(status === 'pending' ? [] : days), ...older],
    })),
  );
  if (!runs.length) return { bets: [], next: null };
  const heads = runs.map(
    ({ index, conditions }) => `SELECT * FROM (SELECT eventAt, createdAt, seq FROM bets INDEXED BY ${index}
      WHERE deleted = 0 AND ${conditions.map(([text]) => text).join(' AND ')} ${NEWEST_FIRST})`,
  );
  const rows = await sql.all<ListedRow & { eventAt: number; createdAt: number; seq: number }>(
    `SELECT page.*, record, ${syncColumns('bet', 'bets')}
     FROM (${heads.join(' UNION ALL ')} ${NEWEST_FIRST}) AS page CROSS JOIN bets USING (seq)
     ORDER BY page.eventAt DESC, page.createdAt DESC, page.seq DESC`,
    runs.flatMap(({ conditions }) => conditions.flatMap(([, ...params]) => params)),
  );
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    bets: rows.slice(0, PAGE_SIZE).map(listed),
    next: last ? [last.eventAt, last.createdAt, last.seq] : null,
  };
}
