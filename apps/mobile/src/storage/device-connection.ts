import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { statementPool } from './prepared-statements';
import type { Connection, SqlValue } from './sql';

const fileName = (userId: string) => `bets-${userId}.db`;

/** Each user has a file of their own, so one never sees another's bets. */
export async function connectToDevice(userId: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileName(userId));
  const { withStatement, drain } = statementPool((source) => database.prepareAsync(source));
  return {
    script: (statements) => database.execAsync(statements),
    run: (source, params = []) =>
      withStatement(source, async (statement) => void (await statement.executeAsync(params))),
    all: <Row>(source: string, params: SqlValue[] = []) =>
      withStatement(source, async (statement) => (await statement.executeAsync<Row>(params)).getAllAsync()),
    close: () => drain().then(() => database.closeAsync()),
  };
}

export const eraseFromDevice = (userId: string): Promise<void> => deleteDatabaseAsync(fileName(userId));
