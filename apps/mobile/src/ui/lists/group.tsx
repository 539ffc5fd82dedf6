import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../theme/colors';
import { radii } from '../theme/tokens';

/** Rows on one card, with a hairline between each child and the next. */
export function Group({ children, ...rest }: ViewProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View {...rest}>
      {rows.map((row, index) => (
        <GroupItem key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

/** One row's slice of a group's card, for virtualised lists. */
export function GroupItem({ first, last, children }: PropsWithChildren<{ first: boolean; last: boolean }>) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.item,
        first ? styles.first : styles.later,
        last && styles.last,
        { backgroundColor: colors.card, borderTopColor: colors.hairline },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  later: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
});
