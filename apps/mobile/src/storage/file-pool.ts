/** A phone's SQLite makes files as it needs them. */
export async function keepSpareFiles(): Promise<void> {}
