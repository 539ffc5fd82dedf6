import type { BrowserContext } from '@playwright/test';

export type ConsoleWatch = ReturnType<typeof createConsoleWatch>;

/** Collects console errors and uncaught exceptions, less those that the test expects. */
export function createConsoleWatch() {
  const errors: string[] = [];
  const allowed: RegExp[] = [];
  return {
    watch(context: BrowserContext) {
      context.on('console', (message) => {
        if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
      });
      context.on('weberror', (webError) => errors.push(webError.error().stack ?? String(webError.error())));
    },
    allow: (pattern: RegExp) => void allowed.push(pattern),
    /** For a test that goes offline, aborts requests or stops the server. */
    allowNetworkFailures: () => void allowed.push(/^Failed to load resource: net::ERR_/),
    /** For a test in which the server should refuse something: Chromium logs every 4xx and 5xx reply. */
    allowStatus: (...statuses: number[]) => void allowed.push(new RegExp(`status of (${statuses.join('|')})\\b`)),
    unexpected: () => errors.filter((error) => !allowed.some((pattern) => pattern.test(error))),
  };
}
