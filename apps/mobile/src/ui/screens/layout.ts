import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';

export const DOCK_HEIGHT = 60;

/** The gap under whatever sits at the foot of the screen: the dock, a footer or a sheet's last control. */
export const useBottomGap = () => Math.max(useSafeAreaInsets().bottom, spacing.lg);

/** The bottom padding that lets a tab's list end clear of the dock. */
export const useDockSpace = () => useBottomGap() + DOCK_HEIGHT + spacing.lg;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The page margin, and the gap between cards. */
  page: { paddingHorizontal: spacing.page, gap: spacing.md },
});
