import {
  MINUTE_MS,
  addDays,
  getDatePart,
  getTimePart,
  isValidTimeZone,
  toEpochMs,
  toWallClock,
} from './time';

/** The time of day of document reminders, and the one that all-day offsets count from. */
const DEFAULT_REMINDER_TIME = '09:00';

export const DEFAULT_QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };

/** Returns the zone of `item.start`: its own if this device knows it, else `deviceZone`. */
export function getItemTimeZone(item, deviceZone) {
  return !item.allDay && isValidTimeZone(item.startTimeZone) ? item.startTimeZone : deviceZone;
}

/** Returns the wall clock that the reminder offsets of `occurrence` count from. */
export function getAnchorWallClock(item, occurrence) {
  return item.allDay || getTimePart(occurrence) === ''
    ? `${getDatePart(occurrence)}T${DEFAULT_REMINDER_TIME}`
    : occurrence;
}

/** Returns the epoch milliseconds of a reminder of `occurrence` on a device in `zone`. */
export function getItemReminderMs(item, occurrence, offsetMin, zone) {
  const anchorMs = toEpochMs(getAnchorWallClock(item, occurrence), getItemTimeZone(item, zone));
  return anchorMs - offsetMin * MINUTE_MS;
}

/** Returns the wall clock of the expiry reminder of `document`, or null when it has none. */
export function getDocumentReminderWallClock({ expiryDate, expiryReminderDays }) {
  return expiryDate && expiryReminderDays
    ? `${addDays(expiryDate, -expiryReminderDays)}T${DEFAULT_REMINDER_TIME}`
    : null;
}

/** Returns the epoch milliseconds of the expiry reminder of `document`, past or not, or null. */
export function getDocumentReminderMs(document, zone) {
  const wallClock = getDocumentReminderWallClock(document);
  return wallClock === null ? null : toEpochMs(wallClock, zone);
}

function isInQuietHours(time, { quietStart, quietEnd }) {
  if (!quietStart || !quietEnd) {
    return false;
  }
  return quietStart <= quietEnd
    ? time >= quietStart && time < quietEnd
    : time >= quietStart || time < quietEnd;
}

/** Returns whether a reminder sounds. Quiet hours include their start and exclude their end. */
export function hasReminderSound({ style, fireAt }, quietHours, zone) {
  return style === 'urgent' || !isInQuietHours(getTimePart(toWallClock(fireAt, zone)), quietHours);
}
