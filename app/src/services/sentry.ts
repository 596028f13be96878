import * as Sentry from '@sentry/react-native';

export function startSentry(dsn: string): void {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    enableAutoSessionTracking: false,
    // Native breadcrumbs bypass `beforeBreadcrumb`, so none are kept at all.
    maxBreadcrumbs: 0,
    beforeSend: allowedParts,
  });
}

export function sendError(error: unknown): void {
  Sentry.captureException(error);
}

/** An error's message may quote what someone typed, so a report holds only its type and stack. */
function allowedParts(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } =
    event;
  const values = event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: {
      frames: stacktrace?.frames
        ?.filter(frame => frame.lineno !== undefined)
        .map(frame => ({
          // A frame of the page itself carries the page's address, and with it a mailed token.
          filename: frame.filename?.replace(/[?#].*/, ''),
          function: frame.function,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
    },
  }));
  return {
    type: undefined,
    event_id,
    timestamp,
    level,
    platform,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    exception: { values },
  };
}
