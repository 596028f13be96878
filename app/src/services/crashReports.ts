let reporter: Promise<typeof import('./sentry')> | undefined;

/** Sentry's code loads only when a DSN was set at build time. */
export function startCrashReports(): void {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  if (!dsn) return;
  reporter = import('./sentry');
  reporter.then(({ startSentry }) => startSentry(dsn)).catch(() => undefined);
}

export function reportCrash(error: unknown): void {
  reporter?.then(({ sendError }) => sendError(error)).catch(() => undefined);
}
