import { AppState } from 'react-native';
import { create } from 'zustand';
import { watchNetwork } from './network';

const useConnection = create(() => ({ online: true }));
watchNetwork((online) => useConnection.setState({ online }));

/** Whether the device has a network. The server may be out of reach even so. */
export const useOnline = (): boolean => useConnection((state) => state.online);
export const isOnline = (): boolean => useConnection.getState().online;

// Each of these returns a function that unsubscribes.

export const onReconnect = (listener: () => void): (() => void) =>
  useConnection.subscribe((now, before) => {
    if (now.online && !before.online) listener();
  });

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

export function onReconnectOrForeground(listener: () => void): () => void {
  const subscriptions = [onReconnect(listener), onForeground(listener)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
