import { createHash } from 'node:crypto';
import chunk from 'lodash/chunk';
import { AppError } from '../../../src/domain/errors';
import { detectMimeType, MIME_TYPES } from '../../../src/domain/fileType';
import { CHUNK_BATCH_SIZE, readChunks } from './chunkStore';
import { assertUploader, discardUpload, isUploadComplete } from './storedFiles';

export function createIncompleteError(fileKey) {
  return new AppError('upload-incomplete', `File ${fileKey} is missing chunks`, {
    details: { fileKey },
  });
}

async function inspectContent(firestore, { fileKey, receivedChunkIndexes }) {
  const hash = createHash('sha256');
  let mimeType;
  for (const chunkIndexes of chunk(receivedChunkIndexes, CHUNK_BATCH_SIZE)) {
    const chunks = await readChunks(firestore, fileKey, chunkIndexes);
    if (!chunks) {
      throw createIncompleteError(fileKey);
    }
    if (chunkIndexes[0] === 0) {
      mimeType = detectMimeType(chunks[0]);
    }
    chunks.forEach((bytes) => hash.update(bytes));
  }
  return { mimeType, sha256: hash.digest('hex') };
}

/**
 * Checks that `file` is a complete upload of the caller, with the declared SHA-256 and type.
 * A corrupt upload is discarded, so that a retry sends every chunk again.
 */
export async function verifyUpload({ firestore, userId }, { fileKey, file, isJpegRequired }) {
  if (!file) {
    throw createIncompleteError(fileKey);
  }
  assertUploader(file, userId);
  if (!isUploadComplete(file)) {
    throw createIncompleteError(fileKey);
  }
  const { mimeType, sha256 } = await inspectContent(firestore, file);
  const isTypeValid =
    mimeType === file.mimeType && (!isJpegRequired || mimeType === MIME_TYPES.jpeg);
  if (sha256 !== file.sha256 || !isTypeValid) {
    const reason = sha256 === file.sha256 ? 'mimeType' : 'sha256';
    await discardUpload(firestore, fileKey, userId);
    throw new AppError('upload-corrupt', `File ${fileKey} does not have the expected ${reason}`, {
      details: { fileKey, reason },
    });
  }
}
