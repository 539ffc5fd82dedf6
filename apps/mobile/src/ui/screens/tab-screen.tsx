import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '../basics/txt';
import { MIN_TARGET, spacing, typeScale } from '../theme/tokens';
import { KeyboardClear } from './keyboard-clear';
import { layout, useDockSpace } from './layout';
import { PageScroll } from './page-scroll';

type Props = PropsWithChildren<{
  title: string;
  right?: ReactNode;
  /** False hands the children the bare space under the title, with no margins, for a list of their own. */
  scroll?: boolean;
}>;

export function TabScreen({ title, right, scroll = true, children }: Props) {
  const { top } = useSafeAreaInsets();
  const paddingBottom = useDockSpace();
  return (
    <KeyboardClear>
      <View style={[styles.header, { paddingTop: top + spacing.lg }]}>
        <Txt role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Txt>
        {right}
      </View>
      {scroll ? (
        <PageScroll contentContainerStyle={[layout.page, { paddingBottom }]}>{children}</PageScroll>
      ) : (
        <View style={layout.fill}>{children}</View>
      )}
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({
  // As tall as a button beside it, so that every tab's title sits at one height.
  title: { flex: 1, paddingVertical: (MIN_TARGET - typeScale.title.lineHeight) / 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.md,
  },
});
