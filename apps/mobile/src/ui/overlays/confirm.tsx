import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Button } from '../basics/button';
import { Txt } from '../basics/txt';
import { useColors } from '../theme/colors';
import { radii, spacing } from '../theme/tokens';

type Question = { title: string; message?: string; confirmLabel: string; cancelLabel?: string; destructive?: boolean };

const useAsked = create<{ question?: Question; resolve?: (agreed: boolean) => void }>(() => ({}));

function answer(agreed: boolean) {
  const { resolve } = useAsked.getState();
  useAsked.setState({}, true);
  resolve?.(agreed);
}

/** Resolves to true only when the user presses the confirming button. */
export function confirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useAsked.setState({ question, resolve }));
}

export function ConfirmHost() {
  const colors = useColors();
  const { question } = useAsked();
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive } = question;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={{ backgroundColor: colors.scrim }} contentContainerStyle={styles.scrim}>
        <View style={[styles.dialog, { backgroundColor: colors.card }]}>
          <Txt role="heading" aria-level={2} variant="section">
            {title}
          </Txt>
          {message ? (
            <Txt variant="secondary" tone="secondary">
              {message}
            </Txt>
          ) : null}
          <View style={styles.buttons}>
            <Button label={cancelLabel} variant="secondary" onPress={() => answer(false)} style={styles.button} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'primary'}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 360, gap: spacing.sm, padding: spacing.page, borderRadius: radii.sheet },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.md },
  button: { flexGrow: 1, minWidth: '45%' },
});
