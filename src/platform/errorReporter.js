import * as Sentry from '@sentry/react-native';

const REDACTED = '[redacted]';

/** Keeps error types, codes and stacks. Messages can quote user data, as a JSON parse error does. */
export function scrubEvent({ user, request, extra, breadcrumbs, message, logentry, ...event }) {
  const { name: deviceName, ...device } = event.contexts?.device ?? {};
  return {
    ...event,
    contexts: { app: event.contexts?.app, os: event.contexts?.os, device },
    exception: event.exception && {
      values: event.exception.values?.map((exception) => ({ ...exception, value: REDACTED })),
    },
  };
}

/** Initialises Sentry, which drops events silently when it is unreachable. */
export function createErrorReporter({ dsn }) {
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold console output, URLs and touch labels, and JavaScript cannot filter native ones.
    maxBreadcrumbs: 0,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
  });
  return {
    report(error) {
      Sentry.captureException(error, { tags: { code: error?.code } });
    },
  };
}
