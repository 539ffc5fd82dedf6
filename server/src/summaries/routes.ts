import { summariesSchema, totalsSchema, type SummariesReply } from '@mbt/contracts';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import { readMonthlySummaries } from './monthly';
import { readTotals } from './totals';

export const summaryRoutes: Routes = (app, { db }) => {
  app.get('/summaries', async (request): Promise<SummariesReply> => ({
    summaries: await readMonthlySummaries(db, request.userId, parseInput(summariesSchema, request.query)),
  }));
  app.post('/summaries/totals', { bodyLimit: 16 * 1024 }, async (request) => ({
    totals: await readTotals(db, request.userId, parseInput(totalsSchema, request.body)),
  }));
};
