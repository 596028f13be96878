import { Platform } from 'react-native';

let sentry: Promise<typeof import('./sentry')> | undefined;

function startedSentry(): typeof sentry {
  // Tested in place, so that a build without a DSN leaves Sentry's code out.
  if (process.env.EXPO_PUBLIC_SENTRY_DSN) {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    sentry ??= import('./sentry').then(loaded => {
      loaded.startSentry(dsn);
      return loaded;
    });
  }
  return sentry;
}

/** A phone starts Sentry at once, for native crashes. A browser fetches it after the first error. */
export function startCrashReports(): void {
  if (Platform.OS === 'web') {
    // A script of another origin, such as an extension's, gives no error.
    window.addEventListener('error', ({ error }) => error && reportCrash(error));
    window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
  } else startedSentry()?.catch(() => undefined);
}

export function reportCrash(error: unknown): void {
  startedSentry()
    ?.then(({ sendError }) => sendError(error))
    .catch(() => undefined);
}
