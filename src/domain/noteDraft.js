import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { pickChangedFields } from './recordTypes';
import { noteSchema, noteTextSchema } from './schemas/note';

/** The fields that an editor shows besides the text. They stay readable on a locked note. */
export const EMPTY_METADATA = { title: '', tags: [], pinnedAt: null, conflictOf: null };

export function pickMetadata(note) {
  return pick(note, Object.keys(EMPTY_METADATA));
}

function getMessageKey(result) {
  return result.error?.issues[0].message ?? null;
}

/** Returns the i18n key of the error in `text`, or null. */
export function getTextError(text) {
  return getMessageKey(noteTextSchema.safeParse(text));
}

/** Returns the i18n key of the error in `title`, or null. */
export function getTitleError(title) {
  return getMessageKey(noteSchema.shape.title.safeParse(title));
}

/** Returns the fields of `metadata` that would change if saved over `savedMetadata`. */
export function getChangedMetadata(metadata, savedMetadata) {
  // Saving trims the title, and a space that is still being typed is not a change.
  const title = noteSchema.shape.title.safeParse(metadata.title).data ?? metadata.title;
  return pickChangedFields({ ...metadata, title }, savedMetadata);
}

/** Returns `metadata` with the fields that another device changed and this editor did not. */
export function mergeMetadata(metadata, savedMetadata, remoteMetadata) {
  const localChanges = getChangedMetadata(metadata, savedMetadata);
  const remoteChanges = pickChangedFields(remoteMetadata, savedMetadata);
  return { ...metadata, ...omit(remoteChanges, Object.keys(localChanges)) };
}
