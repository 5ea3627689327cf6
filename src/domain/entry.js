import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { hasNoteConflict } from './noteConflict';
import { applyChanges, hasAtomicChange, pickChangedFields, RECORD_TYPES } from './recordTypes';

// Transitions of a stored entry, `{ record, pending, local, lastMutationId }`. `record` includes
// the unsent edits; `pending.fieldMutationIds` maps each edited field to the mutation that set it.
// `pending.conflictingNote` is the server's version once it is known to refuse the unsent content.

export function createEntry(record) {
  return { record, pending: null, local: {}, lastMutationId: 0 };
}

/** Returns the fields of `record` that `changes` alters, with its atomic fields all or none. */
function getEffectiveChanges(type, record, changes) {
  const fields = applyChanges(type, record, changes);
  const changedFields = pickChangedFields(fields, record);
  return hasAtomicChange(type, changedFields)
    ? { ...changedFields, ...pick(fields, RECORD_TYPES[type].atomicFields) }
    : changedFields;
}

function startMutation(entry, deviceId) {
  const appliedId = entry.record.mutationIds?.[deviceId] ?? 0;
  const pending = {
    fieldMutationIds: {},
    baseRevision: entry.record.revision,
    isDeletion: false,
    isHeld: false,
    ...entry.pending,
    error: null,
  };
  return { ...entry, pending, lastMutationId: Math.max(entry.lastMutationId, appliedId) + 1 };
}

function replacePending(entry, pendingChanges) {
  const pending = { ...entry.pending, ...pendingChanges };
  const hasWork = pending.isDeletion || !isEmpty(pending.fieldMutationIds);
  return { ...entry, pending: hasWork ? pending : null };
}

function hasPendingAtomicChange(type, entry) {
  return entry.pending !== null && hasAtomicChange(type, entry.pending.fieldMutationIds);
}

export function applyEdit(type, entry, { changes, deviceId, updatedAt }) {
  const effectiveChanges = getEffectiveChanges(type, entry.record, changes);
  if (isEmpty(effectiveChanges)) {
    return entry;
  }
  const nextEntry = startMutation(entry, deviceId);
  const record = { ...entry.record, ...effectiveChanges, updatedAt };
  return replacePending(
    { ...nextEntry, record },
    {
      fieldMutationIds: {
        ...nextEntry.pending.fieldMutationIds,
        ...mapValues(effectiveChanges, () => nextEntry.lastMutationId),
      },
      // Unsent content keeps the revision it was written on, so the server can detect a conflict.
      baseRevision: hasPendingAtomicChange(type, entry)
        ? entry.pending.baseRevision
        : entry.record.revision,
      isHeld: nextEntry.pending.isHeld && !record.locked,
    },
  );
}

export function markDeleted(entry, deviceId) {
  return replacePending(startMutation(entry, deviceId), { isDeletion: true });
}

export function unmarkDeleted(entry) {
  return replacePending(entry, { isDeletion: false });
}

export function markHeld(entry) {
  return replacePending(entry, { isHeld: true });
}

export function setMutationError(entry, error) {
  return replacePending(entry, { error });
}

function clearAcknowledgedFields(entry, appliedId) {
  if (entry.pending === null) {
    return entry;
  }
  return replacePending(entry, {
    fieldMutationIds: pickBy(entry.pending.fieldMutationIds, (id) => id > appliedId),
  });
}

function getPendingChanges({ record, pending }) {
  return pick(record, Object.keys(pending?.fieldMutationIds ?? {}));
}

function markNoteConflict(type, entry, serverRecord, deviceId) {
  const isConflict =
    type === 'note' &&
    hasPendingAtomicChange(type, entry) &&
    hasNoteConflict(serverRecord, { deviceId, baseRevision: entry.pending.baseRevision });
  return isConflict ? replacePending(entry, { conflictingNote: serverRecord }) : entry;
}

/** Returns whether the entry holds note content that must move to a conflict copy. */
export function needsConflictCopy(entry) {
  return Boolean(entry?.pending?.conflictingNote) && !entry.pending.isDeletion;
}

/** Returns the entry with `serverRecord` under its unacknowledged edits, or null when deleted. */
export function mergeServerRecord(type, entry, serverRecord, deviceId) {
  if (entry === null) {
    return serverRecord.deletedAt ? null : createEntry(serverRecord);
  }
  if (serverRecord.revision < entry.record.revision) {
    return entry;
  }
  const acknowledgedEntry = clearAcknowledgedFields(
    entry,
    serverRecord.mutationIds?.[deviceId] ?? 0,
  );
  const nextEntry = markNoteConflict(type, acknowledgedEntry, serverRecord, deviceId);
  if (serverRecord.deletedAt) {
    return needsConflictCopy(nextEntry) ? nextEntry : null;
  }
  const record = { ...serverRecord, ...getPendingChanges(nextEntry) };
  const mergedEntry = { ...nextEntry, record };
  return isEqual(mergedEntry, entry) ? entry : mergedEntry;
}

/** Replaces the unsent content of a note with that of its `conflictingNote`. */
export function adoptConflictingNote(entry, deviceId) {
  const { conflictingNote, ...pending } = entry.pending;
  const fieldMutationIds = omit(pending.fieldMutationIds, RECORD_TYPES.note.atomicFields);
  const entryWithoutContent = replacePending({ ...entry, pending }, { fieldMutationIds });
  return mergeServerRecord('note', entryWithoutContent, conflictingNote, deviceId);
}

/** Returns the callable and its input that send the entry's pending change. */
export function getMutationCall(type, entry, deviceId) {
  const { saveFunction, deleteFunction } = RECORD_TYPES[type];
  const { baseRevision, fieldMutationIds, isDeletion } = entry.pending;
  const input = { id: entry.record.id, deviceId, mutationId: entry.lastMutationId, baseRevision };
  return isDeletion
    ? { name: deleteFunction, input }
    : {
        name: saveFunction,
        input: { ...input, changes: getPendingChanges(entry), fieldMutationIds },
      };
}
