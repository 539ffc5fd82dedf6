import { StyleSheet, View, type ViewProps } from 'react-native';
import { BrandColors, useColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';
import { Txt } from './txt';

type Props = ViewProps & { title?: string; brand?: boolean };

export function Card({ title, brand, style, children, ...rest }: Props) {
  const colors = useColors();
  const content = (
    <>
      {title ? (
        <Txt role="heading" aria-level={2} weight="semibold">
          {title}
        </Txt>
      ) : null}
      {children}
    </>
  );
  return (
    <View
      {...rest}
      style={[styles.card, { backgroundColor: brand ? colors.header : colors.card }, brand && styles.tight, style]}
    >
      {brand ? <BrandColors>{content}</BrandColors> : content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, padding: spacing.lg, gap: spacing.md },
  tight: { gap: spacing.xs },
});
