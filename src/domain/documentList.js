import { getExpiryStatus } from './expiry';
import { compareStrings } from './text';
import { addDays } from './time';

// A document that expired longer ago is listed with those that need no attention.
const RECENTLY_EXPIRED_DAYS = 90;

/**
 * Returns `documents` in list order: recently expired and expiring ones by expiry date, then the
 * others, newest first. Editing or pinning a document does not move it.
 */
export function sortDocuments(documents, currentDate) {
  const earliestRecentDate = addDays(currentDate, -RECENTLY_EXPIRED_DAYS);
  const urgentDocuments = [];
  const otherDocuments = [];
  for (const document of documents) {
    const isUrgent =
      document.expiryDate >= earliestRecentDate &&
      getExpiryStatus(document.expiryDate, currentDate) !== 'valid';
    (isUrgent ? urgentDocuments : otherDocuments).push(document);
  }
  urgentDocuments.sort(
    (a, b) => compareStrings(a.expiryDate, b.expiryDate) || compareStrings(a.id, b.id),
  );
  otherDocuments.sort(
    (a, b) => compareStrings(b.createdAt, a.createdAt) || compareStrings(a.id, b.id),
  );
  return urgentDocuments.concat(otherDocuments);
}

/** Returns whether `document` belongs to another account. */
export function isSharedDocument(document) {
  return document.documentId !== undefined;
}

/** Returns when `document` was pinned, or null. A shared document is pinned per device. */
export function getPinnedAt(document) {
  return (isSharedDocument(document) ? document.local.pinnedAt : document.pinnedAt) ?? null;
}

/** Returns the pinned ones of `documents`, own or shared, in the order they were pinned. */
export function listPinnedDocuments(documents) {
  return documents
    .filter(getPinnedAt)
    .sort((a, b) => compareStrings(getPinnedAt(a), getPinnedAt(b)) || compareStrings(a.id, b.id));
}
