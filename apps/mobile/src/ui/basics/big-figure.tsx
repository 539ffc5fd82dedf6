import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useColors } from '../theme/colors';
import { emWidth } from '../theme/text-width';
import { spacing, typeScale } from '../theme/tokens';
import { Tappable } from './tappable';
import { Txt, type Tone } from './txt';

// Sign, symbol, whole units, then the pence with any symbol that follows them.
const AMOUNT = /^([+−-]?)(\D*)(\d.*?)((?:[.,]\d{2})?\D*)$/;

type Props = {
  /** One amount, or several with a line each. */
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
  const lines = value.split('\n');
  const variant = lines.length > 1 ? 'title' : 'figure';
  const quiet = tone === 'text' && { color: colors.secondary };
  const ems = Math.max(...lines.map(emWidth));
  const fontSize = Math.min(typeScale[variant].fontSize, Math.floor(width / ems));
  const Box = onPress ? Tappable : View;
  return (
    <View style={styles.line}>
      <Box
        {...(onPress && { onPress })}
        style={[styles.figure, { flexBasis: ems * 30 }]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        <Txt variant={variant} tone={tone} tabular allowFontScaling={false} testID={testID} style={{ fontSize }}>
          {lines.map((line, index) => {
            const [, sign, symbol, whole = line, pence] = AMOUNT.exec(line) ?? [];
            return (
              <Fragment key={index}>
                {index > 0 && '\n'}
                {sign}
                <Text style={quiet}>{symbol}</Text>
                {whole}
                <Text style={quietPence && quiet}>{pence}</Text>
              </Fragment>
            );
          })}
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
