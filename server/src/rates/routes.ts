import type { RatesReply } from '@mbt/contracts';
import type { Routes } from '../routes';
import { listOperatorRates } from './store';

export const rateRoutes: Routes = (app, { db }) => {
  app.get('/rates', async (): Promise<RatesReply> => ({ rates: await listOperatorRates(db) }));
};
