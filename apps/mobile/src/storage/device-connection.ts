import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from './sql';

const fileName = (userId: string) => `bets-${userId}.db`;

/** Each user has a file of their own, so one never sees another's bets. */
export async function connectToDevice(userId: string): Promise<Connection> {
  const database = await openDatabaseAsync(fileName(userId));
  return {
    script: (statements) => database.execAsync(statements),
    run: async (statement, params = []) => void (await database.runAsync(statement, params)),
    all: (query, params = []) => database.getAllAsync(query, params),
    close: () => database.closeAsync(),
  };
}

export const eraseFromDevice = (userId: string): Promise<void> => deleteDatabaseAsync(fileName(userId));
