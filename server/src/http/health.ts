import { sql } from 'kysely';
import type { Routes } from '../routes';

export const healthRoutes: Routes = (app, { db }) => {
  app.get('/health', { config: { ownPage: true } }, async () => {
    await sql`select 1`.execute(db);
    return { status: 'ok' };
  });
};
