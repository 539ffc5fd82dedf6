import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../theme/tokens';

/** Fields side by side in equal widths. One that would get less than `minWidth` moves to the next line. */
export function FieldRow({ minWidth = 92, children }: PropsWithChildren<{ minWidth?: number }>) {
  const flexBasis = minWidth * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((field) => (
          <View key={field.key} style={[styles.cell, { flexBasis }]}>
            {field}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});
