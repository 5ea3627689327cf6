import max from 'lodash/max';
import { addDays, addMonths, countDaysBetween, getDatePart, toWallClock } from './time';

// An occurrence has the format of `item.start` and is in the item's own zone. A series has at most
// one occurrence per date, so completion is compared by date and survives a change of time.

const PERIOD_DAYS = { daily: 1, weekly: 7 };

/** Returns whether `item` is a series. */
export function isRepeating(item) {
  return Boolean(item.start && item.repeat) && item.repeat !== 'none';
}

function getOccurrenceAt({ start, repeat }, index) {
  return repeat === 'monthly'
    ? addMonths(start, index)
    : addDays(start, index * PERIOD_DAYS[repeat]);
}

function getMonthNumber(date) {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}

/** Returns whether `occurrence` is before `wallClock`. An all-day one lasts its whole date. */
export function isBefore(occurrence, wallClock) {
  return occurrence < wallClock.slice(0, occurrence.length);
}

/** Returns the index of the first occurrence of a series that is not before `wallClock`. */
function findOccurrenceIndex(item, wallClock) {
  if (!isBefore(item.start, wallClock)) {
    return 0;
  }
  const index =
    item.repeat === 'monthly'
      ? getMonthNumber(wallClock) - getMonthNumber(item.start)
      : Math.floor(countDaysBetween(item.start, wallClock) / PERIOD_DAYS[item.repeat]);
  return isBefore(getOccurrenceAt(item, index), wallClock) ? index + 1 : index;
}

function getPreviousOccurrence(item, wallClock) {
  const index = findOccurrenceIndex(item, wallClock);
  return index === 0 ? null : getOccurrenceAt(item, index - 1);
}

/**
 * Returns the first occurrence at or after `notBeforeWallClock` (a date or wall clock), completed
 * or not, or null. An all-day occurrence on that date counts.
 */
export function getNextOccurrence(item, notBeforeWallClock) {
  if (isRepeating(item)) {
    return getOccurrenceAt(item, findOccurrenceIndex(item, notBeforeWallClock));
  }
  return item.start && !isBefore(item.start, notBeforeWallClock) ? item.start : null;
}

/** Returns the occurrence that follows `occurrence`, or null. */
export function getFollowingOccurrence(item, occurrence) {
  return isRepeating(item) ? getNextOccurrence(item, addDays(getDatePart(occurrence), 1)) : null;
}

/** Returns whether `occurrence` of `item` has been checked off. */
export function isOccurrenceCompleted(item, occurrence) {
  if (item.state === 'done') {
    return true;
  }
  return (
    isRepeating(item) &&
    item.kind !== 'event' &&
    Boolean(item.lastCompletedOccurrence) &&
    getDatePart(occurrence) <= getDatePart(item.lastCompletedOccurrence)
  );
}

/** Returns the first occurrence that is not completed, or null for a done or undated task. */
export function getDueOccurrence(task) {
  if (!task.start || task.state === 'done') {
    return null;
  }
  return isOccurrenceCompleted(task, task.start)
    ? getFollowingOccurrence(task, task.lastCompletedOccurrence)
    : task.start;
}

/** Returns the end of `occurrence`, in the format and zone of `item.end`, or null. */
export function getOccurrenceEnd(item, occurrence) {
  return item.end ? addDays(item.end, countDaysBetween(item.start, occurrence)) : null;
}

/**
 * Returns the changes that check off `occurrence` (default: the due one) and every occurrence
 * that is due by `nowMs`. They are empty when `occurrence` is already completed.
 */
export function getCompletionChanges(item, { occurrence, nowMs, timeZone }) {
  if (item.state === 'done') {
    return {};
  }
  if (!isRepeating(item)) {
    return { state: 'done' };
  }
  const checkedOccurrence = occurrence ?? getDueOccurrence(item);
  if (isOccurrenceCompleted(item, checkedOccurrence)) {
    return {};
  }
  const nowWallClock = toWallClock(nowMs, timeZone);
  const nextOccurrence = getNextOccurrence(item, nowWallClock);
  const latestDueOccurrence =
    nextOccurrence <= nowWallClock ? nextOccurrence : getPreviousOccurrence(item, nowWallClock);
  return {
    lastCompletedOccurrence: max([latestDueOccurrence, checkedOccurrence]),
  };
}

/** Returns the changes that reopen a done task, or the last completed occurrence of a series. */
export function getReopenChanges(item) {
  if (item.state === 'done' || !isRepeating(item) || !item.lastCompletedOccurrence) {
    return { state: 'open' };
  }
  return {
    lastCompletedOccurrence: getPreviousOccurrence(item, getDatePart(item.lastCompletedOccurrence)),
  };
}
