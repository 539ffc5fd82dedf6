/** NetInfo listens only to `navigator.connection` where that exists, and so misses these events in Chromium. */
export function watchNetwork(report: (online: boolean) => void): void {
  report(navigator.onLine);
  window.addEventListener('online', () => report(true));
  window.addEventListener('offline', () => report(false));
}
