import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import type { Tone } from './txt';

type Props = { label: string; value: number; max?: number; tone?: Tone };

export function ProgressBar({ label, value, max = 1, tone = 'brand' }: Props) {
  const colors = useColors();
  const percent = max > 0 ? Math.round(Math.min(1, Math.max(0, value / max)) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.field }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: colors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 8, borderRadius: 4 } });
