import { afterAll, expect, test } from 'vitest';
import { startTestServer, type TestUser } from '../../../../../server/src/testing';
import { createApiClient } from '../api-client';
import { createProfileStore } from '../profile-store';
import { memoryTokens } from '../testing/memory-tokens';
import { createLocalBilling } from './local-billing';

const server = await startTestServer('sqlite', { allowTestPurchases: true });
afterAll(() => server.close());

async function device(
  user: TestUser,
  {
    checkout = async (): Promise<string | null> => 'receipt',
    disk = new Map<string, string>(),
    afterReply = async (_url: string) => {},
  } = {},
) {
  const client = createApiClient({
    baseUrl: server.url,
    tokens: memoryTokens(user),
    fetch: (url, init) => fetch(url, init).finally(() => afterReply(url)),
  });
  const profile = createProfileStore(client, {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  });
  await profile.open(user.user.id);
  return { ...createLocalBilling({ client, profile, userId: user.user.id, checkout }), profile, disk };
}

test('a purchase is there after a restart, for its buyer only, and can be restored on another device', async () => {
  const sam = await server.signUp();
  const phone = await device(sam);
  expect(await phone.getOffer()).toEqual({ terms: '30 days of Premium', test: true });
  expect(await phone.purchase()).toMatchObject({ status: 'success', entitlement: { premium: true } });

  expect((await device(sam, { disk: phone.disk })).currentEntitlement()?.premium).toBe(true);
  expect((await device(await server.signUp(), { disk: phone.disk })).currentEntitlement()).toBeNull();
  expect((await (await device(sam)).restore()).status).toBe('success');
});

test('a cancelled or failed checkout buys nothing', async () => {
  const sam = await server.signUp();
  expect(await (await device(sam, { checkout: async () => null })).purchase()).toEqual({ status: 'cancelled' });
  const declined = await device(sam, { checkout: () => Promise.reject(new Error('Card declined')) });
  expect(await declined.purchase()).toEqual({ status: 'failure', message: 'Card declined' });
  expect(await declined.restore()).toEqual({ status: 'failure', message: 'No active purchase was found.' });
});

test('a slow reply from before the purchase does not undo it', async () => {
  const phone = await device(await server.signUp(), {
    async afterReply(url) {
      if (url.endsWith('/me')) await phone.purchase();
    },
  });
  await phone.profile.sync();
  expect(phone.currentEntitlement()?.premium).toBe(true);
});
