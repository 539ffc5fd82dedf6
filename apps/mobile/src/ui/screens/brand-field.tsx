import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from '../basics/txt';
import { BrandColors, useColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { layout, useDockSpace } from './layout';
import { PageScroll } from './page-scroll';

type FieldProps = PropsWithChildren<{ title?: string; right?: ReactNode }>;

/** The brand-coloured header that meets the top edge. What is inside takes its colours unasked. */
export function BrandField({ title, right, children }: FieldProps) {
  const backgroundColor = useColors().header;
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.field, { backgroundColor, paddingTop: top + spacing.lg }]}>
      <LightStatusBar />
      <View style={[styles.overscroll, { backgroundColor }]} />
      <BrandColors>
        {title ? (
          <View style={styles.titleLine}>
            <Txt role="heading" variant="section" style={layout.fill}>
              {title}
            </Txt>
            {right}
          </View>
        ) : null}
        {children}
      </BrandColors>
    </View>
  );
}

function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}

/** A scrolling tab that opens with a BrandField, and keeps its colour behind the status bar once that has scrolled away. */
export function BrandScreen({ header, children }: PropsWithChildren<{ header: ReactNode }>) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const paddingBottom = useDockSpace();
  return (
    <View style={[layout.fill, { backgroundColor: colors.page }]}>
      <PageScroll>
        {header}
        <View style={[layout.page, { paddingTop: spacing.lg, paddingBottom }]}>{children}</View>
      </PageScroll>
      <View style={[styles.statusBar, { height: top, backgroundColor: colors.header }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  // Fills the gap that opens above the field when iOS bounces the scroll.
  overscroll: { position: 'absolute', left: 0, right: 0, top: -600, height: 600 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  statusBar: { position: 'absolute', top: 0, left: 0, right: 0 },
});
