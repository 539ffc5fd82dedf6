import { StyleSheet, View } from 'react-native';
import { Icon } from '../basics/icon';
import { useColors } from '../theme/colors';
import { haptics } from '../theme/haptics';
import { Row, type RowProps } from './row';

type Shared = Omit<RowProps, 'onPress' | 'leading' | 'trailing' | 'chevron' | 'role'>;
type ToggleProps = Shared & { checked: boolean; onChange: (checked: boolean) => void };

const withTick = (choose: () => void) => () => {
  haptics.selection();
  choose();
};

export function RadioRow({ selected, onPress, ...row }: Shared & { selected: boolean; onPress: () => void }) {
  const mark = <Icon name={selected ? 'radio-button-on' : 'radio-button-off'} size={22} tone="brand" />;
  return <Row plain {...row} role="radio" aria-checked={selected} leading={mark} onPress={withTick(onPress)} />;
}

export function CheckRow({ checked, onChange, ...row }: ToggleProps) {
  const mark = <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} tone="brand" />;
  return (
    <Row
      plain
      {...row}
      role="checkbox"
      aria-checked={checked}
      leading={mark}
      onPress={withTick(() => onChange(!checked))}
    />
  );
}

/** The whole row is the switch, so the track is a drawing and not a second control inside it. */
export function SwitchRow({ checked, onChange, ...row }: ToggleProps) {
  const colors = useColors();
  const track = (
    <View
      style={[styles.track, checked && styles.on, { backgroundColor: checked ? colors.brandButton : colors.dockIcon }]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
  return (
    <Row
      plain
      {...row}
      role="switch"
      aria-checked={checked}
      trailing={track}
      onPress={withTick(() => onChange(!checked))}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, borderRadius: 15, padding: 2 },
  on: { alignItems: 'flex-end' },
  thumb: { width: 26, height: 26, borderRadius: 13 },
});
