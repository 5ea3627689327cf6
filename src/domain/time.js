import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';
import memoize from 'lodash/memoize';

dayjs.extend(utc);
dayjs.extend(timezone);

// A date is 'YYYY-MM-DD' and a wall clock is 'YYYY-MM-DDTHH:mm'. Calendar arithmetic reads both as
// UTC, so it needs neither Intl nor the host's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Zones change their offset at most once a day, and only on a quarter hour of UTC.
const TRANSITION_STEP_MS = 15 * MINUTE_MS;

/** Returns the date of a date or wall clock. */
export function getDatePart(wallClock) {
  return wallClock.slice(0, 10);
}

/** Returns the 'HH:mm' of a wall clock, or '' for a date. */
export function getTimePart(wallClock) {
  return wallClock.slice(11, 16);
}

/** Returns the epoch milliseconds at which UTC shows `wallClock`. A date means its midnight. */
export function parseAsUtc(wallClock) {
  return Date.parse(`${getDatePart(wallClock)}T${getTimePart(wallClock) || '00:00'}:00Z`);
}

/** Returns the UTC wall clock at `epochMs`. */
export function formatAsUtc(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 16);
}

/** Adds `count` calendar days to a date or wall clock and keeps its format. */
export function addDays(date, count) {
  return formatAsUtc(parseAsUtc(date) + count * DAY_MS).slice(0, date.length);
}

/** Adds `count` months to a date or wall clock, clamping the day in shorter months. */
export function addMonths(date, count) {
  const [year, month, day] = getDatePart(date).split('-').map(Number);
  const result = new Date(parseAsUtc(date));
  // Day 0 of the following month is the last day of the target month.
  result.setUTCFullYear(year, month + count, 0);
  result.setUTCDate(Math.min(day, result.getUTCDate()));
  return formatAsUtc(result.getTime()).slice(0, date.length);
}

/** Returns the calendar days from `from` to `to`, ignoring times of day. */
export function countDaysBetween(from, to) {
  return (parseAsUtc(getDatePart(to)) - parseAsUtc(getDatePart(from))) / DAY_MS;
}

function readUtcOffsetMs(epochMs, zone) {
  return Math.round(dayjs.utc(epochMs).tz(zone).utcOffset() * MINUTE_MS);
}

// Every dayjs zone conversion calls Intl, which Hermes implements over a slow native bridge.
const getCachedOffsetMs = memoize(readUtcOffsetMs, (epochMs, zone) => `${epochMs}${zone}`);

/** Returns how far the wall clock of `zone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMs(epochMs, zone) {
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const offsetMs = getCachedOffsetMs(dayStartMs, zone);
  if (offsetMs === getCachedOffsetMs(dayStartMs + DAY_MS, zone)) {
    return offsetMs;
  }
  return getCachedOffsetMs(Math.floor(epochMs / TRANSITION_STEP_MS) * TRANSITION_STEP_MS, zone);
}

/** Returns the wall clock of `zone` at `epochMs`. */
export function toWallClock(epochMs, zone) {
  return formatAsUtc(epochMs + getUtcOffsetMs(epochMs, zone));
}

/** Returns the date in `zone` at `nowMs`. */
export function getLocalDate(nowMs, zone) {
  return getDatePart(toWallClock(nowMs, zone));
}

/**
 * Returns the instant at which `zone` shows `wallClock`. A date means its midnight. A time that
 * DST skips moves forward by the gap, and a repeated time resolves to its first instant.
 */
export function toEpochMs(wallClock, zone) {
  const utcMs = parseAsUtc(wallClock);
  const offsetsMs = [getUtcOffsetMs(utcMs - DAY_MS, zone), getUtcOffsetMs(utcMs + DAY_MS, zone)];
  // Around a transition, both offsets match a repeated time and neither matches a skipped one.
  const matchingOffsetMs = offsetsMs.find(
    (offsetMs) => getUtcOffsetMs(utcMs - offsetMs, zone) === offsetMs,
  );
  return utcMs - (matchingOffsetMs ?? offsetsMs[0]);
}

/** Returns whether this device's time zone database contains `zone`. */
export const isValidTimeZone = memoize((zone) => {
  if (typeof zone !== 'string' || zone === '') {
    return false;
  }
  try {
    return Number.isFinite(readUtcOffsetMs(0, zone));
  } catch {
    // Intl reports an unknown zone only by throwing.
    return false;
  }
});
