import { AppError } from '../../../src/domain/errors';
import { isSystemFolderId } from '../../../src/domain/folders';
import { assertWithinLimit } from '../../../src/domain/limits';
import { hasNoteConflict } from '../../../src/domain/noteConflict';
import { applyChanges, hasAtomicChange, RECORD_TYPES } from '../../../src/domain/recordTypes';
import { toTimestamp } from '../../../src/domain/time';
import { assertOwnProfileActive } from '../account/profiles';
import { getProfileRef, getRecordRef } from '../common/references';
import { readAll, replaceLoneSurrogates } from '../common/storedFormat';
import { listReferencedKeys, releaseFiles } from '../files/storedFiles';
import { readRecipientIds, renewSharedVersions } from '../sharing/sharedVersions';
import { createEntry, createRecord, isEntryLive, writeEntry } from './entries';

function assertNotSystemFolder(type, id) {
  if (type === 'folder' && isSystemFolderId(id)) {
    throw new AppError('permission-denied', `The system folder "${id}" cannot be changed`);
  }
}

function assertAtomicFieldsComplete(type, changes) {
  const field = RECORD_TYPES[type].atomicFields.find((name) => !(name in changes));
  if (field && hasAtomicChange(type, changes)) {
    throw new AppError('invalid-input', `changes has an atomic field of ${type} but not ${field}`, {
      details: { field },
    });
  }
}

function isMutationApplied({ mutationIds }, { deviceId, mutationId }) {
  return Object.hasOwn(mutationIds, deviceId) && mutationId <= mutationIds[deviceId];
}

/** A mutation repeats the fields of unacknowledged ones, and those must not apply a second time. */
function getUnappliedChanges(record, { deviceId, changes, fieldMutationIds = {} }) {
  const isUnapplied = ([field]) =>
    !isMutationApplied(record, { deviceId, mutationId: fieldMutationIds[field] });
  return Object.fromEntries(Object.entries(changes).filter(isUnapplied));
}

/** `sequence` lets the device move its `listChanges` cursor past its own write. */
function toResult({ record, sequence }) {
  return { record, sequence };
}

/** Runs `applyMutation` in a transaction, unless the record already includes `mutation`. */
function runMutation(type, mutation, { firestore, userId, nowMs }, applyMutation) {
  assertNotSystemFolder(type, mutation.id);
  const address = { ownerId: userId, type, id: mutation.id };

  return firestore.runTransaction(async (transaction) => {
    const [profile, storedEntry] = await readAll(transaction, [
      getProfileRef(firestore, userId),
      getRecordRef(firestore, address),
    ]);
    assertOwnProfileActive(profile, userId);
    if (storedEntry && isMutationApplied(storedEntry.record, mutation)) {
      return toResult(storedEntry);
    }
    const entry = storedEntry ?? { ...createEntry(address), record: createRecord(address, nowMs) };
    const mutationIds = { ...entry.record.mutationIds, [mutation.deviceId]: mutation.mutationId };
    return applyMutation({ transaction, profile, entry, mutationIds, isNew: !storedEntry });
  });
}

/** Merges `mutation.changes` into the caller's record, creating it if the id is new. */
export function saveRecord(type, mutation, context) {
  const { firestore, nowMs } = context;
  assertAtomicFieldsComplete(type, mutation.changes);

  return runMutation(type, mutation, context, async (state) => {
    const { transaction, profile, entry, mutationIds, isNew } = state;
    const changes = getUnappliedChanges(entry.record, mutation);
    const isNoteContentChange = type === 'note' && hasAtomicChange(type, changes);
    if (isNoteContentChange && hasNoteConflict(entry.record, mutation)) {
      return { record: entry.record, isConflict: true };
    }
    if (!isEntryLive(entry)) {
      return toResult(entry);
    }
    const fields = replaceLoneSurrogates(applyChanges(type, entry.record, changes));
    if (isNew) {
      assertWithinLimit('accountRecordCount', profile.recordCount + 1);
    }
    const { contentRevisions, revision } = entry.record;
    const changedRecord = {
      ...entry.record,
      ...fields,
      mutationIds,
      updatedAt: toTimestamp(nowMs),
      ...(isNoteContentChange && {
        contentRevisions: { ...contentRevisions, [mutation.deviceId]: revision + 1 },
      }),
    };
    const recipientIds = await readRecipientIds(transaction, firestore, entry);
    renewSharedVersions(transaction, firestore, recipientIds);
    const writtenEntry = writeEntry(transaction, firestore, {
      profile,
      entry: { ...entry, record: changedRecord },
      addedRecordCount: isNew ? 1 : 0,
    });
    return toResult(writtenEntry);
  });
}

/**
 * Replaces the caller's record with a tombstone. Every access check reads the document, so its
 * links and grants end here; `cleanUpAt` has the scheduled clean-up remove them and its comments.
 */
export function deleteRecord(type, mutation, context) {
  const { firestore, nowMs } = context;
  const deletedAt = toTimestamp(nowMs);

  return runMutation(type, mutation, context, async (state) => {
    const { transaction, profile, entry, mutationIds, isNew } = state;
    if (!isEntryLive(entry)) {
      return toResult(entry);
    }
    const { id, revision } = entry.record;
    const recipientIds = await readRecipientIds(transaction, firestore, entry);
    const releasedBytes = await releaseFiles(
      transaction,
      context,
      listReferencedKeys(entry.record),
    );
    renewSharedVersions(transaction, firestore, recipientIds);
    const writtenEntry = writeEntry(transaction, firestore, {
      profile,
      entry: {
        ...createEntry(entry),
        record: { id, revision, deletedAt, mutationIds },
        ...(type === 'document' && { cleanUpAt: deletedAt }),
      },
      addedRecordCount: isNew ? 0 : -1,
      addedFileBytes: -releasedBytes,
    });
    return toResult(writtenEntry);
  });
}
