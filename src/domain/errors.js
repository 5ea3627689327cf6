/**
 * An expected failure. `code` selects the user-visible text (`errors.<code>` in the locale),
 * `details` holds its interpolation values, and `message` is for developers.
 */
export class AppError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

const TRANSIENT_ERROR_CODES = new Set(['offline', 'timeout', 'unavailable', 'unauthenticated']);

/** Returns whether repeating the same call later can succeed. */
export function isTransientError(error) {
  return TRANSIENT_ERROR_CODES.has(error.code);
}
