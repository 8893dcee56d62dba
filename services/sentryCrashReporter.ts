import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './crashReporter';
import { sanitizeCrashEvent } from './sanitizeCrashEvent';

/** Starts Sentry if `dsn` is set. Otherwise nothing is recorded or sent. */
export function createSentryCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { reportError: () => {} };

  Sentry.init({
    dsn,
    beforeSend: sanitizeCrashEvent,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    // Sessions and the native SDKs' own events bypass `beforeSend` and carry an installation id.
    enableAutoSessionTracking: false,
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
