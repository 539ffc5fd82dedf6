import { DEFAULT_SETTINGS } from '@mbt/domain';
import { afterAll, expect, test } from 'vitest';
import { setOperatorRate } from '../../../../server/src/rates/store';
import { startTestServer, type TestUser } from '../../../../server/src/testing';
import { createApiClient } from './api-client';
import { createProfileStore, newestRates } from './profile-store';
import { memoryTokens } from './testing/memory-tokens';

const server = await startTestServer();
afterAll(() => server.close());

async function device(user: TestUser, disk = new Map<string, string>(), beforeSending = async () => {}) {
  const client = createApiClient({
    baseUrl: server.url,
    tokens: memoryTokens(user),
    fetch: (url, init) => beforeSending().then(() => fetch(url, init)),
  });
  const profile = createProfileStore(client, {
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  });
  await profile.open(user.user.id);
  return { ...profile, disk, state: profile.store.getState };
}

test('an offline change survives a restart, and does not undo another device’s', async () => {
  const sam = await server.signUp();
  const offline = await device(sam, new Map(), () => Promise.reject(new Error('offline')));
  await offline.changeSettings({ homeCurrency: 'EUR' });
  await expect(offline.sync()).rejects.toThrow();

  const tablet = await device(sam);
  await tablet.changeSettings({ reminderLeadHours: 6 });
  await tablet.sync();
  const restarted = await device(sam, offline.disk);
  await restarted.sync();
  await tablet.sync();

  const settings = { ...DEFAULT_SETTINGS, homeCurrency: 'EUR', reminderLeadHours: 6 };
  for (const { state } of [restarted, tablet]) {
    expect(state().settings).toEqual(settings);
    expect(state().unsentSettings).toEqual({});
  }
});

test('a change made while another is being sent is kept, and sent next', async () => {
  const sam = await server.signUp();
  const edits = [{ homeCurrency: 'USD' }];
  const phone = await device(sam, new Map(), () => phone.changeSettings(edits.pop() ?? {}));
  await phone.changeSettings({ homeCurrency: 'EUR' });
  await phone.sync();
  expect(phone.state().settings.homeCurrency).toBe('USD');
  await phone.sync();
  expect((await sam.request('GET', '/me')).body.homeCurrency).toBe('USD');
});

test('another user of the device sees none of it', async () => {
  const [sam, alex] = [await server.signUp(), await server.signUp()];
  const phone = await device(sam);
  await phone.changeSettings({ homeCurrency: 'EUR' });
  await phone.open(alex.user.id);
  expect(phone.state().settings).toEqual(DEFAULT_SETTINGS);
  await phone.open(sam.user.id, sam.user);
  expect(phone.state().settings.homeCurrency).toBe('EUR');
  await phone.erase(sam.user.id);
  expect(phone.disk.size).toBe(0);
});

test('a typed rate beats the fetched one even on a slow clock, follows the user, and yields to a newer one', async () => {
  const sam = await server.signUp();
  const [phone, tablet] = [await device(sam), await device(sam)];
  const publish = (rate: string, asOf: string) => setOperatorRate(server.db, { from: 'EUR', to: 'GBP', rate, asOf });
  const tabletRates = async () => {
    await tablet.sync();
    return newestRates([...tablet.state().fetchedRates, ...tablet.state().typedRates]).map(({ rate }) => rate);
  };

  await publish('0.85', '2026-03-02T12:00:00Z');
  await phone.sync();
  await phone.saveTypedRate({ from: 'GBP', to: 'EUR', rate: '1.2' }, new Date('2026-03-02T11:00:00Z'));
  await phone.sync();
  expect(await tabletRates()).toEqual(['1.2']);
  await publish('0.86', '2026-03-03T12:00:00Z');
  expect(await tabletRates()).toEqual(['0.86']);
});
