/** Only a browser needs telling that a drag is taken: see the web twin. */
export const claimTouch = (_node: unknown): (() => void) | undefined => undefined;
