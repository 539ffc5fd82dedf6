import { BackHandler } from 'react-native';

// What a browser needs for keyboard users is in the web twin. A phone needs only its back button.

export const spaceKeyPress = (_press: () => void): object => ({});

export const outOfReach = (hidden: boolean): object => ({ 'aria-hidden': hidden });

export const nameEnclosingDialog = (_node: unknown, _name: string): void => {};

/** Calls `dismiss` on Android's back button, until the returned function is called. */
export function holdOverlay(_node: unknown, dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}
