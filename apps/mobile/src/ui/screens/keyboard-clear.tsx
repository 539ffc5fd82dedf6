import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useColors } from '../theme/colors';
import { layout } from './layout';

/** Edge-to-edge Android no longer resizes its window for the keyboard, so it pads as iOS does. */
export function KeyboardClear({ children }: PropsWithChildren) {
  return (
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, { backgroundColor: useColors().page }]}>
      {children}
    </KeyboardAvoidingView>
  );
}
