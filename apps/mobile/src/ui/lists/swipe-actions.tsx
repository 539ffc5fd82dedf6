import { useMemo, useState, type PropsWithChildren } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../basics/icon';
import { PressScopeContext, Tappable, type PressScope } from '../basics/tappable';
import { Txt } from '../basics/txt';
import { useColors } from '../theme/colors';
import { spacing } from '../theme/tokens';
import { sidewaysTouch } from '../theme/web-styles';
import { claimTouch } from './claim-touch';
import { createSwipeController } from './swipe-controller';

const ACTION_WIDTH = 72;
const fills = { primary: 'brandButton', neutral: 'neutralButton', destructive: 'errorButton' } as const;

export type SwipeItem = { label: string; icon: IconName; kind?: keyof typeof fills; onPress: () => void };

/** Wraps a pressable row, which then offers the same actions to screen readers. */
export function SwipeActions({ actions, children }: PropsWithChildren<{ actions: readonly SwipeItem[] }>) {
  const colors = useColors();
  const [revealed, setRevealed] = useState(false);
  const swipe = useMemo(() => createSwipeController(actions.length * ACTION_WIDTH, setRevealed), [actions.length]);
  const scope: PressScope = {
    swallowsPress: swipe.swallowsPress,
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
  return (
    <View ref={claimTouch} {...swipe.panHandlers} style={[styles.clip, sidewaysTouch]}>
      {revealed && (
        <View style={styles.actions}>
          {actions.map(({ label, icon, kind = 'neutral', onPress }) => (
            <Tappable
              key={label}
              onPress={() => {
                swipe.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[fills[kind]] }]}
            >
              <Icon name={icon} tone="onFill" />
              <Txt variant="caption" weight="semibold" tone="onFill" maxFontSizeMultiplier={1.3}>
                {label}
              </Txt>
            </Tappable>
          ))}
        </View>
      )}
      <Animated.View style={{ backgroundColor: colors.card, transform: [{ translateX: swipe.offset }] }}>
        <PressScopeContext value={scope}>{children}</PressScopeContext>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  actions: { position: 'absolute', top: 0, right: 0, bottom: 0, flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs / 2 },
});
