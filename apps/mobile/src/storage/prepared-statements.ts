interface Statement {
  finalizeAsync(): Promise<void>;
}

export const STATEMENTS_KEPT = 64;

/**
 * Keeps the statements used most recently, since preparing and finalising each cost a trip to the database's thread.
 * A statement has one cursor, so it leaves the pool while it is in use.
 */
export function statementPool<S extends Statement>(prepare: (source: string) => Promise<S>) {
  const idle = new Map<string, S>();

  function take(source: string | undefined): S | undefined {
    if (source === undefined) return undefined;
    const statement = idle.get(source);
    idle.delete(source);
    return statement;
  }

  return {
    async withStatement<T>(source: string, work: (statement: S) => Promise<T>): Promise<T> {
      const statement = take(source) ?? (await prepare(source));
      const result = await work(statement).catch(async (error) => {
        // Finalising a statement that failed repeats its error.
        await statement.finalizeAsync().catch(() => {});
        throw error;
      });
      const spare = take(source) ?? (idle.size < STATEMENTS_KEPT ? undefined : take(idle.keys().next().value));
      idle.set(source, statement);
      await spare?.finalizeAsync();
      return result;
    },
    drain: () => Promise.all([...idle.keys()].map((source) => take(source)?.finalizeAsync())),
  };
}
