import { Animated, PanResponder, type PanResponderGestureState } from 'react-native';
import { easeTo } from '../theme/motion';

const SLOP = 10;
const FLICK_SPEED = 0.3;
// A browser sends a click at the end of a drag with the mouse.
const CLICK_AFTER_DRAG_MS = 100;

let closeOpenRow: (() => void) | undefined;

const isSideways = ({ dx, dy }: PanResponderGestureState) => Math.abs(dx) > SLOP && Math.abs(dx) > Math.abs(dy) * 2;

/** Follows the finger for one row, and closes any other row that is open. */
export function createSwipeController(width: number, onReveal: (revealed: boolean) => void) {
  const offset = new Animated.Value(0);
  let resting = 0;
  let releasedAt = 0;

  const close = () => {
    resting = 0;
    if (closeOpenRow === close) closeOpenRow = undefined;
    easeTo(offset, 0, () => onReveal(false));
  };
  const open = () => {
    resting = -width;
    closeOpenRow = close;
    easeTo(offset, resting);
  };
  const release = (_event: unknown, { dx, vx }: PanResponderGestureState) => {
    releasedAt = Date.now();
    const opens = Math.abs(vx) > FLICK_SPEED ? vx < 0 : resting + dx < -width / 3;
    (opens ? open : close)();
  };

  const { panHandlers } = PanResponder.create({
    onMoveShouldSetPanResponderCapture: (_event, gesture) => isSideways(gesture) && (gesture.dx < 0 || resting < 0),
    onPanResponderGrant() {
      if (closeOpenRow !== close) closeOpenRow?.();
      onReveal(true);
    },
    onPanResponderMove: (_event, { dx }) => offset.setValue(Math.min(0, Math.max(-width, resting + dx))),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: release,
    onPanResponderTerminate: release,
  });

  function swallowsPress() {
    if (Date.now() - releasedAt < CLICK_AFTER_DRAG_MS) return true;
    const wasOpen = resting < 0;
    closeOpenRow?.();
    return wasOpen;
  }

  return { offset, panHandlers, close, swallowsPress };
}
