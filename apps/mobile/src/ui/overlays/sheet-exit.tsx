import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { easeTo } from '../theme/motion';
import { radii } from '../theme/tokens';

/** A closed sheet's content goes at once, so that it cannot be pressed twice. This empty panel slides away for it. */
export function SheetExit({ height, onGone }: { height: number; onGone: () => void }) {
  const colors = useColors();
  const [shown] = useState(() => new Animated.Value(1));
  useEffect(() => easeTo(shown, 0, onGone), [onGone, shown]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [height, 0] });
  return (
    <View style={styles.cover}>
      <Animated.View style={[styles.cover, { backgroundColor: colors.scrim, opacity: shown }]} />
      <Animated.View style={[styles.panel, { height, backgroundColor: colors.page, transform: [{ translateY }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    pointerEvents: 'none',
  },
});
