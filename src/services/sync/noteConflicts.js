import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {
  adoptConflictingNote,
  applyEdit,
  createEntry,
  markHeld,
  needsConflictCopy,
} from '../../domain/entry';
import { pickWritableFields } from '../../domain/recordTypes';
import { NOTE_CONTENT_FIELDS } from '../../domain/schemas/note';

const COPY_ID_LENGTH = 32;

function hasSameContent(note, otherNote) {
  return isEqual(pick(note, NOTE_CONTENT_FIELDS), pick(otherNote, NOTE_CONTENT_FIELDS));
}

/** The id depends on the unsent version, so a repeat after an interruption finds its copy. */
function getCopyId({ crypto, deviceId }, { record, pending }) {
  const version = `${deviceId}/${record.id}/${pending.fieldMutationIds.body}`;
  return crypto.computeSha256(new TextEncoder().encode(version)).slice(0, COPY_ID_LENGTH);
}

function createCopyEntry(copyId, { record, pending }, deviceId) {
  const { ownerId, updatedAt } = record;
  const emptyEntry = createEntry({ id: copyId, ownerId, revision: 0, createdAt: updatedAt });
  const changes = { ...pickWritableFields('note', record), conflictOf: record.id };
  const entry = applyEdit('note', emptyEntry, { changes, deviceId, updatedAt });
  return pending.conflictingNote.locked && !record.locked ? markHeld(entry) : entry;
}

/**
 * Moves this device's content of the note `originalId` to a conflict copy and adopts the server's.
 * If the content changes before the writes start, or a write fails, the conflict remains and there
 * is no copy.
 */
export async function resolveNoteConflict(context, originalId) {
  const { recordStore, records, deviceId } = context;
  const getOriginal = () => recordStore.getEntry('note', originalId);
  const copyId = getCopyId(context, getOriginal());
  const isCurrent = (entry) => needsConflictCopy(entry) && getCopyId(context, entry) === copyId;
  const isDistinct = ({ record, pending }) => !hasSameContent(record, pending.conflictingNote);

  function createCopy() {
    const original = getOriginal();
    return isCurrent(original) && isDistinct(original)
      ? createCopyEntry(copyId, original, deviceId)
      : null;
  }

  function adoptServerContent(original) {
    const copy = recordStore.getEntry('note', copyId);
    if (!isCurrent(original) || (copy === null && isDistinct(original))) {
      return original;
    }
    if (copy !== null && hasSameContent(copy.record, original.record)) {
      records.announceConflict({ originalId, copyId });
    }
    return adoptConflictingNote(original, deviceId);
  }

  /** Text left in both notes would stay readable in one after the user has locked the other. */
  function rollBackCopy(copy) {
    const isUnchanged = copy?.lastMutationId === 1 && copy.record.revision === 0;
    if (!isUnchanged || !isCurrent(getOriginal())) {
      return copy;
    }
    // The reversed ids return an open editor to the original.
    records.announceConflict({ originalId: copyId, copyId: originalId });
    return null;
  }

  // Queued together, so that no save of an open editor comes between the writes.
  await Promise.all([
    recordStore.updateEntry('note', copyId, (copy) => copy ?? createCopy()),
    recordStore.updateEntry('note', originalId, adoptServerContent),
    recordStore.updateEntry('note', copyId, rollBackCopy),
  ]);
}
