import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../basics/button';
import { IconButton } from '../basics/icon-button';
import { Txt } from '../basics/txt';
import { MAX_BAR_FONT_SCALE, spacing } from '../theme/tokens';
import { goBack } from './go-back';
import { KeyboardClear } from './keyboard-clear';
import { layout, useBottomGap } from './layout';
import { PageScroll } from './page-scroll';

type Props = PropsWithChildren<{
  title: string;
  back?: 'chevron' | 'cancel' | 'none';
  onBack?: () => void;
  right?: ReactNode;
  /** False hands the children the bare space under the header, with no margins, for a list of their own. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** Stays at the foot of the screen, above the keyboard. */
  footer?: ReactNode;
}>;

export function StackScreen({
  title,
  back = 'chevron',
  onBack = goBack,
  right,
  scroll = true,
  scrollRef,
  footer,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();
  const bottom = useBottomGap();
  const side = back === 'cancel' && styles.wideSide;
  return (
    <KeyboardClear>
      <View style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <View style={[styles.side, side]}>
          {back === 'chevron' && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
          {back === 'cancel' && (
            <Button
              variant="link"
              label="Cancel"
              onPress={onBack}
              maxFontScale={MAX_BAR_FONT_SCALE}
              style={styles.cancel}
            />
          )}
        </View>
        <Txt
          role="heading"
          weight="semibold"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.fill}
        >
          {title}
        </Txt>
        <View style={[styles.side, side, styles.right]}>{right}</View>
      </View>
      {scroll ? (
        <PageScroll
          ref={scrollRef}
          contentContainerStyle={[layout.page, { paddingBottom: footer ? spacing.md : bottom + spacing.sm }]}
        >
          {children}
        </PageScroll>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
      {footer ? <View style={[layout.page, styles.footer, { paddingBottom: bottom }]}>{footer}</View> : null}
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
  side: { flexDirection: 'row', alignItems: 'center', minWidth: 52, minHeight: 44 },
  wideSide: { minWidth: 80 },
  right: { justifyContent: 'flex-end' },
  cancel: { paddingHorizontal: spacing.md },
  footer: { paddingTop: spacing.md },
});
