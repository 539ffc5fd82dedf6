import { router } from 'expo-router';

/** Goes back, or home when a reload or a link left nothing to go back to. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
