import sortBy from 'lodash/sortBy';
import { estimateEndMs, getCurrentOccurrence } from './itemOccurrence';

/**
 * Returns `{ item, occurrence }` for the open tasks and unfinished events among `items` that link
 * to `documentId`, soonest first. An undated task has a null occurrence and comes last.
 */
export function listLinkedOccurrences(items, documentId, now) {
  const entries = items
    .filter((item) => item.linkedDocumentId === documentId && item.state !== 'done')
    .map((item) => ({ item, occurrence: getCurrentOccurrence(item, now) }))
    .filter(
      ({ item, occurrence }) =>
        item.kind === 'task' || estimateEndMs(item, occurrence, now) > now.nowMs,
    );
  return sortBy(entries, 'occurrence');
}
