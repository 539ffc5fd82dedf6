import { GUIDE_SIGN_OFF } from '@mbt/domain';
import { StyleSheet, View } from 'react-native';
import type { ChatMessage } from '@/storage/chat';
import { radii, spacing, Txt, useColors } from '@/ui';
import { CalculationCard } from './calculation-card';

export function MessageBubble({ message: { role, text, calculation } }: { message: ChatMessage }) {
  const colors = useColors();
  if (role === 'user') {
    return (
      <View testID="question" style={[styles.bubble, styles.question, { backgroundColor: colors.brandButton }]}>
        <Txt selectable tone="onFill" accessibilityLabel={`You asked: ${text}`}>
          {text}
        </Txt>
      </View>
    );
  }
  return (
    <View testID="answer" style={styles.answer}>
      <View style={[styles.bubble, { backgroundColor: colors.card }]}>
        {text.split(/\n{2,}/).map((paragraph, index) => (
          <Txt key={index} selectable {...(paragraph === GUIDE_SIGN_OFF && { variant: 'caption', tone: 'secondary' })}>
            {paragraph}
          </Txt>
        ))}
      </View>
      {calculation && <CalculationCard calculation={calculation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { gap: spacing.md, borderRadius: radii.card, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  question: { alignSelf: 'flex-end', maxWidth: '85%', borderBottomRightRadius: spacing.xs },
  answer: { gap: spacing.sm },
});
