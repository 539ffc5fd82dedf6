import { pullSchema, pushSchema } from '@mbt/contracts';
import { parseInput } from '../http/parse-input';
import type { Routes } from '../routes';
import { pull } from './pull';
import { push } from './push';

export const syncRoutes: Routes = (app, context) => {
  app.post('/sync/push', async (request) => push(context, request.userId, parseInput(pushSchema, request.body)));
  app.get('/sync/pull', async (request) => pull(context, request.userId, parseInput(pullSchema, request.query)));
};
