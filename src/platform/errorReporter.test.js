import * as Sentry from '@sentry/react-native';
import { AppError } from '../domain/errors';
import { createErrorReporter, scrubEvent } from './errorReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const SECRET = 'quartz-7731';
const STACKTRACE = { frames: [{ function: 'saveRecord' }] };
const EVENT = {
  message: SECRET,
  user: { email: SECRET },
  request: { url: SECRET },
  extra: { __serialized__: SECRET },
  breadcrumbs: [{ message: SECRET }],
  contexts: { device: { name: SECRET, model: 'Pixel' }, AppError: { details: SECRET } },
  exception: { values: [{ type: 'SyntaxError', value: SECRET, stacktrace: STACKTRACE }] },
};

test('starts Sentry without breadcrumbs, screenshots or personal data', () => {
  createErrorReporter({ dsn: 'https://key@sentry.invalid/1' });
  expect(Sentry.init).toHaveBeenLastCalledWith({
    dsn: 'https://key@sentry.invalid/1',
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });
});

test('tags a report with the error code', () => {
  const error = new AppError('storage-failed', 'Write failed');
  createErrorReporter({}).report(error);
  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { code: 'storage-failed' } });
});

test('a crash report contains no user text (N3)', () => {
  expect(JSON.stringify(scrubEvent(EVENT))).not.toContain(SECRET);
});

test('a crash report keeps the error type and stack', () => {
  expect(scrubEvent(EVENT).exception.values).toMatchObject([
    { type: 'SyntaxError', stacktrace: STACKTRACE },
  ]);
});
