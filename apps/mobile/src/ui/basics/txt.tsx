import { StyleSheet, Text, type TextProps } from 'react-native';
import { useColors } from '../theme/colors';
import { largestScale } from '../theme/text-width';
import { MAX_FONT_SCALE, typeScale } from '../theme/tokens';

export type Tone = 'text' | 'secondary' | 'brand' | 'profit' | 'error' | 'warning' | 'onFill';

export type TxtProps = TextProps & {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  weight?: keyof typeof weights;
  align?: keyof typeof aligns;
  /** Digits of one width, so that amounts line up. Large text stops short of breaking one. */
  tabular?: boolean;
};

export function Txt({ variant = 'body', tone = 'text', weight, align, tabular, style, ...rest }: TxtProps) {
  const color = useColors()[tone];
  const figures = tabular && typeof rest.children === 'string' && rest.children;
  return (
    <Text
      maxFontSizeMultiplier={figures ? largestScale(figures, typeScale[variant].fontSize) : MAX_FONT_SCALE}
      {...rest}
      style={[
        styles.contained,
        typeScale[variant],
        weight && weights[weight],
        align && aligns[align],
        tabular && styles.tabular,
        { color },
        style,
      ]}
    />
  );
}

const weights = StyleSheet.create({
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
});
const aligns = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
const styles = StyleSheet.create({
  // A browser would otherwise let an unbroken word push past its box, where a phone breaks it.
  contained: { minWidth: 0, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
