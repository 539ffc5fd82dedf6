import { localDay, shiftDay, startOf, type Day } from '@mbt/domain';
import { useSyncExternalStore } from 'react';
import { onForeground } from '@/services/connection';

const today = () => localDay(new Date());

function onNewDay(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const check = () => {
    clearTimeout(timer);
    timer = setTimeout(check, startOf(shiftDay(today(), 1)).getTime() - Date.now());
    listener();
  };
  check();
  // Timers stand still while the app is in the background.
  const stopWatching = onForeground(check);
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}

/** The device's day, which moves on at midnight. */
export const useToday = (): Day => useSyncExternalStore(onNewDay, today);
