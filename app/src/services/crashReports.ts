let reporter: Promise<typeof import('./sentry')> | undefined;

export function startCrashReports(): void {
  // Tested in place, so that a build without a DSN leaves Sentry's code out.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    reporter = import('./sentry');
    reporter.then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);
  }
}

export function reportCrash(error: unknown): void {
  reporter?.then(({ sendError }) => sendError(error)).catch(() => undefined);
}
