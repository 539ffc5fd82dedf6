import { BET_STATUSES, type Day } from '@mbt/domain';
import type { Sql } from './sql';

const newest = (index: string, side: string) =>
  BET_STATUSES.map(
    (status) => `coalesce((SELECT eventDay FROM bets INDEXED BY ${index}
      WHERE deleted = 0 AND ${side} = accounts.id AND status = '${status}' ORDER BY eventAt DESC LIMIT 1), '')`,
  );

const LAST_DAY = `max(${[...newest('betsByBack', 'backAccountId'), ...newest('betsByLay', 'layAccountId')].join(', ')})`;

/** The event day of each account's latest bet, or of one account's. An account with no bets is left out. */
export async function readLastBetDays(sql: Sql, accountId?: string): Promise<Record<string, Day>> {
  const rows = await sql.all<{ id: string; day: Day }>(
    `SELECT id, ${LAST_DAY} AS day FROM accounts WHERE ${accountId ? 'id = ?' : 'deleted = 0'}`,
    accountId ? [accountId] : [],
  );
  return Object.fromEntries(rows.filter(({ day }) => day).map(({ id, day }) => [id, day]));
}
