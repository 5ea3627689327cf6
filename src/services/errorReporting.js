import { AppError, isTransientError } from '../domain/errors';

/** Reports `error` unless it is an `AppError`, which the caller shows to the user. */
export function reportUnexpectedError(errorReporter, error) {
  if (!(error instanceof AppError)) {
    errorReporter.report(error);
  }
}

/** Like `reportUnexpectedError`, and also reports `storage-failed`, which no retry resolves. */
export function reportStorageError(errorReporter, error) {
  if (!(error instanceof AppError) || error.code === 'storage-failed') {
    errorReporter.report(error);
  }
}

/** Reports the failure of a server call unless repeating the call later can succeed. */
export function reportPermanentError(errorReporter, error) {
  if (!isTransientError(error)) {
    errorReporter.report(error);
  }
}
