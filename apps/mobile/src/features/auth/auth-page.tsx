import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BrandField, KeyboardClear, layout, PageScroll, spacing, Txt, useBottomGap } from '@/ui';

const SMALL_PHONE_HEIGHT = 640;

type Props = PropsWithChildren<{ title: string; lead: string; tall?: boolean }>;

/** The frame of the screens before sign-in. */
export function AuthPage({ title, lead, tall, children }: Props) {
  const paddingBottom = useBottomGap();
  const spareHeight = Math.max(0, useWindowDimensions().height - SMALL_PHONE_HEIGHT);
  const paddingTop = spacing.xs + spareHeight * (tall ? 0.6 : 0.1);
  return (
    <KeyboardClear>
      <PageScroll contentContainerStyle={styles.grow}>
        <BrandField>
          <View style={[styles.heading, { paddingTop }]}>
            <Txt variant="secondary" tone="secondary" weight="semibold">
              Matched Betting Tracker
            </Txt>
            <Txt role="heading" variant="title" maxFontSizeMultiplier={1.4}>
              {title}
            </Txt>
            <Txt tone="secondary">{lead}</Txt>
          </View>
        </BrandField>
        <View style={[layout.page, styles.grow, styles.body, { paddingBottom }]}>{children}</View>
      </PageScroll>
    </KeyboardClear>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  heading: { gap: spacing.sm, paddingBottom: spacing.md },
  body: { paddingTop: spacing.page },
});
