import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from '../basics/icon';
import { Txt } from '../basics/txt';
import { useDockSpace } from '../screens/layout';
import { useColors } from '../theme/colors';
import { haptics } from '../theme/haptics';
import { radii, spacing } from '../theme/tokens';

let lastShown: 'success' | 'error' | undefined;

/** Good news gives way to whatever the user turns to next. A failure stays to be read. */
export function clearGoodNews() {
  if (lastShown !== 'success') return;
  lastShown = undefined;
  Toast.hide();
}

function show(type: 'success' | 'error', visibilityTime: number, text1: string, text2?: string) {
  lastShown = type;
  Toast.show({ type, visibilityTime, text1, text2 });
  AccessibilityInfo.announceForAccessibility([text1, text2].filter(Boolean).join('. '));
}

export const toast = {
  saved(message: string, detail?: string) {
    haptics.saved();
    show('success', 2500, message, detail);
  },
  failed: (message: string, detail?: string) => show('error', 6000, message, detail),
};

function Message({ type, text1, text2 }: ToastConfigParams<unknown>) {
  const colors = useColors();
  const failed = type === 'error';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      style={[styles.toast, { backgroundColor: failed ? colors.errorButton : colors.dockCapsule }]}
    >
      <Icon name={failed ? 'alert-circle' : 'checkmark-circle'} tone="onFill" />
      <View style={styles.text}>
        <Txt variant="secondary" weight="semibold" tone="onFill">
          {text1}
        </Txt>
        {text2 ? (
          <Txt variant="caption" tone="onFill">
            {text2}
          </Txt>
        ) : null}
      </View>
    </View>
  );
}

const draw = (params: ToastConfigParams<unknown>) => (params.isVisible ? <Message {...params} /> : null);
const config: ToastConfig = { success: draw, error: draw };

/** Toasts float above the dock or a footer, and let every touch through. */
export function ToastHost() {
  const bottomOffset = useDockSpace();
  return (
    <View style={styles.host}>
      <Toast config={config} position="bottom" bottomOffset={bottomOffset} swipeable={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
