import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect, useRef } from 'react';
import { goBack } from '../screens/go-back';
import { guardBrowserExits } from './browser-exits';
import { confirm } from './confirm';

export const confirmDiscard = () =>
  confirm({
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });

/** Asks before a changed form is left. Returns `leave`, which navigates (back, by default) without asking. */
export function useLeaveGuard(changed: boolean) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    released.current &&= changed;
    if (!changed) return;
    const holds = () => !released.current;
    return guardBrowserExits({ onUnload: holds, onBack: () => holds() && navigation.isFocused() });
  }, [changed, navigation]);

  return useCallback((navigate: () => void = goBack) => {
    released.current = true;
    navigate();
  }, []);
}
