let reporter: Promise<(error: unknown) => void> | undefined;

/** Starts reporting uncaught errors. Without a DSN it does nothing, and the SDK is never loaded. */
export function startCrashReports(): void {
  // Tested in place, so that a build without a DSN drops the import.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter ??= import('./sentry').then(({ startSentry }) => startSentry(dsn));
  }
}

/** Reports an error that the app caught, such as one that reached an error boundary. */
export function reportCrash(error: unknown): void {
  void reporter?.then((report) => report(error));
}
