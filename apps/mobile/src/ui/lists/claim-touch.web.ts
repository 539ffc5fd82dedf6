/**
 * A ref that keeps sideways drags from the browser. Chromium would otherwise end a quick swipe
 * with an unseen fling, and spend the next tap on stopping it.
 */
export function claimTouch(node: unknown): (() => void) | undefined {
  if (!(node instanceof HTMLElement)) return undefined;
  let start: Touch | undefined;
  let sideways: boolean | undefined;

  const onStart = ({ touches }: TouchEvent) => {
    start = touches[0];
    sideways = undefined;
  };
  const onMove = (event: TouchEvent) => {
    const touch = event.touches[0];
    if (!start || !touch) return;
    sideways ??= Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY);
    if (sideways && event.cancelable) event.preventDefault();
  };

  const listening = new AbortController();
  node.addEventListener('touchstart', onStart, { passive: true, signal: listening.signal });
  node.addEventListener('touchmove', onMove, { passive: false, signal: listening.signal });
  return () => listening.abort();
}
