import difference from 'lodash/difference';
import pick from 'lodash/pick';
import { parseFileKey } from '../../../src/domain/documentFile';
import { AppError } from '../../../src/domain/errors';
import { DAY_MS, toTimestamp } from '../../../src/domain/time';
import { getFileRef } from '../common/references';
import { writeEntry } from '../records/entries';
import { requireAccess } from '../sharing/access';
import { toSharedDocument } from '../sharing/sharedDocuments';
import { readRecipientIds, renewSharedVersions } from '../sharing/sharedVersions';
import {
  FILE_FIELDS,
  listFileKeys,
  listReferencedKeys,
  readFiles,
  releaseFiles,
  toFileSummary,
} from './storedFiles';
import { createIncompleteError, verifyUpload } from './verifyUpload';

const PREVIOUS_FILE_RETENTION_MS = 30 * DAY_MS;

/** Returns the `previousFile` of `record` while it can be restored, and null otherwise. */
export function getRestorableFile({ previousFile }, nowMs) {
  return previousFile && previousFile.expiresAt > toTimestamp(nowMs) ? previousFile : null;
}

/**
 * Applies `changes` to a document's file fields, releases the files that it no longer references
 * and returns the written entry. Call it after the other reads of `transaction`.
 */
export async function writeFileChanges(transaction, context, options) {
  const { firestore } = context;
  const { ownerProfile, entry, changes, replacedById = null } = options;
  const record = { ...entry.record, ...changes };
  const releasedKeys = difference(listReferencedKeys(entry.record), listReferencedKeys(record));
  const recipientIds = await readRecipientIds(transaction, firestore, entry);
  const releasedBytes = await releaseFiles(transaction, context, releasedKeys);
  renewSharedVersions(transaction, firestore, recipientIds);
  return writeEntry(transaction, firestore, {
    profile: ownerProfile,
    entry: { ...entry, record, replacedById, cleanUpAt: record.previousFile?.expiresAt ?? null },
    addedFileBytes: -releasedBytes,
  });
}

// Only editors' replacements set `previousFile` and each keeps the existing one, so it stays the
// owner's last own file however often editors replace it.
function getPreviousFileAfterEdit({ entry, callerProfile }, nowMs) {
  return {
    ...pick(getRestorableFile(entry.record, nowMs) ?? entry.record, FILE_FIELDS),
    replacedAt: toTimestamp(nowMs),
    replacedByName: callerProfile.displayName,
    expiresAt: toTimestamp(nowMs + PREVIOUS_FILE_RETENTION_MS),
  };
}

function assertKeysBelongToDocument(fileKeys, { ownerId, documentId }) {
  for (const fileKey of fileKeys) {
    const address = parseFileKey(fileKey);
    if (address.ownerId !== ownerId || address.documentId !== documentId) {
      throw new AppError('permission-denied', `File ${fileKey} belongs to another document`);
    }
  }
}

function wasAttached(file) {
  return file !== null && file.state !== 'unattached';
}

function assertExpectedFile({ fileKey }, { expectedFileKey = fileKey }) {
  if (fileKey !== expectedFileKey) {
    throw new AppError('file-replaced', `fileKey ${fileKey} is not ${expectedFileKey}`, {
      details: { fileKey },
    });
  }
}

function toReplaceResult({ role, ownerProfile }, entry) {
  return role === 'owner'
    ? { record: entry.record }
    : { sharedDocument: toSharedDocument(entry, ownerProfile, role) };
}

async function attachFiles(transaction, context, input, verifiedFiles) {
  const { firestore, userId, nowMs } = context;
  const fileKeys = listFileKeys(input);
  const access = await requireAccess(transaction, context, input, 'edit');
  const files = await readFiles(transaction, firestore, fileKeys);
  if (wasAttached(files[0])) {
    return toReplaceResult(access, access.entry);
  }
  const changedKey = fileKeys.find(
    (_, index) => wasAttached(files[index]) || files[index]?.etag !== verifiedFiles[index].etag,
  );
  if (changedKey) {
    throw createIncompleteError(changedKey);
  }
  assertExpectedFile(access.entry.record, input);

  const isOwner = access.role === 'owner';
  const entry = await writeFileChanges(transaction, context, {
    ownerProfile: access.ownerProfile,
    entry: access.entry,
    replacedById: isOwner ? null : userId,
    changes: {
      ...toFileSummary(files[0]),
      ...pick(input, ['previewKey', 'thumbnailKey', 'pageCount']),
      status: 'ready',
      previousFile: isOwner ? null : getPreviousFileAfterEdit(access, nowMs),
      updatedAt: toTimestamp(nowMs),
    },
  });
  for (const fileKey of fileKeys) {
    const fileRef = getFileRef(firestore, fileKey);
    transaction.update(fileRef, { state: 'attached', uploaderId: null, removeAt: null });
  }
  return toReplaceResult(access, entry);
}

/**
 * Points a document at a verified upload: its first file or a replacement. A `fileKey` that was
 * attached before changes nothing, so a late retry cannot undo a later replacement. Neither can a
 * late first attempt: its `expectedFileKey` is outdated, and only a caller that still waits repeats
 * the call with the key in the `file-replaced` error.
 */
export async function replaceFile(input, context) {
  const { firestore } = context;
  const fileKeys = listFileKeys(input);
  assertKeysBelongToDocument(fileKeys, input);
  await requireAccess(firestore, context, input, 'edit');

  // Reading 20 MB is too slow for a transaction. `attachFiles` checks that no chunk has changed.
  const files = await readFiles(firestore, firestore, fileKeys);
  if (!wasAttached(files[0])) {
    for (const [index, fileKey] of fileKeys.entries()) {
      await verifyUpload(context, { fileKey, file: files[index], isJpegRequired: index > 0 });
    }
  }
  return firestore.runTransaction((transaction) => attachFiles(transaction, context, input, files));
}

/** Makes the previous file, identified by `fileKey`, the file of the caller's document again. */
export function restorePreviousFile({ documentId, fileKey }, context) {
  const { firestore, userId, nowMs } = context;
  const address = { ownerId: userId, documentId };
  assertKeysBelongToDocument([fileKey], address);

  return firestore.runTransaction(async (transaction) => {
    const { ownerProfile, entry } = await requireAccess(transaction, context, address, 'owner');
    if (entry.record.fileKey === fileKey) {
      return { record: entry.record };
    }
    const previousFile = getRestorableFile(entry.record, nowMs);
    if (previousFile?.fileKey !== fileKey) {
      throw new AppError('not-found', `File ${fileKey} is not a restorable previous file`);
    }
    const { record } = await writeFileChanges(transaction, context, {
      ownerProfile,
      entry,
      changes: {
        ...pick(previousFile, FILE_FIELDS),
        previousFile: null,
        updatedAt: toTimestamp(nowMs),
      },
    });
    return { record };
  });
}
