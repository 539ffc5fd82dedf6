import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '../theme/colors';
import { spacing, typeScale } from '../theme/tokens';
import { Tappable } from './tappable';
import { Txt, type Tone } from './txt';

// Sign, symbol, whole units, then the pence with any symbol that follows them.
const AMOUNT = /^([+−-]?)(\D*)(\d.*?)((?:[.,]\d{2})?\D*)$/;

/** A little over the true width in ems of bold system digits, so the size is known without measuring the text. */
const emWidth = (text: string) =>
  [...text].reduce((sum, letter) => sum + (/[.,\s]/.test(letter) ? 0.3 : /[A-Z%]/.test(letter) ? 0.8 : 0.68), 0);

type Props = {
  value: string;
  tone?: Tone;
  /** False where the pence matter as much as the pounds, as in a stake to place. */
  quietPence?: boolean;
  /** A control beside the figure. It drops below when the figure needs the room. */
  trailing?: ReactNode;
  onPress?: () => void;
  testID?: string;
};

export function BigFigure({ value, tone = 'text', quietPence = true, trailing, onPress, testID }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(Infinity);
  const [, sign, symbol, whole = value, pence] = AMOUNT.exec(value) ?? [];
  const quiet = tone === 'text' && { color: colors.secondary };
  const ems = emWidth(value);
  const fontSize = Math.min(typeScale.figure.fontSize, Math.floor(width / ems));
  const Box = onPress ? Tappable : View;
  return (
    <View style={styles.line}>
      <Box
        {...(onPress && { onPress })}
        style={[styles.figure, { flexBasis: ems * 30 }]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <Txt variant="figure" tone={tone} tabular allowFontScaling={false} testID={testID} style={{ fontSize }}>
          {sign}
          <Text style={quiet}>{symbol}</Text>
          {whole}
          <Text style={quietPence && quiet}>{pence}</Text>
        </Txt>
      </Box>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  figure: { flexGrow: 1, flexShrink: 1 },
});
