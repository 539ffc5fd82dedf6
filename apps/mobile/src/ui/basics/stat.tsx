import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Tappable } from './tappable';
import { Txt, type Tone } from './txt';

type Props = { label: string; value: string; tone?: Tone; note?: string; onPress?: () => void; testID?: string };

export function Stat({ label, value, tone, note, onPress, testID }: Props) {
  const Box = onPress ? Tappable : View;
  return (
    <Box accessible {...(onPress && { onPress })} testID={testID} style={styles.stat}>
      <Txt variant="caption" tone="secondary">
        {label}
      </Txt>
      <Txt weight="semibold" tone={tone} tabular>
        {value}
      </Txt>
      {note ? (
        <Txt variant="caption" tone="secondary">
          {note}
        </Txt>
      ) : null}
    </Box>
  );
}

export function StatRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, minWidth: '28%', maxWidth: '100%' },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.sm },
});
