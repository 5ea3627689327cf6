import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {
  discardPendingAtomicChange,
  hasUnsentNoteContent,
  mergeServerRecord,
} from '../../domain/entry';
import { pickWritableFields } from '../../domain/recordTypes';
import { NOTE_CONTENT_FIELDS } from '../../domain/schemas/note';

function hasSameContent(note, otherNote) {
  return isEqual(pick(note, NOTE_CONTENT_FIELDS), pick(otherNote, NOTE_CONTENT_FIELDS));
}

/** Saves this device's content as a conflict copy, then adopts `serverNote`. */
export async function resolveNoteConflict({ recordStore, records, crypto, deviceId }, serverNote) {
  const originalId = serverNote.id;
  const entry = recordStore.getEntry('note', originalId);
  if (entry === null || !hasUnsentNoteContent('note', entry)) {
    return;
  }
  const localNote = entry.record;
  if (!hasSameContent(localNote, serverNote)) {
    const copyId = crypto.createId();
    await records.saveRecord(
      'note',
      copyId,
      { ...pickWritableFields('note', localNote), conflictOf: originalId },
      { isHeld: serverNote.locked === true && !localNote.locked },
    );
    records.announceConflict({ originalId, copyId });
  }
  await recordStore.updateEntry('note', originalId, (latestEntry) => {
    // Content saved since the copy was made stays pending and gets its own copy.
    if (!latestEntry?.pending || !hasSameContent(latestEntry.record, localNote)) {
      return latestEntry;
    }
    const entryWithoutContent = discardPendingAtomicChange('note', latestEntry);
    return mergeServerRecord('note', entryWithoutContent, serverNote, deviceId);
  });
}
