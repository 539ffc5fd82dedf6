import { summariesSchema, type SummariesReply } from '@mbt/contracts';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import { readMonthlySummaries } from './monthly';

export const summaryRoutes: Routes = (app, { db }) => {
  app.get('/summaries', async (request): Promise<SummariesReply> => ({
    summaries: await readMonthlySummaries(db, request.userId, parseInput(summariesSchema, request.query)),
  }));
};
