import * as z from 'zod';
import { LIMITS } from '../limits';
import { isValidTimeZone, toEpochMs } from '../time';
import {
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  reminderStyleSchema,
  tagsSchema,
} from './fields';

export const ITEM_KINDS = ['task', 'event'];
export const REPEAT_RULES = ['none', 'daily', 'weekly', 'monthly'];

/** Fields that are only valid together, so a mutation carries all of them or none. */
export const ITEM_SCHEDULE_FIELDS = [
  'kind',
  'start',
  'end',
  'allDay',
  'startTimeZone',
  'endTimeZone',
  'repeat',
];

// `local: true` permits a missing "Z" but does not forbid one; the length does.
const wallClockSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);
const occurrenceSchema = z.union([dateSchema, wallClockSchema], 'validation.dateInvalid');
const timeZoneSchema = z.string().max(64);

function isIanaTimeZone(zone) {
  // Intl also accepts UTC offsets such as "+05:00", which have no DST rules.
  return /^[A-Za-z]/.test(zone ?? '') && isValidTimeZone(zone);
}

function isEndBeforeStart({ start, end, allDay, startTimeZone, endTimeZone }) {
  return allDay ? end < start : toEpochMs(end, endTimeZone) < toEpochMs(start, startTimeZone);
}

/** Returns `[field, messageKey]` for the first schedule rule that `item` breaks, or null. */
function findScheduleIssue(item) {
  const isEvent = item.kind === 'event';
  if (item.start === null && isEvent) {
    return ['start', 'validation.startRequired'];
  }
  if (item.start === null && item.repeat !== 'none') {
    return ['repeat', 'validation.repeatNeedsDate'];
  }
  if (item.end !== null && !isEvent) {
    return ['end', 'validation.endNeedsEvent'];
  }
  const formatSchema = (item.allDay ? dateSchema : wallClockSchema).nullable();
  const malformedField = ['start', 'end'].find(
    (field) => !formatSchema.safeParse(item[field]).success,
  );
  if (malformedField) {
    return [malformedField, 'validation.dateInvalid'];
  }
  const invalidZoneField = ['startTimeZone', 'endTimeZone'].find((field) =>
    isEvent && !item.allDay ? !isIanaTimeZone(item[field]) : item[field] !== null,
  );
  if (invalidZoneField) {
    return [invalidZoneField, 'validation.timeZoneInvalid'];
  }
  if (item.end !== null && isEndBeforeStart(item)) {
    return ['end', 'validation.endBeforeStart'];
  }
  return null;
}

function checkSchedule(item, context) {
  const issue = findScheduleIssue(item);
  if (issue) {
    const [field, message] = issue;
    context.addIssue({ code: 'custom', path: [field], message });
  }
}

/** The item fields that its owner writes. */
export const itemSchema = z
  .strictObject({
    kind: z.enum(ITEM_KINDS),
    title: createTextSchema(LIMITS.titleLength, 'validation.titleTooLong').min(
      1,
      'validation.titleRequired',
    ),
    description: descriptionSchema,
    start: occurrenceSchema.nullable(),
    end: occurrenceSchema.nullable(),
    allDay: z.boolean(),
    startTimeZone: timeZoneSchema.nullable(),
    endTimeZone: timeZoneSchema.nullable(),
    repeat: z.enum(REPEAT_RULES),
    reminderOffsetsMin: z
      .array(z.int().min(0).max(LIMITS.reminderOffsetMinutes, 'validation.reminderOffsetTooLarge'))
      .max(LIMITS.reminderOffsetCount, 'validation.tooManyReminders'),
    reminderStyle: reminderStyleSchema,
    tags: tagsSchema,
    linkedDocumentId: idSchema.nullable(),
    state: z.enum(['open', 'done']),
    lastCompletedOccurrence: occurrenceSchema.nullable(),
  })
  .superRefine(checkSchedule);

/**
 * Adds the rule that reminders need a start. Stored items may break it: the two fields merge
 * separately, so one device can clear the date while another adds an offset.
 */
export const itemFormSchema = itemSchema.refine(
  (item) => item.start !== null || item.reminderOffsetsMin.length === 0,
  { path: ['reminderOffsetsMin'], error: 'validation.reminderNeedsDate' },
);
