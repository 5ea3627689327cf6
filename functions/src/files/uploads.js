import range from 'lodash/range';
import { parseFileKey } from '../../../src/domain/documentFile';
import { AppError } from '../../../src/domain/errors';
import { FILE_CHUNK_BYTES, assertWithinLimit } from '../../../src/domain/limits';
import { DAY_MS, toTimestamp } from '../../../src/domain/time';
import { getFileRef, getProfileRef } from '../common/references';
import { FORMAT_VERSION, readOne } from '../common/storedFormat';
import { createToken } from '../common/tokens';
import { requireAccess } from '../sharing/access';
import { writeChunk } from './chunkStore';
import {
  assertUploader,
  countChunks,
  discardUpload,
  isUploadComplete,
  toFileSummary,
} from './storedFiles';

/** An upload that receives no chunk for this long, and is not attached, counts as abandoned. */
export const UPLOAD_RETENTION_MS = 7 * DAY_MS;

/** Returns `{ ownerProfile, file }` for a key that the caller may write. `file` may be null. */
async function readUpload(reader, context, fileKey) {
  const { ownerProfile } = await requireAccess(reader, context, parseFileKey(fileKey), 'edit');
  const file = await readOne(reader, getFileRef(context.firestore, fileKey));
  if (file?.state === 'unattached') {
    assertUploader(file, context.userId);
  }
  return { ownerProfile, file };
}

function decodeChunk({ sizeBytes, chunkIndex, base64 }) {
  if (chunkIndex >= countChunks(sizeBytes)) {
    throw new AppError('invalid-input', `chunkIndex ${chunkIndex} is past sizeBytes ${sizeBytes}`, {
      details: { field: 'chunkIndex' },
    });
  }
  const bytes = Buffer.from(base64, 'base64');
  const expectedLength = Math.min(FILE_CHUNK_BYTES, sizeBytes - chunkIndex * FILE_CHUNK_BYTES);
  if (bytes.length !== expectedLength) {
    throw new AppError('invalid-input', `base64 has ${bytes.length} of ${expectedLength} bytes`, {
      details: { field: 'base64' },
    });
  }
  return bytes;
}

function assertSameContent(file, input) {
  const field = ['mimeType', 'sizeBytes', 'sha256'].find((name) => file[name] !== input[name]);
  if (field) {
    throw new AppError('conflict', `File ${file.fileKey} was started with another ${field}`);
  }
}

// The whole declared size counts toward the owner's limit from the first chunk on.
function startUpload(transaction, { firestore, userId }, ownerProfile, input) {
  const fileBytes = ownerProfile.fileBytes + input.sizeBytes;
  assertWithinLimit('accountFileBytes', fileBytes);
  transaction.update(getProfileRef(firestore, ownerProfile.id), { fileBytes });
  return {
    formatVersion: FORMAT_VERSION,
    ...toFileSummary(input),
    state: 'unattached',
    uploaderId: userId,
    receivedChunkIndexes: [],
  };
}

/** Stores one chunk. Chunks may arrive in any order, and a stored chunk is never overwritten. */
export function uploadChunk(input, context) {
  const { firestore, nowMs } = context;
  const { fileKey, sizeBytes, chunkIndex } = input;
  assertWithinLimit('fileBytes', sizeBytes);
  const bytes = decodeChunk(input);

  return firestore.runTransaction(async (transaction) => {
    const { ownerProfile, file: storedFile } = await readUpload(transaction, context, fileKey);
    if (storedFile?.state === 'released') {
      return { isComplete: true };
    }
    const file = storedFile ?? startUpload(transaction, context, ownerProfile, input);
    assertSameContent(file, input);
    if (file.receivedChunkIndexes.includes(chunkIndex)) {
      return { isComplete: isUploadComplete(file) };
    }
    const changedFile = {
      ...file,
      receivedChunkIndexes: [...file.receivedChunkIndexes, chunkIndex].sort((a, b) => a - b),
      etag: createToken(),
      removeAt: toTimestamp(nowMs + UPLOAD_RETENTION_MS),
    };
    writeChunk(transaction, firestore, { fileKey, chunkIndex, bytes });
    transaction.set(getFileRef(firestore, fileKey), changedFile);
    return { isComplete: isUploadComplete(changedFile) };
  });
}

/** Returns the chunks that the caller need not send again: all of them for a released file. */
export async function getUploadStatus({ fileKey }, context) {
  const { file } = await readUpload(context.firestore, context, fileKey);
  if (file?.state === 'released') {
    return { receivedChunkIndexes: range(countChunks(file.sizeBytes)) };
  }
  return { receivedChunkIndexes: file?.receivedChunkIndexes ?? [] };
}

/** Removes an unattached upload of the caller. */
export async function removeFile({ fileKey }, context) {
  const { firestore, userId } = context;
  const { file } = await readUpload(firestore, context, fileKey);
  if (file?.state === 'attached') {
    throw new AppError('conflict', `File ${fileKey} is attached to its document`);
  }
  await discardUpload(firestore, fileKey, userId);
  return {};
}
