import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_FILE_PATTERN = /^[^?#]+\.(js|bundle|jsbundle|hbc)$/;
const IDENTIFIER_PATTERN = /^\w+$/;

function pickFields<Source extends object, Key extends keyof Source>(
  source: Source | undefined,
  keys: Key[],
): Pick<Source, Key> {
  return Object.fromEntries(keys.map((key) => [key, source?.[key]])) as Pick<Source, Key>;
}

/** The SDK also makes frames from the page address. */
function isBundleFrame({ filename = '', lineno }: StackFrame): boolean {
  return lineno !== undefined && BUNDLE_FILE_PATTERN.test(filename);
}

/**
 * Omits `value`, the error message, which can quote any input. The stack parser can read a line of
 * it as a function name, so those are omitted too: Sentry restores them from the source map.
 */
function sanitizeException({ type = '', mechanism, stacktrace }: Exception): Exception {
  const frames = (stacktrace?.frames ?? [])
    .filter(isBundleFrame)
    .map((frame) => pickFields(frame, ['filename', 'lineno', 'colno', 'in_app']));
  return {
    type: IDENTIFIER_PATTERN.test(type) ? type : 'Error',
    mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
    stacktrace: { frames },
  };
}

/** Copies an allow-list of fields, so that a field which a later SDK adds is not sent. */
export function sanitizeCrashEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...pickFields(event, [
      'type',
      'event_id',
      'timestamp',
      'level',
      'platform',
      'release',
      'dist',
      'environment',
      'sdk',
      'debug_meta',
    ]),
    contexts: {
      os: pickFields(event.contexts?.os, ['name', 'version']),
      device: pickFields(event.contexts?.device, ['manufacturer', 'model']),
    },
    exception: { values: event.exception?.values?.map(sanitizeException) },
  };
}
