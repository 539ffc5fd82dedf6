import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Txt } from './txt';

const looks = {
  info: { tone: 'brand', fill: 'brandTint', icon: 'information-circle-outline' },
  warning: { tone: 'warning', fill: 'warningTint', icon: 'warning-outline' },
  error: { tone: 'error', fill: 'errorTint', icon: 'alert-circle-outline' },
} as const;

type Props = {
  kind?: keyof typeof looks;
  title?: string;
  text: string;
  icon?: IconName;
  action?: Action;
  testID?: string;
};

export function Notice({ kind = 'info', title, text, icon, action, testID }: Props) {
  const colors = useColors();
  const look = looks[kind];
  return (
    <View
      role={kind === 'error' ? 'alert' : undefined}
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[look.fill] }]}
    >
      <Icon name={icon ?? look.icon} tone={look.tone} />
      <View style={styles.body}>
        {title ? (
          <Txt variant="secondary" weight="semibold">
            {title}
          </Txt>
        ) : null}
        <Txt variant="secondary">{text}</Txt>
        {action && (
          <Tappable onPress={action.onPress} aria-label={action.accessibilityLabel} style={styles.action}>
            <Txt variant="secondary" weight="semibold" tone={look.tone}>
              {action.label}
            </Txt>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    borderRadius: radii.group,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  body: { flex: 1 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginTop: -spacing.xs, marginBottom: -spacing.sm },
});
