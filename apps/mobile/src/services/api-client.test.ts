import { afterAll, expect, test, vi } from 'vitest';
import { startTestServer } from '../../../../server/src/testing';
import { createApiClient, RefusedError, SignedOutError, toCredentials, UnreachableError } from './api-client';
import { memoryTokens } from './testing/memory-tokens';

const server = await startTestServer();
afterAll(() => server.close());

const expireAccessTokens = () => server.clock.advance(16 * 60_000);

type Network = (path: string, send: () => Promise<Response>) => Promise<Response>;

async function device(network: Network = (_path, send) => send()) {
  const user = await server.signUp();
  const tokens = memoryTokens(user);
  const onSignedOut = vi.fn();
  const paths: string[] = [];
  const api = createApiClient({
    baseUrl: server.url,
    tokens,
    onSignedOut,
    fetch(url, init) {
      const { pathname } = new URL(url);
      paths.push(pathname);
      return network(pathname, () => fetch(url, init));
    },
  });
  return { ...user, api, tokens, onSignedOut, paths };
}

test('parallel calls share one refresh and are each retried once', async () => {
  const { api, user, paths } = await device();
  expireAccessTokens();
  expect(await Promise.all([1, 2, 3].map(() => api.get('/me')))).toMatchObject([user, user, user]);
  expect(paths.filter((path) => path === '/auth/refresh')).toHaveLength(1);
  expect(paths).toHaveLength(7);
});

test.each<[string, () => Response]>([
  [
    'is lost',
    () => {
      throw new TypeError('Network request failed');
    },
  ],
  ['is a 500', () => Response.json({ error: { code: 'internal', message: 'Fault' } }, { status: 500 })],
  ['is a proxy’s 401', () => new Response('<h1>Sign in to the Wi-Fi</h1>', { status: 401 })],
])('stays signed in when the reply to a refresh %s', async (_name, badReply) => {
  let spoil = true;
  const { api, user, onSignedOut } = await device(async (path, send) => {
    const response = await send();
    return spoil && path === '/auth/refresh' ? badReply() : response;
  });
  expireAccessTokens();
  await expect(api.get('/me')).rejects.not.toBeInstanceOf(SignedOutError);
  spoil = false;
  expect(await api.get('/me')).toMatchObject(user);
  expect(onSignedOut).not.toHaveBeenCalled();
});

test('a refused refresh token signs out, once', async () => {
  const { api, tokens, onSignedOut, request } = await device();
  await request('DELETE', '/me');
  const results = await Promise.allSettled([api.get('/me'), api.get('/rates')]);
  expect(results).toEqual(Array(2).fill({ status: 'rejected', reason: expect.any(SignedOutError) }));
  expect(onSignedOut).toHaveBeenCalledOnce();
  expect(tokens.read()).toBeNull();
});

test.each(['/me', '/auth/refresh'])('a call is dropped when the user changes during %s', async (during) => {
  const sam = await device(async (path, send) => {
    if (path === during) await sam.tokens.write(toCredentials(alex));
    return send();
  });
  expireAccessTokens();
  const alex = await server.signUp();

  await expect(sam.api.patch('/me', { homeCurrency: 'USD' })).rejects.toBeInstanceOf(SignedOutError);
  await expect(sam.api.forUser(sam.user.id).get('/me')).rejects.toBeInstanceOf(SignedOutError);
  expect(await sam.api.get('/me')).toMatchObject({ id: alex.user.id, homeCurrency: 'GBP' });
});

test('a refusal carries its code and fields', async () => {
  const { api } = await device();
  const refusal = await api.patch('/me', { reminderLeadHours: 5 }).catch((error) => error);
  expect(refusal).toBeInstanceOf(RefusedError);
  expect(refusal).toMatchObject({
    status: 400,
    code: 'invalid_request',
    fields: { reminderLeadHours: expect.any(String) },
  });
});

test('a server that never answers, or has stopped, is unreachable', async () => {
  const silent = createApiClient({
    baseUrl: server.url,
    tokens: memoryTokens(),
    fetch: (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  });
  await expect(silent.anonymous.get('/health', { timeoutMs: 1 })).rejects.toBeInstanceOf(UnreachableError);

  const stopped = await startTestServer();
  await stopped.close();
  const client = createApiClient({ baseUrl: stopped.url, tokens: memoryTokens() });
  await expect(client.anonymous.get('/health')).rejects.toThrow("Can't reach the server");
});
