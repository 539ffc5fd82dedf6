import { randomUUID } from 'expo-crypto';
import { connectToDevice, eraseFromDevice } from './device-connection';
import { keepSpareFiles } from './file-pool';
import { openLocalStore, type LocalStore } from './local-store';

let opened: { userId: string; store: Promise<LocalStore> } | null = null;

async function closeOpened(): Promise<void> {
  const closing = opened;
  opened = null;
  // One that failed to open has nothing to close, and its error was shown at the time.
  await closing?.store.then(
    (store) => store.close(),
    () => {},
  );
}

/** The user's database on this device. Only one user's is open at a time. */
export function storeOf(userId: string): Promise<LocalStore> {
  if (opened?.userId === userId) return opened.store;
  const store = closeOpened()
    .then(() => connectToDevice(userId))
    .then((connection) => openLocalStore(connection, { now: () => new Date(), newId: randomUUID }));
  opened = { userId, store };
  store.catch(() => {
    if (opened?.store === store) opened = null;
  });
  // Only the next user needs these, so a failure must not disturb this one.
  Promise.allSettled([store])
    .then(keepSpareFiles)
    .catch(() => {});
  return store;
}

export async function eraseStoreOf(userId: string): Promise<void> {
  if (opened?.userId === userId) await closeOpened();
  await eraseFromDevice(userId);
}
