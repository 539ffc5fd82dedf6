import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const KEY = 'intro-seen';

export const useIntroSeen = create(() => false);

export async function restoreIntroFlag(): Promise<void> {
  useIntroSeen.setState((await AsyncStorage.getItem(KEY)) !== null);
}

export function markIntroSeen(): void {
  useIntroSeen.setState(true);
  // At worst the intro shows once more.
  AsyncStorage.setItem(KEY, 'yes').catch(() => {});
}
