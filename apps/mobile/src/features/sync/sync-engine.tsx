import { useEffect } from 'react';
import { useLocalStore } from '@/features/shared/stored';
import { api } from '@/services/api';
import { isOnline, onReconnectOrForeground } from '@/services/connection';
import { useSession } from '@/services/session';
import { startScheduler } from '@/sync/scheduler';
import { syncOnce } from '@/sync/sync-once';

// Signing out and in again starts a new scheduler, which must wait for the old one's run to end.
let lastRun: Promise<unknown> = Promise.resolve();

/** Keeps the signed-in user's records in sync for as long as it is mounted. */
export function SyncEngine(): null {
  const store = useLocalStore();
  const userId = useSession((session) => session.user?.id);
  useEffect(() => {
    if (!userId) return;
    const scheduler = startScheduler(async () => {
      if (!isOnline()) return;
      const run = lastRun.then(() => syncOnce(store, api.forUser(userId)));
      lastRun = run.catch(() => {});
      await run;
    });
    const endings = [
      scheduler.stop,
      onReconnectOrForeground(scheduler.now),
      store.onWrite((origin) => origin === 'user' && scheduler.soon()),
    ];
    return () => endings.forEach((end) => end());
  }, [store, userId]);
  return null;
}
