import memoize from 'lodash/memoize';
import { addDays, getDatePart, getLocalDate, toWallClock } from '../domain/time';
import { i18n } from '.';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const FILE_SIZE_UNITS = ['kilobytes', 'megabytes', 'gigabytes'];

// Constructing an Intl formatter is slow in Hermes. The values are wall clocks, so the zone is UTC.
const getDateTimeFormatter = memoize(
  (languageTag, options) => new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' }),
  (languageTag, options) => `${languageTag} ${JSON.stringify(options)}`,
);
const getNumberFormatter = memoize(
  (languageTag) => new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 }),
);

function parseDate(value) {
  return new Date(`${getDatePart(value)}T00:00:00Z`);
}

function formatDuration(totalMinutes) {
  const parts = [
    ['days', Math.floor(totalMinutes / MINUTES_PER_DAY)],
    ['hours', Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR)],
    ['minutes', totalMinutes % MINUTES_PER_HOUR],
  ].filter(([, count]) => count > 0);
  return (parts.length > 0 ? parts : [['minutes', 0]])
    .map(([unit, count]) => i18n.t(`common.units.${unit}`, { count }))
    .join(' ');
}

/**
 * Returns formatters for the device's conventions. A `value` is `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`;
 * an `instant` is epoch milliseconds or an ISO timestamp, shown in `timeZone`.
 */
export function createFormat({ languageTag, uses24HourClock, timeZone, currentDate }) {
  const getRelativeDayKeys = memoize(() => ({
    [addDays(currentDate, -1)]: 'common.yesterday',
    [currentDate]: 'common.today',
    [addDays(currentDate, 1)]: 'common.tomorrow',
  }));
  const getWallClock = memoize((instant) => toWallClock(new Date(instant).getTime(), timeZone));

  function formatDate(value, { hasWeekday = false, hasYear = true } = {}) {
    return getDateTimeFormatter(languageTag, {
      day: 'numeric',
      month: 'short',
      ...(hasWeekday && { weekday: 'short' }),
      ...(hasYear && { year: 'numeric' }),
    }).format(parseDate(value));
  }

  function formatMonth(value) {
    return getDateTimeFormatter(languageTag, { month: 'short' }).format(parseDate(value));
  }

  function formatCompactDate(value, options) {
    return formatDate(value, {
      ...options,
      hasYear: value.slice(0, 4) !== currentDate.slice(0, 4),
    });
  }

  function formatRelativeDate(value, options) {
    const key = getRelativeDayKeys()[getDatePart(value)];
    return key ? i18n.t(key) : formatCompactDate(value, options);
  }

  function formatTime(value) {
    const time = value.slice(-5);
    if (uses24HourClock) {
      return time;
    }
    return getDateTimeFormatter(languageTag, {
      hour: 'numeric',
      minute: '2-digit',
      hourCycle: 'h12',
    }).format(new Date(`1970-01-01T${time}:00Z`));
  }

  function formatDateTime(value, options) {
    const dateText = formatRelativeDate(value, options);
    return value.includes('T') ? `${dateText}, ${formatTime(value)}` : dateText;
  }

  function formatFileSize(byteCount) {
    let size = Math.ceil(byteCount / 1024);
    let unitIndex = 0;
    while (size >= 1024 && unitIndex < FILE_SIZE_UNITS.length - 1) {
      size /= 1024;
      unitIndex += 1;
    }
    return i18n.t(`common.units.${FILE_SIZE_UNITS[unitIndex]}`, {
      size: getNumberFormatter(languageTag).format(size),
    });
  }

  return {
    formatDate,
    formatMonth,
    formatCompactDate,
    formatRelativeDate,
    formatTime,
    formatDateTime,
    formatInstant: (instant) => formatDateTime(getWallClock(instant)),
    formatInstantDate: (instant) => formatRelativeDate(getWallClock(instant)),
    formatDuration,
    formatFileSize,
  };
}

/** Returns the arguments of `createFormat` as the device reports them now. */
export function readFormatSettings({ clock, locale }) {
  const timeZone = clock.getTimeZone();
  return {
    languageTag: locale.getLanguageTag(),
    uses24HourClock: locale.uses24HourClock(),
    timeZone,
    currentDate: getLocalDate(clock.getNowMs(), timeZone),
  };
}
