import type { Ref } from 'react';
import { Platform, ScrollView, type ScrollViewProps } from 'react-native';
import { noOutline } from '../theme/web-styles';

export function PageScroll(props: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // In a browser any scroll counts as a drag, even the one that brings a focused field into view.
      keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      style={noOutline}
      {...props}
    />
  );
}
