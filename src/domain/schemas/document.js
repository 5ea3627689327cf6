import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  createTextSchema,
  dateSchema,
  descriptionSchema,
  idSchema,
  reminderStyleSchema,
  tagsSchema,
  timestampSchema,
} from './fields';

export const DOCUMENT_TYPES = ['passport', 'visa', 'itinerary', 'national_id', 'tax_id', 'other'];
export const EXPIRY_REMINDER_DAYS = [180, 90, 30, 7, 1];

/** The document fields that its owner writes. Only the server writes the file fields. */
export const documentSchema = z.strictObject({
  title: createTextSchema(LIMITS.documentTitleLength, 'validation.documentTitleTooLong').min(
    1,
    'validation.titleRequired',
  ),
  type: z.enum(DOCUMENT_TYPES),
  folderId: idSchema,
  tags: tagsSchema,
  docNumber: createTextSchema(
    LIMITS.documentNumberLength,
    'validation.documentNumberTooLong',
  ).nullable(),
  issueDate: dateSchema.nullable(),
  expiryDate: dateSchema.nullable(),
  expiryReminderDays: z.literal(EXPIRY_REMINDER_DAYS).nullable(),
  reminderStyle: reminderStyleSchema,
  notes: descriptionSchema,
  pinnedAt: timestampSchema.nullable(),
});
