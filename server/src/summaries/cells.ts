import { inBatches, CELL_KEY, cellChanges, MEASURES, type Bet } from '@mbt/domain';
import type { Database } from '../db/tables';

/** Moves bets between cells as the app's own cache does. A cell that empties stays, holding zeros. */
export async function updateCells(
  tx: Database,
  userId: string,
  removed: Bet[],
  added: Bet[],
  now: Date,
): Promise<void> {
  const updatedAt = now.getTime();
  for (const cells of inBatches(cellChanges(removed, added))) {
    await tx
      .insertInto('summaryCells')
      .values(cells.map((cell) => ({ ...cell, userId, updatedAt })))
      .onConflict((conflict) =>
        conflict.columns(['userId', ...CELL_KEY]).doUpdateSet((eb) => ({
          ...Object.fromEntries(
            MEASURES.map((measure) => [measure, eb(`summaryCells.${measure}`, '+', eb.ref(`excluded.${measure}`))]),
          ),
          updatedAt,
        })),
      )
      .execute();
  }
}
