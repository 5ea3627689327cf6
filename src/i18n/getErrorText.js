import { LIMITS } from '../domain/limits';
import { i18n } from '.';

/** Returns the user-visible text for a thrown error or a stored `{ code, details }`. */
export function getErrorText(error) {
  const details = error.details ?? {};
  const keys = [details.messageKey, `errors.${error.code}`, 'errors.unknown'].filter(Boolean);
  return i18n.t(keys, {
    context: details.reason ?? details.limit,
    replace: { maximum: LIMITS[details.limit], ...details },
  });
}
