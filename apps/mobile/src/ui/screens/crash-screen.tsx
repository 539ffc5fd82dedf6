import { router, type ErrorBoundaryProps } from 'expo-router';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../basics/empty-state';
import { Txt } from '../basics/txt';
import { SystemColors } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { KeyboardClear } from './keyboard-clear';
import { PageScroll } from './page-scroll';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const goHome = () => {
    router.dismissTo('/');
    void retry();
  };
  // The root layout may be what failed, so this brings its own colours.
  return (
    <SystemColors>
      <KeyboardClear>
        <PageScroll contentContainerStyle={styles.page}>
          <EmptyState
            icon="alert-circle-outline"
            title="This screen stopped working"
            text="Everything that you saved is still on this device."
            actions={[
              { label: 'Try again', onPress: () => void retry() },
              { label: 'Back to the Dashboard', onPress: goHome },
            ]}
          />
          <Txt selectable variant="caption" tone="secondary" align="center" numberOfLines={6}>
            {error.message}
          </Txt>
        </PageScroll>
      </KeyboardClear>
    </SystemColors>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, justifyContent: 'center', padding: spacing.page } });
