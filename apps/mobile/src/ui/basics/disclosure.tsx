import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { Icon } from './icon';
import { Tappable } from './tappable';
import { Txt } from './txt';

type Props = PropsWithChildren<{
  title: string;
  defaultOpen?: boolean;
  /** Set to control it from outside, for instance to show an error inside. */
  open?: boolean;
  onToggle?: (open: boolean) => void;
}>;

export function Disclosure({ title, defaultOpen = false, open, onToggle, children }: Props) {
  const colors = useColors();
  const [toggled, setToggled] = useState(defaultOpen);
  const expanded = open ?? toggled;
  const toggle = () => {
    setToggled(!expanded);
    onToggle?.(!expanded);
  };
  return (
    <View style={[styles.card, { backgroundColor: colors.card }]}>
      <Tappable aria-expanded={expanded} onPress={toggle} style={styles.head}>
        <Txt style={styles.title}>{title}</Txt>
        <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
      </Tappable>
      {expanded && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.group },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  title: { flex: 1 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
});
