import { StyleSheet, View } from 'react-native';
import { Tile } from '../lists/tile';
import { spacing } from '../theme/tokens';
import { Button, type ButtonProps } from './button';
import type { IconName } from './icon';
import { Txt } from './txt';

type Props = { icon: IconName; title: string; text?: string; actions?: readonly ButtonProps[] };

export function EmptyState({ icon, title, text, actions = [] }: Props) {
  return (
    <View style={styles.empty}>
      <Tile icon={icon} size={64} />
      <Txt role="heading" aria-level={2} variant="section" align="center" style={styles.title}>
        {title}
      </Txt>
      {text ? (
        <Txt variant="secondary" tone="secondary" align="center">
          {text}
        </Txt>
      ) : null}
      <View style={styles.actions}>
        {actions.map((action, index) => (
          <Button key={action.label} variant={index === 0 ? 'primary' : 'link'} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xxl, paddingHorizontal: spacing.lg },
  title: { marginTop: spacing.sm },
  actions: { marginTop: spacing.md, gap: spacing.xs, minWidth: 200, maxWidth: '100%' },
});
