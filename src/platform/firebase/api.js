import { httpsCallableFromURL } from 'firebase/functions';
import { AppError } from '../../domain/errors';
import { CALL_TIMEOUT_MS } from '../../domain/limits';

const TRANSPORT_ERROR_CODES = {
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
};

/** Creates the client of the callable functions below `baseUrl`. It rejects only with AppError. */
export function createApi({ functions, baseUrl, network }) {
  function toAppError(name, error) {
    const message = `Call to ${name} failed: ${error.message}`;
    if (error.details?.code) {
      const { code, ...details } = error.details;
      return new AppError(code, message, { details, cause: error });
    }
    // The SDK reports a network failure and a server crash alike, as `functions/internal`.
    const fallbackCode = network.isOnline() ? 'unavailable' : 'offline';
    const code = TRANSPORT_ERROR_CODES[error.code] ?? fallbackCode;
    return new AppError(code, message, { cause: error });
  }

  async function invokeCallable(name, input) {
    const callable = httpsCallableFromURL(functions, `${baseUrl}/${name}`, {
      timeout: CALL_TIMEOUT_MS,
    });
    try {
      return (await callable(input)).data;
    } catch (error) {
      throw toAppError(name, error);
    }
  }

  // The SDK's own timeout starts only after the ID token is refreshed, which can take a minute.
  function call(name, input = {}) {
    return new Promise((resolve, reject) => {
      const timerId = setTimeout(
        () => reject(new AppError('timeout', `Call to ${name} exceeded ${CALL_TIMEOUT_MS} ms`)),
        CALL_TIMEOUT_MS,
      );
      invokeCallable(name, input)
        .then(resolve, reject)
        .finally(() => clearTimeout(timerId));
    });
  }

  return { baseUrl, call };
}
