import * as Sentry from '@sentry/react-native';

import { createSentryCrashReporter } from './sentryCrashReporter';

const DSN = 'https://key@sentry.test/1';
const PERSONAL_VALUES = ['ana@example.com', 'Ana Silva', '38.0151', 'token-123', 'yellow leaves'];
const PERSONAL_TEXT = PERSONAL_VALUES.join(' ');

const mockSendEnvelope = jest.fn(async (_envelope) => ({}));

// The app enables none of these, and they take most of the time needed to compile the SDK.
jest.mock('@sentry/feedback', () => ({ buildFeedbackIntegration: jest.fn() }));
jest.mock('@sentry/replay', () => ({}));
jest.mock('@sentry/replay-canvas', () => ({}));

// The real SDK, with a transport that records envelopes. Its Promise polyfill would block Jest.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  const integrations = (defaults) => defaults.filter(({ name }) => name !== 'DebugSymbolicator');
  return {
    ...sentry,
    init: jest.fn((options) =>
      sentry.init({
        ...options,
        transport,
        integrations,
        enableNative: false,
        patchGlobalPromise: false,
      }),
    ),
  };
});

async function reportError(error: unknown) {
  createSentryCrashReporter(DSN).reportError(error);
  await jest.advanceTimersByTimeAsync(1000);
  expect(mockSendEnvelope).toHaveBeenCalledTimes(1);
  return mockSendEnvelope.mock.calls[0][0];
}

function buildError(message: string) {
  const error = new TypeError(message);
  error.stack = `TypeError: ${message}\n    at renderRow (app:///main.jsbundle:1:2345)`;
  return error;
}

function expectNoPersonalValue(envelope: unknown) {
  expect(PERSONAL_VALUES.filter((it) => JSON.stringify(envelope).includes(it))).toEqual([]);
}

beforeEach(() => jest.clearAllMocks());

test('without a DSN the SDK is not started', () => {
  createSentryCrashReporter('').reportError(new Error('failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('a report has the error type and the stack', async () => {
  const [, [[, event]]] = await reportError(buildError('failed'));

  expect(event.exception.values).toMatchObject([
    {
      type: 'TypeError',
      stacktrace: { frames: [{ filename: expect.stringMatching(/bundle$/), lineno: 1 }] },
    },
  ]);
});

test('a report omits the error message, including lines that parse as stack frames', async () => {
  const message = `${PERSONAL_TEXT}\nAna Silva@https://app.test/weather?lat=38.0151:1:1`;

  expectNoPersonalValue(await reportError(buildError(message)));
});

test('a report omits the fields of a thrown object', async () => {
  expectNoPersonalValue(await reportError({ name: 'Ana Silva', data: { text: PERSONAL_TEXT } }));
});

test('a report omits the user, breadcrumbs, request, tags and contexts', async () => {
  Sentry.setUser({ email: 'ana@example.com' });
  Sentry.setTag('note', PERSONAL_TEXT);
  Sentry.setContext('device', { name: 'Ana Silva' });
  Sentry.addEventProcessor((event) => ({
    ...event,
    breadcrumbs: [{ message: PERSONAL_TEXT }],
    request: { url: 'https://api.test/media?signature=token-123' },
  }));

  expectNoPersonalValue(await reportError(buildError('failed')));
});
