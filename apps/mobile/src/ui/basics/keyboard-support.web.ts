import type { KeyboardEvent as ReactKeyboardEvent } from 'react';

/** react-native-web presses only buttons with Space, though radios, switches and tabs expect it too. */
export const spaceKeyPress = (press: () => void): object => ({
  onKeyDown(event: ReactKeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    press();
  },
});

export const outOfReach = (hidden: boolean): object => (hidden ? { 'aria-hidden': true, inert: true } : {});

export function nameEnclosingDialog(node: unknown, name: string): void {
  if (node instanceof HTMLElement) node.closest('[aria-modal]')?.setAttribute('aria-label', name);
}

/** Focusing a field in a sheet that is still rising scrolls the sheet's clipping box, and nothing would scroll it back. */
function unscrollClippedBox({ target }: Event) {
  if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
}

/** Moves focus into an overlay and calls `dismiss` on Escape, until the returned function is called. */
export function holdOverlay(node: unknown, dismiss: () => void): () => void {
  if (!(node instanceof HTMLElement)) return () => {};
  const opener = document.activeElement;
  if (!node.contains(opener)) node.focus({ preventScroll: true });

  const onKeyDown = (event: KeyboardEvent) => {
    const reachable = [...document.querySelectorAll('[aria-modal="true"]')].filter((each) => !each.closest('[inert]'));
    if (event.key === 'Escape' && reachable.at(-1) === node) dismiss();
  };
  document.addEventListener('keydown', onKeyDown, true);
  node.addEventListener('scroll', unscrollClippedBox, true);
  return () => {
    node.removeEventListener('scroll', unscrollClippedBox, true);
    document.removeEventListener('keydown', onKeyDown, true);
    if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
  };
}
