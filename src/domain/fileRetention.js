import sortBy from 'lodash/sortBy';
import { getPinnedAt } from './documentList';
import { getNextOccurrence, getOccurrenceEnd } from './recurrence';
import { addDays, getDatePart } from './time';

const LINK_WINDOW_DAYS = 14;

function isWithinLinkWindow(item, currentDate, lastDate) {
  if (item.state === 'done' || !item.start) {
    return false;
  }
  // The day before counts too, because the item's zone can be behind the device's.
  const firstDate = addDays(currentDate, -1);
  const occurrence = getNextOccurrence(item, firstDate) ?? item.start;
  const end = getOccurrenceEnd(item, occurrence) ?? occurrence;
  return getDatePart(occurrence) <= lastDate && getDatePart(end) >= firstDate;
}

/**
 * Returns the own and shared `documents` whose files must be on the device: pinned, waiting for
 * upload, or linked to one of `items` that is in progress or starts within 14 days.
 */
export function listRequiredDocuments({ documents, items, currentDate }) {
  const lastDate = addDays(currentDate, LINK_WINDOW_DAYS);
  const linkedIds = new Set(
    items
      .filter((item) => item.linkedDocumentId && isWithinLinkWindow(item, currentDate, lastDate))
      .map((item) => item.linkedDocumentId),
  );
  return documents.filter(
    (document) => getPinnedAt(document) || document.local?.upload || linkedIds.has(document.id),
  );
}

/** Returns the least recently used `entries` ({ sizeBytes, usedAtMs }) that exceed `budgetBytes`. */
export function selectEvictions(entries, budgetBytes) {
  let totalBytes = 0;
  return sortBy(entries, (entry) => -entry.usedAtMs).filter((entry) => {
    totalBytes += entry.sizeBytes;
    return totalBytes > budgetBytes;
  });
}
