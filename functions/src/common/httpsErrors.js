import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { AppError } from '../../../src/domain/errors';

const STATUS_BY_ERROR_CODE = {
  unauthenticated: 'unauthenticated',
  'account-deleted': 'permission-denied',
  'permission-denied': 'permission-denied',
  'invalid-input': 'invalid-argument',
  'not-found': 'not-found',
  'recipient-not-found': 'not-found',
  'limit-exceeded': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
};

/** Converts `error` for a client, which reads `details.code`. Unexpected errors are only logged. */
export function toHttpsError(error) {
  if (!(error instanceof AppError)) {
    logger.error(error);
    return new HttpsError('unavailable', 'The request failed on the server', {
      code: 'unavailable',
    });
  }
  const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
  return new HttpsError(status, error.message, { ...error.details, code: error.code });
}
