import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { ApiError } from '../http/errors';
import { readBearer, type Bearer } from './access-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    bearer: Bearer | null;
    /** The signed-in user. Set on every route in `userRoutes`. */
    userId: string;
  }
}

export function identifyBearer(app: FastifyInstance, context: Context): void {
  app.decorateRequest('bearer', null);
  app.addHook('onRequest', async (request) => {
    request.bearer = await readBearer(context, request.headers.authorization);
  });
}

export function requireUser(app: FastifyInstance, { db }: Context): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const session =
      request.bearer &&
      (await db.selectFrom('sessions').select('userId').where('id', '=', request.bearer.sessionId).executeTakeFirst());
    if (!session) throw new ApiError('unauthorized', 'The access token is missing or has expired.');
    request.userId = session.userId;
  });
}
