import * as z from 'zod';
import { getDefaultFolderId, resolveFolderId } from './folders';
import { pickWritableFields } from './recordTypes';
import { getDocumentReminderMs } from './reminderTimes';
import { EXPIRY_REMINDER_DAYS, documentSchema } from './schemas/document';

const DEFAULT_TYPE = 'passport';
const DEFAULT_REMINDER_DAYS = 30;

/**
 * Returns the schema of the form: the document's fields plus the picked `fileParts`. The date
 * order is checked here only, because edits from two devices merge field by field.
 */
export function createDocumentFormSchema({ isFileRequired }) {
  return documentSchema
    .extend({
      docNumber: documentSchema.shape.docNumber.transform((docNumber) => docNumber || null),
      fileParts: z.array(z.unknown()).min(isFileRequired ? 1 : 0, 'validation.fileRequired'),
    })
    .refine(({ issueDate, expiryDate }) => !issueDate || !expiryDate || issueDate <= expiryDate, {
      path: ['expiryDate'],
      error: 'validation.expiryBeforeIssue',
    });
}

/** Returns the form values of a new document, in `folderId` when one is given. */
export function createFormValues({ folderId, reminderStyle }) {
  return {
    title: '',
    type: DEFAULT_TYPE,
    folderId: folderId ?? getDefaultFolderId(DEFAULT_TYPE),
    tags: [],
    docNumber: null,
    issueDate: null,
    expiryDate: null,
    expiryReminderDays: DEFAULT_REMINDER_DAYS,
    reminderStyle,
    notes: '',
    pinnedAt: null,
    fileParts: [],
  };
}

/** Returns the form values of the saved `document`. */
export function getFormValues(document, folderNames) {
  return {
    ...pickWritableFields('document', document),
    folderId: resolveFolderId(document.folderId, folderNames),
    fileParts: [],
  };
}

/** Returns the largest reminder offset that is still ahead for `expiryDate`, or null. */
export function findFutureReminderDays(expiryDate, { nowMs, timeZone }) {
  const isAhead = (expiryReminderDays) =>
    getDocumentReminderMs({ expiryDate, expiryReminderDays }, timeZone) > nowMs;
  return EXPIRY_REMINDER_DAYS.find(isAhead) ?? null;
}
