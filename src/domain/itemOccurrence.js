import {
  getDueOccurrence,
  getNextOccurrence,
  getOccurrenceEnd,
  isBefore,
  isRepeating,
} from './recurrence';
import { getItemTimeZone } from './reminderTimes';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  formatAsUtc,
  getUtcOffsetMs,
  isValidTimeZone,
  parseAsUtc,
} from './time';

// Lists place a wall clock on the timeline with the UTC offset that its zone has now. That is exact
// near the present and at most one DST shift off elsewhere, and it converts per zone, not per item.

/** How long a timed event with no end counts as in progress. */
const DEFAULT_DURATION_MS = HOUR_MS;

function getEndTimeZone(event, deviceZone) {
  return isValidTimeZone(event.endTimeZone) ? event.endTimeZone : deviceZone;
}

/** Returns the approximate epoch milliseconds at which `occurrence` of `item` starts. */
export function estimateStartMs(item, occurrence, { nowMs, timeZone }) {
  return parseAsUtc(occurrence) - getUtcOffsetMs(nowMs, getItemTimeZone(item, timeZone));
}

/** Returns the approximate epoch milliseconds at which `occurrence` of `event` is over. */
export function estimateEndMs(event, occurrence, now) {
  const end = getOccurrenceEnd(event, occurrence);
  if (event.allDay) {
    return estimateStartMs(event, end ?? occurrence, now) + DAY_MS;
  }
  return end === null
    ? estimateStartMs(event, occurrence, now) + DEFAULT_DURATION_MS
    : parseAsUtc(end) - getUtcOffsetMs(now.nowMs, getEndTimeZone(event, now.timeZone));
}

function getEventOccurrence(event, now) {
  if (!isRepeating(event)) {
    return event.start;
  }
  const elapsedSinceFirstEndMs = now.nowMs - estimateEndMs(event, event.start, now);
  const latestEndedStartMs = parseAsUtc(event.start) + elapsedSinceFirstEndMs;
  const stepMs = event.allDay ? DAY_MS : MINUTE_MS;
  return getNextOccurrence(event, formatAsUtc(latestEndedStartMs + stepMs));
}

/**
 * Returns the occurrence that represents `item` at `now` (`{ nowMs, timeZone }`): a task's due
 * one, or the first of an event that is not over. It is null only for an undated task.
 */
export function getCurrentOccurrence(item, now) {
  return item.kind === 'event'
    ? getEventOccurrence(item, now)
    : (getDueOccurrence(item) ?? item.start);
}

/** Returns whether `occurrence`, which is null for an undated task, is before `nowWallClock`. */
export function isOverdue(occurrence, nowWallClock) {
  return occurrence !== null && isBefore(occurrence, nowWallClock);
}
