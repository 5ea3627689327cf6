import * as z from 'zod';
import { LIMITS } from '../limits';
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

const occurrenceSchema = z.union([dateSchema, z.iso.datetime({ local: true, precision: -1 })]);
const timeZoneSchema = z.string().max(64);

/** The item fields that its owner writes. */
export const itemSchema = z.strictObject({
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
});
