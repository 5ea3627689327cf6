import * as z from 'zod';
import { LIMITS } from './limits';
import { getFollowingOccurrence, getNextOccurrence } from './recurrence';
import { getItemReminderMs } from './reminderTimes';
import { DAY_MS, MINUTE_MS, formatAsUtc } from './time';

export const OFFSET_UNIT_MINUTES = { minute: 1, hour: 60, day: 24 * 60, week: 7 * 24 * 60 };

const { hour, day, week } = OFFSET_UNIT_MINUTES;
const TIMED_PRESETS = [0, 5, 15, 30, hour, 3 * hour, day, 2 * day, week];
const ALL_DAY_PRESETS = [0, day, 2 * day, 3 * day, week, 2 * week];

/** Returns the reminder offsets, in minutes, that the form offers. */
export function getOffsetPresets(isAllDay) {
  return isAllDay ? ALL_DAY_PRESETS : TIMED_PRESETS;
}

/** Returns `offsetMin` as `{ count, unit }` in the largest unit that divides it. */
export function splitOffset(offsetMin) {
  const unit = ['week', 'day', 'hour', 'minute'].find(
    (candidate) => offsetMin % OFFSET_UNIT_MINUTES[candidate] === 0,
  );
  return { count: offsetMin / OFFSET_UNIT_MINUTES[unit], unit };
}

/** Returns `offsets` with `offsetMin`, without duplicates and earliest reminder first. */
export function addOffset(offsets, offsetMin) {
  return [...new Set([...offsets, offsetMin])].sort((first, second) => second - first);
}

/** Parses the custom offset form's `{ count, unit }`, with `count` as typed, into `{ offsetMin }`. */
export const customOffsetSchema = z
  .object({
    count: z.string().trim().regex(/^\d+$/, 'validation.wholeNumberRequired'),
    unit: z.enum(Object.keys(OFFSET_UNIT_MINUTES)),
  })
  .transform(({ count, unit }) => ({ offsetMin: Number(count) * OFFSET_UNIT_MINUTES[unit] }))
  .refine(({ offsetMin }) => offsetMin <= LIMITS.reminderOffsetMinutes, {
    path: ['count'],
    error: 'validation.reminderOffsetTooLarge',
  });

/**
 * Returns `{ offsetMin, fireAt, hasPassed }` for each reminder of `item`, starting at `occurrence`.
 * In a series, a reminder that has passed moves to the first occurrence where it has not.
 */
export function listReminders(item, occurrence, { nowMs, timeZone }) {
  if (occurrence === null) {
    return [];
  }
  return item.reminderOffsetsMin.map((offsetMin) => {
    // UTC differs from any zone by under a day, so no occurrence before this one can still remind.
    const earliestCandidate = getNextOccurrence(
      item,
      formatAsUtc(nowMs + offsetMin * MINUTE_MS - DAY_MS),
    );
    let candidate = earliestCandidate > occurrence ? earliestCandidate : occurrence;
    let fireAt;
    do {
      fireAt = getItemReminderMs(item, candidate, offsetMin, timeZone);
      candidate = getFollowingOccurrence(item, candidate);
    } while (fireAt <= nowMs && candidate !== null);
    return { offsetMin, fireAt, hasPassed: fireAt <= nowMs };
  });
}
