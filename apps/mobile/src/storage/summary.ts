import { cellChanges, MEASURES, type Bet, type BetType, type CellKey, type Span, type Totals } from '@mbt/domain';
import { insertRows, type Sql } from './sql';

const ADD_TO_CELL = `DO UPDATE SET ${MEASURES.map((measure) => `${measure} = ${measure} + excluded.${measure}`).join(', ')}`;
const SUMS = MEASURES.map((measure) => `sum(${measure}) AS ${measure}`).join(', ');

/** Takes the old versions of bets out of their cells and puts the new ones in. Pennies add exactly, so nothing drifts. */
export async function updateSummary(sql: Sql, removed: Bet[], added: Bet[]): Promise<void> {
  await insertRows(sql, 'summary', cellChanges(removed, added), ADD_TO_CELL);
  if (removed.length) await sql.run('DELETE FROM summary INDEXED BY emptyCells WHERE settled + voided + pending = 0');
}

const SPLITS = { type: 'type', day: 'period', month: 'substr(period, 1, 7)' } as const;
type Split = keyof typeof SPLITS;

export interface SummaryQuery<By extends Split> {
  spans: Span[];
  type?: BetType;
  /** Only bets with this account on either side. */
  accountId?: string;
  /** Totals are always split by pair of accounts, and by these too. */
  by?: By[];
}

export type SplitTotals<By extends Split> = Totals & Pick<{ type: CellKey['type']; day: string; month: string }, By>;

export async function readTotals<By extends Split = never>(
  sql: Sql,
  { spans, type, accountId, by = [] }: SummaryQuery<By>,
): Promise<SplitTotals<By>[]> {
  if (!spans.length) return [];
  const filters = `${type ? ' AND type = ?' : ''}${accountId ? ' AND ? IN (backAccountId, layAccountId)' : ''}`;
  const filterParams = [type, accountId].filter((value) => value !== undefined);
  const cells = spans.map(() => `SELECT * FROM summary WHERE scope = ? AND period BETWEEN ? AND ?${filters}`);
  const pair = ['backAccountId', 'layAccountId', 'backCurrency', 'layCurrency'];
  return sql.all(
    `SELECT ${[...pair, ...by.map((split) => `${SPLITS[split]} AS ${split}`)].join(', ')}, ${SUMS}
     FROM (${cells.join(' UNION ALL ')}) GROUP BY ${[...by, ...pair].join(', ')}`,
    spans.flatMap(({ scope, first, last }) => [scope, first, last, ...filterParams]),
  );
}

export type ReadTotals = <By extends Split = never>(query: SummaryQuery<By>) => Promise<SplitTotals<By>[]>;
