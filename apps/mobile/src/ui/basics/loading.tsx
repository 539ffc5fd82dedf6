import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from '../theme/colors';
import { spacing } from '../theme/tokens';

export function Loading({ label = 'Loading' }: { label?: string }) {
  return <ActivityIndicator aria-label={label} color={useColors().secondary} style={styles.loading} />;
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: spacing.xxl } });
