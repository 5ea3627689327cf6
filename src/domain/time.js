import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

// A date is 'YYYY-MM-DD' and a wall clock is 'YYYY-MM-DDTHH:mm'. Calendar arithmetic reads both as
// UTC, so it needs neither Intl nor the host's time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Zones change their offset at most once a day, and only on a quarter hour of UTC.
const TRANSITION_STEP_MS = 15 * MINUTE_MS;

const WALL_CLOCK_FORMAT = {
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
  second: '2-digit',
  hourCycle: 'h23',
};

// lodash's memoize stores numeric keys as object properties, which is several times slower.
function memoize(computeValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) {
      values.set(key, computeValue(key));
    }
    return values.get(key);
  };
}

/** Returns the date of a date or wall clock. */
export function getDatePart(wallClock) {
  return wallClock.slice(0, 10);
}

/** Returns the 'HH:mm' of a wall clock, or '' for a date. */
export function getTimePart(wallClock) {
  return wallClock.slice(11, 16);
}

// Records share few distinct dates, and parsing and formatting dominate the cost of planning.
const parseDate = memoize((date) => Date.parse(`${date}T00:00:00Z`));
const formatDate = memoize((dayIndex) => getDatePart(toTimestamp(dayIndex * DAY_MS)));

/** Returns the epoch milliseconds at which UTC shows `wallClock`. A date means its midnight. */
export function parseAsUtc(wallClock) {
  const timeMs = wallClock.slice(11, 13) * HOUR_MS + wallClock.slice(14, 16) * MINUTE_MS;
  return parseDate(getDatePart(wallClock)) + timeMs;
}

/** Returns the stored form of an instant. These strings sort in time order. */
export function toTimestamp(epochMs) {
  return new Date(epochMs).toISOString();
}

/** Returns the UTC wall clock at `epochMs`. */
export function formatAsUtc(epochMs) {
  return toTimestamp(epochMs).slice(0, 16);
}

/** Adds `count` calendar days to a date or wall clock and keeps its format. */
export function addDays(date, count) {
  return formatDate(parseDate(getDatePart(date)) / DAY_MS + count) + date.slice(10);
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
  return (parseDate(getDatePart(to)) - parseDate(getDatePart(from))) / DAY_MS;
}

const getZoneFormatter = memoize(
  (timeZone) => new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FORMAT, timeZone }),
);

// dayjs's timezone plugin is wrong on iOS: it reads `formatToParts` with a zone name, in which
// Hermes labels the digits of "GMT+9" as the minute.
function readUtcOffsetMs(epochMs, zone) {
  const [month, day, year, hour, minute, second] = getZoneFormatter(zone)
    .format(epochMs)
    .match(/\d+/g);
  // Android can format the first hour of a day as 24.
  const time = `${hour === '24' ? '00' : hour.padStart(2, '0')}:${minute}:${second}`;
  return dayjs.utc(`${year.padStart(4, '0')}-${month}-${day}T${time}Z`).valueOf() - epochMs;
}

// Hermes implements Intl over a slow native bridge.
const getOffsetReader = memoize((zone) => memoize((epochMs) => readUtcOffsetMs(epochMs, zone)));

/** Returns how far the wall clock of `zone` is ahead of UTC at `epochMs`. */
export function getUtcOffsetMs(epochMs, zone) {
  const readOffsetMs = getOffsetReader(zone);
  const dayStartMs = Math.floor(epochMs / DAY_MS) * DAY_MS;
  const offsetMs = readOffsetMs(dayStartMs);
  if (offsetMs === readOffsetMs(dayStartMs + DAY_MS)) {
    return offsetMs;
  }
  return readOffsetMs(Math.floor(epochMs / TRANSITION_STEP_MS) * TRANSITION_STEP_MS);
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
