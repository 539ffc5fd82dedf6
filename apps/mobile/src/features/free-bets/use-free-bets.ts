import type { QueryKey } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useLocalStore, useStored } from '@/features/shared/stored';
import { onForeground } from '@/services/connection';
import { listAvailableFreeBets } from '@/storage/free-bets';
import type { Sql } from '@/storage/sql';

const MINUTE_MS = 60_000;
const currentMinute = () => Math.floor(Date.now() / MINUTE_MS);

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, MINUTE_MS);
  const unsubscribe = onForeground(onTick);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Expiry follows from the clock, so this reads again each minute and on return to the app, as well as after writes. */
export function useStoredByClock<T>(key: QueryKey, query: (sql: Sql, now: Date) => Promise<T>): T | undefined {
  const store = useLocalStore();
  const minute = useSyncExternalStore(watchClock, currentMinute);
  return useStored(['freeBets', ...key, minute], (sql) => query(sql, store.now()));
}

export const useAvailableFreeBets = () => useStoredByClock(['available'], listAvailableFreeBets);
