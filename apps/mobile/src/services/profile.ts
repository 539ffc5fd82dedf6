import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from './api';
import { isOnline, onReconnectOrForeground } from './connection';
import { createProfileStore } from './profile-store';
import { useSession } from './session';

const RETRY_MS = 20_000;

export const profile = createProfileStore(api, AsyncStorage);

let retry: ReturnType<typeof setTimeout> | undefined;

/** Syncs settings and rates in the background, and keeps trying while the server is out of reach. */
export function refreshProfile(): void {
  clearTimeout(retry);
  if (!isOnline() || !useSession.getState().user) return;
  profile.sync().catch(() => {
    clearTimeout(retry);
    retry = setTimeout(refreshProfile, RETRY_MS);
  });
}

onReconnectOrForeground(refreshProfile);
