/** A phone has no way out of a form that its navigator does not see. */
export const guardBrowserExits =
  (_holds: { onUnload: () => boolean; onBack: () => boolean }): (() => void) =>
  () => {};
