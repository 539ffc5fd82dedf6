import { CELL_KEY, MEASURES, type Cell } from '@mbt/domain';
import { ownedByUser, required } from '../db/columns';
import type { Database } from '../db/tables';

export interface SummaryTables {
  summaryCells: Cell & { userId: string; updatedAt: number };
}

export async function createSummaryTables({ schema }: Database): Promise<void> {
  let table = schema.createTable('summaryCells').addColumn<string>('userId', 'text', ownedByUser);
  for (const part of CELL_KEY) table = table.addColumn(part, 'text', required);
  for (const measure of [...MEASURES, 'updatedAt']) table = table.addColumn(measure, 'bigint', required);
  await table.addPrimaryKeyConstraint('summaryCellsKey', ['userId', ...CELL_KEY]).execute();
}
