import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { Platform, ScrollView, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { createInputChain, InputChainContext } from '../forms/input-chain';
import { spacing } from '../theme/tokens';
import { noOutline } from '../theme/web-styles';

type Props = Omit<ScrollViewProps, 'onScroll'> & { ref?: Ref<ScrollView | null> };

export function PageScroll({ ref, onLayout, ...props }: Props) {
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [chain] = useState(createInputChain);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current);

  // The keyboard shortens the page, and iOS would leave the focused field behind it or behind the footer.
  const revealFocusedField = (event: LayoutChangeEvent) => {
    onLayout?.(event);
    const field = chain.focused()?.getBoundingClientRect();
    const page = field && scroller.current?.getNativeScrollRef()?.getBoundingClientRect();
    if (!field || !page) return;
    const hidden = field.y + field.height + spacing.xl - (page.y + page.height);
    if (hidden > 0) scroller.current?.scrollTo({ y: scrolled.current + hidden });
  };

  return (
    <InputChainContext value={chain}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll counts as a drag, even the one that brings a focused field into view.
        keyboardDismissMode={Platform.OS === 'ios' ? 'on-drag' : 'none'}
        tabIndex={Platform.OS === 'web' ? 0 : undefined}
        style={noOutline}
        {...props}
        onLayout={revealFocusedField}
        onScroll={({ nativeEvent }) => void (scrolled.current = nativeEvent.contentOffset.y)}
        scrollEventThrottle={16}
      />
    </InputChainContext>
  );
}
