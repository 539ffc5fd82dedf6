import { existsSync } from 'node:fs';
import { extname, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route answers a browser's navigation itself, in place of the app. */
    ownPage?: boolean;
  }
}

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Goes by what the client accepts, since a path such as /rates is both a page of the app and an API route. */
function opensAppPage({ method, headers, url, routeOptions }: FastifyRequest): boolean {
  const [path = ''] = url.split('?');
  return method === 'GET' && !!headers.accept?.includes('text/html') && !extname(path) && !routeOptions.config.ownPage;
}

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) throw new Error(`WEB_DIR has no index.html: ${root}`);
  await app.register(fastifyStatic, { root, cacheControl: false });
  app.addHook('onRequest', async (request, reply) => {
    if (opensAppPage(request)) return reply.sendFile('index.html');
  });
  app.addHook('onSend', async (request, reply) => {
    if (reply.statusCode < 400 && !request.bearer && HASHED_NAME.test(request.url)) {
      reply.header('cache-control', 'public, max-age=31536000, immutable');
    }
  });
}
