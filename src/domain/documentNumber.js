import escapeRegExp from 'lodash/escapeRegExp';
import { SEPARATOR_PATTERN, removeSeparators } from './searchText';

/** Shorter numbers would match ordinary words and dates. */
const MIN_MASKED_LENGTH = 4;

/** Returns `title` for display outside the app, with any spelling of `docNumber` in it masked. */
export function maskDocumentNumber(title, docNumber) {
  const characters = [...removeSeparators(docNumber ?? '')];
  if (characters.length < MIN_MASKED_LENGTH) {
    return title;
  }
  const pattern = characters.map(escapeRegExp).join(`${SEPARATOR_PATTERN.source}*`);
  return title.replace(new RegExp(pattern, 'gi'), '••••');
}
