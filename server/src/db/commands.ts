import { writeFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { withContext, type Commands } from '../commands/operator';

export const databaseCommands: Commands = (program) => {
  program
    .command('backup <file>')
    .description('copy the SQLite database to a new file, safely even while the server runs')
    .action((file: string) =>
      withContext(async ({ config, db }) => {
        if (config.DATABASE_URL) throw new Error('Back up PostgreSQL with pg_dump.');
        // Made first so that it is private, and so that an earlier backup is never overwritten.
        await writeFile(file, '', { flag: 'wx', mode: 0o600 });
        await sql`vacuum into ${file}`.execute(db);
        console.log(`Saved ${file}`);
      }),
    );
};
