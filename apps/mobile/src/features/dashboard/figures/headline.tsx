import type { Amounts } from '@mbt/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { money } from '@/features/shared/format';
import { BigFigure, spacing, Tappable, Txt } from '@/ui';
import { sideBySide, type Purse } from './purse';

type Props = { amounts: Amounts; purse: Purse; onPress?: () => void; trailing?: ReactNode; testID?: string };

/** A screen's one big sum, or a subtotal for each currency while a rate is missing. */
export function Headline({ amounts, purse, onPress, trailing, testID }: Props) {
  const { total } = purse.convert(amounts);
  if (total !== null)
    return <BigFigure value={money(total, purse.currency)} onPress={onPress} trailing={trailing} testID={testID} />;
  const Box = onPress ? Tappable : View;
  return (
    <View style={styles.line}>
      <Box {...(onPress && { onPress })} style={styles.subtotals}>
        <Txt variant="title" tabular maxFontSizeMultiplier={1.2} testID={testID}>
          {sideBySide(amounts, money)}
        </Txt>
      </Box>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  subtotals: { flexGrow: 1, maxWidth: '100%' },
});
