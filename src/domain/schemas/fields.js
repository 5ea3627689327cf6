import * as z from 'zod';
import { LIMITS } from '../limits';

// Every custom message in these schemas is an i18n key.

export const REMINDER_STYLES = ['gentle', 'urgent'];

export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);
export const dateSchema = z.iso.date('validation.dateInvalid');
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const reminderStyleSchema = z.enum(REMINDER_STYLES);

/** Returns a schema for trimmed, NFC-normalised text of at most `maxLength` characters. */
export function createTextSchema(maxLength, tooLongKey) {
  return z.string().normalize('NFC').trim().max(maxLength, tooLongKey);
}

const tagSchema = createTextSchema(LIMITS.tagLength, 'validation.tagTooLong').min(1);
export const tagsSchema = z.array(tagSchema).max(LIMITS.tagCount, 'validation.tooManyTags');
export const descriptionSchema = createTextSchema(
  LIMITS.descriptionLength,
  'validation.descriptionTooLong',
);
