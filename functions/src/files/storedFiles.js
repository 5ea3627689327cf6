import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { parseFileKey } from '../../../src/domain/documentFile';
import { AppError } from '../../../src/domain/errors';
import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { toTimestamp } from '../../../src/domain/time';
import { getFileRef, getProfileRef } from '../common/references';
import { readAll, readOne } from '../common/storedFormat';
import { createToken } from '../common/tokens';
import { CHUNK_BATCH_SIZE, deleteChunks } from './chunkStore';

// A file's `state` goes from 'unattached' to 'attached' to 'released', never back. A released file
// loses its bytes but keeps its Firestore document, so its key cannot be attached a second time.
// `etag` changes with every change to the stored chunks.

/** The fields of a document, and of its `previousFile`, that describe one file. */
export const FILE_FIELDS = [
  'fileKey',
  'mimeType',
  'sizeBytes',
  'sha256',
  'previewKey',
  'thumbnailKey',
  'pageCount',
];

/** Returns the keys of the file, preview and thumbnail in `fileFields`, which may be null. */
export function listFileKeys(fileFields) {
  const keys = [fileFields?.fileKey, fileFields?.previewKey, fileFields?.thumbnailKey];
  return [...new Set(keys.filter(Boolean))];
}

export function listReferencedKeys(record) {
  return [...listFileKeys(record), ...listFileKeys(record.previousFile)];
}

export function countChunks(sizeBytes) {
  return Math.ceil(sizeBytes / FILE_CHUNK_BYTES);
}

export function isUploadComplete(file) {
  return file.receivedChunkIndexes.length === countChunks(file.sizeBytes);
}

/** An unattached file is private to the user who is uploading it. */
export function assertUploader(file, userId) {
  if (file.uploaderId !== userId) {
    throw new AppError('permission-denied', `File ${file.fileKey} is not an upload of the caller`);
  }
}

export function readFiles(reader, firestore, fileKeys) {
  const refs = fileKeys.map((fileKey) => getFileRef(firestore, fileKey));
  return readAll(reader, refs);
}

export function toFileSummary(file) {
  return pick(file, ['fileKey', 'mimeType', 'sizeBytes', 'sha256']);
}

export async function readFileSummary(firestore, fileKey) {
  return toFileSummary(await readOne(firestore, getFileRef(firestore, fileKey)));
}

/**
 * Marks attached files for removal and returns their total size, which stops counting toward the
 * account's limit. It reads and then writes, so call it after the other reads of `transaction`.
 */
export async function releaseFiles(transaction, { firestore, nowMs }, fileKeys) {
  const files = await readFiles(transaction, firestore, fileKeys);
  for (const fileKey of fileKeys) {
    transaction.update(getFileRef(firestore, fileKey), {
      state: 'released',
      sha256: null,
      removeAt: toTimestamp(nowMs),
    });
  }
  return sumBy(files, 'sizeBytes');
}

/** Deletes one batch of chunks, and the file with the last. Returns whether more remain. */
async function removeFileBatch(transaction, firestore, fileKey, isRemovable) {
  const fileRef = getFileRef(firestore, fileKey);
  const profileRef = getProfileRef(firestore, parseFileKey(fileKey).ownerId);
  const [file, profile] = await readAll(transaction, [fileRef, profileRef]);
  if (!file || file.state === 'attached' || !isRemovable(file)) {
    return false;
  }
  const receivedChunkIndexes = file.receivedChunkIndexes.slice(CHUNK_BATCH_SIZE);
  const deletedChunkIndexes = file.receivedChunkIndexes.slice(0, CHUNK_BATCH_SIZE);
  deleteChunks(transaction, firestore, fileKey, deletedChunkIndexes);

  if (receivedChunkIndexes.length > 0) {
    transaction.update(fileRef, { receivedChunkIndexes, etag: createToken() });
    return true;
  }
  if (file.state === 'released') {
    transaction.update(fileRef, { receivedChunkIndexes, removeAt: null });
  } else {
    transaction.delete(fileRef);
    transaction.update(profileRef, { fileBytes: profile.fileBytes - file.sizeBytes });
  }
  return false;
}

/**
 * Removes a file while `isRemovable(file)` holds, and never an attached one. Each transaction
 * checks again and leaves a valid partial upload, so it may race an attach or be interrupted.
 */
export async function removeStoredFile(firestore, fileKey, isRemovable) {
  let hasMoreChunks = true;
  while (hasMoreChunks) {
    hasMoreChunks = await firestore.runTransaction((transaction) =>
      removeFileBatch(transaction, firestore, fileKey, isRemovable),
    );
  }
}

/** Removes `fileKey` if it is an unattached upload of `uploaderId`. */
export function discardUpload(firestore, fileKey, uploaderId) {
  return removeStoredFile(firestore, fileKey, (file) => file.uploaderId === uploaderId);
}
