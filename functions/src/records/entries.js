import { getDocumentReminderWallClock } from '../../../src/domain/reminderTimes';
import { getDatePart, toTimestamp } from '../../../src/domain/time';
import { getProfileRef, getRecordRef } from '../common/references';
import { FORMAT_VERSION } from '../common/storedFormat';

// An entry is the Firestore document of one record: `record`, which its owner's devices receive,
// beside the fields that only the server uses.

const INITIAL_ENTRY_FIELDS = {
  document: { commentCount: 0, commentSequence: 0, replacedById: null, cleanUpAt: null },
};

const INITIAL_RECORD_FIELDS = {
  folder: { system: false },
  note: { contentRevisions: {} },
  document: {
    status: 'uploading',
    fileKey: null,
    mimeType: null,
    sizeBytes: null,
    sha256: null,
    previewKey: null,
    thumbnailKey: null,
    pageCount: null,
    previousFile: null,
  },
};

export function createEntry({ ownerId, type }) {
  return { formatVersion: FORMAT_VERSION, ownerId, type, ...INITIAL_ENTRY_FIELDS[type] };
}

/** Returns the server-written fields of a record that has not been stored yet. */
export function createRecord({ ownerId, type, id }, nowMs) {
  return {
    id,
    ownerId,
    revision: 0,
    createdAt: toTimestamp(nowMs),
    updatedAt: toTimestamp(nowMs),
    deletedAt: null,
    mutationIds: {},
    ...INITIAL_RECORD_FIELDS[type],
  };
}

export function isEntryLive(entry) {
  return entry !== null && entry.record.deletedAt === null;
}

function getReminderDate(document) {
  const wallClock = getDocumentReminderWallClock(document);
  return wallClock && getDatePart(wallClock);
}

/**
 * Writes `entry` with the next revision and the account's next sequence number, and returns it.
 * `profile` is the owner's, read in `transaction`; `addedRecordCount` and `addedFileBytes` may be
 * negative. Every write of a record goes through here, which is what makes `listChanges` complete.
 */
export function writeEntry(
  transaction,
  firestore,
  { profile, entry, addedRecordCount = 0, addedFileBytes = 0 },
) {
  const { ownerId, type } = entry;
  const sequence = profile.sequence + 1;
  const record = { ...entry.record, revision: entry.record.revision + 1 };
  const writtenEntry = {
    ...entry,
    sequence,
    record,
    ...(type === 'document' && { reminderDate: getReminderDate(record) }),
  };
  transaction.set(getRecordRef(firestore, { ownerId, type, id: record.id }), writtenEntry);
  transaction.update(getProfileRef(firestore, ownerId), {
    sequence,
    recordCount: profile.recordCount + addedRecordCount,
    fileBytes: profile.fileBytes + addedFileBytes,
  });
  return writtenEntry;
}
