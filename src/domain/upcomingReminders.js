import memoize from 'lodash/memoize';
import sortedIndex from 'lodash/sortedIndex';
import sortedIndexBy from 'lodash/sortedIndexBy';
import {
  getDueOccurrence,
  getFollowingOccurrence,
  getNextOccurrence,
  isOccurrenceCompleted,
} from './recurrence';
import { createDocumentReminder, createItemReminder } from './reminders';
import { getAnchorWallClock, getDocumentReminderWallClock } from './reminderTimes';
import { HOUR_MS, MINUTE_MS, formatAsUtc, parseAsUtc } from './time';

// A wall clock read as UTC is within this distance of its instant in any zone. That bound orders
// and discards candidates, so only those that can enter the result need a zone conversion.
const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

/** Returns a string that orders reminders by `fireAt`, and simultaneous ones by `id`. */
export function getReminderSortKey({ fireAt, id }) {
  return `${String(fireAt).padStart(15, '0')}${id}`;
}

/** Returns a collector of the `maxCount` soonest reminders that are still to be delivered. */
function createCollector({ maxCount, nowMs, deliveredIds }) {
  const reminders = [];
  const sortKeys = [];
  const getCutoffMs = () => reminders[maxCount - 1]?.fireAt ?? Infinity;

  function add(reminder) {
    const { id, fireAt } = reminder;
    if (fireAt > nowMs && fireAt <= getCutoffMs() && !deliveredIds.has(id)) {
      const sortKey = getReminderSortKey(reminder);
      const index = sortedIndex(sortKeys, sortKey);
      sortKeys.splice(index, 0, sortKey);
      reminders.splice(index, 0, reminder);
      sortKeys.splice(maxCount);
      reminders.splice(maxCount);
    }
  }

  return { reminders, add, getCutoffMs };
}

function compareLowerBounds(first, second) {
  return first.lowerBoundMs - second.lowerBoundMs;
}

function createItemCandidate(item, occurrence, offsetMin) {
  const utcMs = parseAsUtc(getAnchorWallClock(item, occurrence)) - offsetMin * MINUTE_MS;
  return { item, occurrence, offsetMin, lowerBoundMs: utcMs - MAX_UTC_OFFSET_MS };
}

/** Returns, for each offset of each item, the first open occurrence that may still remind. */
function listItemCandidates(items, nowMs) {
  const getEarliestWallClock = memoize((offsetMin) =>
    formatAsUtc(nowMs + offsetMin * MINUTE_MS - MAX_UTC_OFFSET_MS),
  );
  const candidates = [];
  for (const item of items) {
    if (item.deletedAt || item.state === 'done' || !item.start) {
      continue;
    }
    item.reminderOffsetsMin?.forEach((offsetMin, index, offsetsMin) => {
      let occurrence = getNextOccurrence(item, getEarliestWallClock(offsetMin));
      if (occurrence !== null && isOccurrenceCompleted(item, occurrence)) {
        occurrence = getDueOccurrence(item);
      }
      if (occurrence !== null && offsetsMin.indexOf(offsetMin) === index) {
        candidates.push(createItemCandidate(item, occurrence, offsetMin));
      }
    });
  }
  return candidates;
}

/** Returns the `maxCount` soonest item reminders after `nowMs` that are not in `deliveredIds`. */
export function listUpcomingItemReminders(items, options) {
  const collector = createCollector(options);
  // A queue with the soonest candidate last. Series advance in turn, so none runs far ahead.
  const queue = listItemCandidates(items, options.nowMs).sort(compareLowerBounds).reverse();
  while (queue.length > 0 && queue[queue.length - 1].lowerBoundMs <= collector.getCutoffMs()) {
    const { item, occurrence, offsetMin } = queue.pop();
    const reminder = createItemReminder(item, occurrence, offsetMin, options.timeZone);
    collector.add(reminder);
    const nextOccurrence =
      reminder.fireAt < collector.getCutoffMs() ? getFollowingOccurrence(item, occurrence) : null;
    if (nextOccurrence !== null) {
      const candidate = createItemCandidate(item, nextOccurrence, offsetMin);
      const index = sortedIndexBy(queue, candidate, ({ lowerBoundMs }) => -lowerBoundMs);
      queue.splice(index, 0, candidate);
    }
  }
  return collector.reminders;
}

/**
 * Returns the `maxCount` soonest expiry reminders after `nowMs` that are not in `deliveredIds`.
 * Beyond the first `reservedCount`, those after `horizonMs` may be omitted.
 */
export function listUpcomingDocumentReminders(documents, options) {
  const candidates = [];
  for (const document of documents) {
    const wallClock = document.deletedAt ? null : getDocumentReminderWallClock(document);
    const utcMs = wallClock === null ? -Infinity : parseAsUtc(wallClock);
    if (utcMs + MAX_UTC_OFFSET_MS > options.nowMs) {
      candidates.push({ document, lowerBoundMs: utcMs - MAX_UTC_OFFSET_MS });
    }
  }
  const collector = createCollector(options);
  for (const { document, lowerBoundMs } of candidates.sort(compareLowerBounds)) {
    const lastReservedMs = collector.reminders[options.reservedCount - 1]?.fireAt ?? Infinity;
    const horizonMs = Math.max(options.horizonMs, lastReservedMs);
    if (lowerBoundMs <= Math.min(collector.getCutoffMs(), horizonMs)) {
      collector.add(createDocumentReminder(document, options.timeZone));
    }
  }
  return collector.reminders;
}
