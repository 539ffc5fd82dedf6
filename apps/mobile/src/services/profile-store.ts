import type { Allowance, MeReply, RatesReply } from '@mbt/contracts';
import { DEFAULT_SETTINGS, type Rate, type Settings } from '@mbt/domain';
import { createStore } from 'zustand/vanilla';
import { isRefusal, type ApiClient } from './api-client';

/** What the device keeps of a user besides their ledger. */
export interface Profile {
  settings: Settings;
  typedRates: Rate[];
  fetchedRates: Rate[];
  /** Changes that the server has not confirmed. Only these are sent, so other devices' changes stand. */
  unsentSettings: Partial<Settings>;
  unsentRates: Rate[];
  /** Null until the server has been asked. */
  allowance: Allowance | null;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

const BLANK: Profile = {
  settings: DEFAULT_SETTINGS,
  typedRates: [],
  fetchedRates: [],
  unsentSettings: {},
  unsentRates: [],
  allowance: null,
};

const keyOf = (userId: string) => `profile:${userId}`;
const pairOf = ({ from, to }: Rate) => [from, to].sort().join();

const settingsOf = ({ homeCurrency, defaultCommission, reminderLeadHours, notificationsOn }: Settings): Settings => ({
  homeCurrency,
  defaultCommission,
  reminderLeadHours,
  notificationsOn,
});

/** The newest rate between each two currencies, whichever way round it was given. */
export function newestRates(rates: Rate[]): Rate[] {
  const oldestFirst = [...rates].sort((a, b) => Date.parse(a.asOf) - Date.parse(b.asOf));
  return [...new Map(oldestFirst.map((rate) => [pairOf(rate), rate])).values()];
}

/** Stamped by this device's clock, which is the one that will time the days of offline trust. */
const verifiedNow = ({ entitlement, questionsLeft }: Allowance): Allowance => ({
  entitlement: { ...entitlement, lastVerifiedAt: new Date().toISOString() },
  questionsLeft,
});

/** The server's copy, with whatever was changed here after `sent` left laid over it. */
function merge(current: Profile, sent: Profile, me: MeReply): Partial<Profile> {
  const confirmed = new Map(Object.entries(sent.unsentSettings));
  const unsentSettings = Object.fromEntries(
    Object.entries(current.unsentSettings).filter(([name, value]) => confirmed.get(name) !== value),
  );
  const unsentRates = current.unsentRates.filter((rate) => !sent.unsentRates.includes(rate));
  return {
    settings: { ...settingsOf(me), ...unsentSettings },
    typedRates: newestRates([...me.typedRates, ...unsentRates]),
    unsentSettings,
    unsentRates,
    allowance: current.allowance === sent.allowance ? verifiedNow(me) : current.allowance,
  };
}

export function createProfileStore(client: ApiClient, storage: KeyValueStorage) {
  const store = createStore<Profile>(() => BLANK);
  let owner: string | undefined;
  let lastSync: Promise<unknown> = Promise.resolve();

  async function update(userId: string | undefined, change: (profile: Profile) => Partial<Profile>): Promise<void> {
    if (!userId || userId !== owner) return;
    const before = store.getState();
    const stored = JSON.stringify({ ...before, ...change(before) });
    if (stored === JSON.stringify(before)) return;
    store.setState(change);
    await storage.setItem(keyOf(userId), stored);
  }

  async function syncAs(userId: string | undefined): Promise<void> {
    if (!userId || userId !== owner) return;
    const api = client.forUser(userId);
    const sent = store.getState();
    const hasChanges = Object.keys(sent.unsentSettings).length + sent.unsentRates.length > 0;
    const me = hasChanges
      ? await api.patch<MeReply>('/me', { ...sent.unsentSettings, typedRates: sent.unsentRates }).catch((error) => {
          // Sending it again would never work, and would hold up every later change.
          if (isRefusal(error, 'invalid_request')) return api.get<MeReply>('/me');
          throw error;
        })
      : await api.get<MeReply>('/me');
    await update(userId, (current) => merge(current, sent, me));
    const { rates } = await api.get<RatesReply>('/rates');
    await update(userId, () => ({ fetchedRates: rates }));
  }

  return {
    store,

    /** Reads the device's copy. `fromServer` is the settings that came with a sign-in. */
    async open(userId: string, fromServer?: Settings): Promise<void> {
      const stored: Partial<Profile> = JSON.parse((await storage.getItem(keyOf(userId))) ?? '{}');
      owner = userId;
      store.setState({ ...BLANK, ...stored });
      if (!fromServer) return;
      await update(userId, ({ unsentSettings }) => ({ settings: { ...settingsOf(fromServer), ...unsentSettings } }));
    },

    async erase(userId: string): Promise<void> {
      if (owner === userId) owner = undefined;
      await storage.removeItem(keyOf(userId));
    },

    /** Keeps what the server has just said, in reply to a purchase or a question. */
    keepAllowance: (userId: string, allowance: Allowance): Promise<void> =>
      update(userId, () => ({ allowance: verifiedNow(allowance) })),

    changeSettings: (patch: Partial<Settings>): Promise<void> =>
      update(owner, ({ settings, unsentSettings }) => ({
        settings: { ...settings, ...patch },
        unsentSettings: { ...unsentSettings, ...patch },
      })),

    saveTypedRate(typed: Omit<Rate, 'asOf'>, now: Date): Promise<void> {
      const { typedRates, fetchedRates } = store.getState();
      const rate = { from: typed.from, to: typed.to, rate: typed.rate, asOf: now.toISOString() };
      // Even on a slow clock, it must be newer than the rate that the user is replacing.
      const [shown] = newestRates([...typedRates, ...fetchedRates].filter((other) => pairOf(other) === pairOf(rate)));
      if (shown && Date.parse(shown.asOf) >= now.getTime())
        rate.asOf = new Date(Date.parse(shown.asOf) + 1).toISOString();
      return update(owner, ({ unsentRates }) => ({
        typedRates: newestRates([...typedRates, rate]),
        unsentRates: newestRates([...unsentRates, rate]),
      }));
    },

    /** Sends what is waiting and fetches the rest. Runs queue up, so an older change never lands after a newer one. */
    sync(): Promise<void> {
      const userId = owner;
      const run = lastSync.then(() => syncAs(userId));
      lastSync = run.catch(() => {});
      return run;
    },
  };
}
