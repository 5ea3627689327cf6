import { i18n } from '../../i18n';
import { getErrorText } from '../../i18n/getErrorText';

/** Returns the explanation for the `reason` of `useFileState`. */
export function getMissingFileText(reason) {
  const key = `files.missing.${reason}`;
  return i18n.exists(key) ? i18n.t(key) : getErrorText({ code: reason });
}
