import { AppError } from '../../domain/errors';

/** Reports a failure of background work unless it is an expected one that a later run repeats. */
export function reportUnexpectedError(errorReporter, error) {
  if (!(error instanceof AppError) || error.code === 'storage-failed') {
    errorReporter.report(error);
  }
}
