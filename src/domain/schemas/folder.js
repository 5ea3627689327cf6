import * as z from 'zod';
import { LIMITS } from '../limits';
import { createTextSchema } from './fields';

export const SYSTEM_FOLDERS = [
  { id: 'travel', name: 'Travel' },
  { id: 'identity', name: 'Identity' },
  { id: 'other', name: 'Other' },
];
export const FALLBACK_FOLDER_ID = 'other';

/** The folder fields that its owner writes. */
export const folderSchema = z.strictObject({
  name: createTextSchema(LIMITS.folderNameLength, 'validation.folderNameTooLong').min(
    1,
    'validation.folderNameRequired',
  ),
});
