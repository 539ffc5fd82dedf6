import { goBack } from '../screens/go-back';
import type * as Native from './browser-exits';

const backGuards = new Set<(event: PopStateEvent) => void>();
// Listening from the start puts this ahead of the router.
window.addEventListener('popstate', (event) => backGuards.forEach((guard) => guard(event)));

/** Holds the page against closing, and against the browser's Back, which the router obeys without asking. */
export const guardBrowserExits: typeof Native.guardBrowserExits = (holds) => {
  const [entry, address] = [window.history.state, window.location.href];
  const warn = (event: Event) => holds.onUnload() && event.preventDefault();
  const retakeEntry = (event: PopStateEvent) => {
    if (!holds.onBack() || event.state?.id === entry?.id) return;
    event.stopImmediatePropagation();
    window.history.pushState(entry, '', address);
    goBack();
  };
  window.addEventListener('beforeunload', warn);
  backGuards.add(retakeEntry);
  return () => {
    window.removeEventListener('beforeunload', warn);
    backGuards.delete(retakeEntry);
  };
};
