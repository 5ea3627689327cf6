import { getOccurrenceEnd } from './recurrence';
import { addMonths, getDatePart } from './time';

const PASSPORT_VALIDITY_MONTHS = 6;

/**
 * Returns 'expired' when `document` will have expired by the last date of `occurrence`,
 * 'shortValidity' for a passport with under six months left then, and null otherwise.
 */
export function getLinkedDocumentWarning(document, item, occurrence) {
  if (!document?.expiryDate || !occurrence) {
    return null;
  }
  const date = getDatePart(getOccurrenceEnd(item, occurrence) ?? occurrence);
  if (document.expiryDate < date) {
    return 'expired';
  }
  const isShortValidity =
    document.type === 'passport' && document.expiryDate < addMonths(date, PASSPORT_VALIDITY_MONTHS);
  return isShortValidity ? 'shortValidity' : null;
}
