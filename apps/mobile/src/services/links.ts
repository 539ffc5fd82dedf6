import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { apiUrl } from './api';

export function openServerPage(path: '/help' | '/terms'): void {
  // In a browser, expo-linking would replace the app and whatever is typed in it.
  if (Platform.OS === 'web') window.open(apiUrl + path, '_blank', 'noopener');
  else void openURL(apiUrl + path);
}
