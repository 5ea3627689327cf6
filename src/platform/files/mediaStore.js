import range from 'lodash/range';
import { FILE_CHUNK_BYTES } from '../../domain/limits';

const MAX_PARALLEL_CHUNK_COUNT = 3;

/**
 * The MediaStore that keeps files in the project's own functions. `file` is { mimeType, sizeBytes,
 * sha256, readRange(start, end) }, so that no more than a few chunks are in memory.
 */
export function createMediaStore({ api, crypto }) {
  // Parallel chunks share the bandwidth, so after a timeout they are sent singly.
  let parallelChunkCount = MAX_PARALLEL_CHUNK_COUNT;

  async function sendChunk(file, fileKey, chunkIndex) {
    const { mimeType, sizeBytes, sha256 } = file;
    const start = chunkIndex * FILE_CHUNK_BYTES;
    const bytes = await file.readRange(start, Math.min(start + FILE_CHUNK_BYTES, sizeBytes));
    const base64 = crypto.encodeBase64(bytes);
    await api.call('uploadChunk', { fileKey, mimeType, sizeBytes, sha256, chunkIndex, base64 });
  }

  /** Sends the chunks that the server lacks, and reports the fraction that it has. */
  async function put(file, fileKey, onProgress) {
    const chunkCount = Math.ceil(file.sizeBytes / FILE_CHUNK_BYTES);
    const { receivedChunkIndexes } = await api.call('getUploadStatus', { fileKey });
    const missingIndexes = range(chunkCount).filter(
      (index) => !receivedChunkIndexes.includes(index),
    );
    let receivedCount = chunkCount - missingIndexes.length;
    let failure = null;
    onProgress?.(receivedCount / chunkCount);

    async function sendMissingChunks() {
      while (missingIndexes.length > 0 && !failure) {
        try {
          await sendChunk(file, fileKey, missingIndexes.shift());
          receivedCount += 1;
          onProgress?.(receivedCount / chunkCount);
        } catch (error) {
          failure ??= error;
        }
      }
    }

    await Promise.all(range(parallelChunkCount).map(sendMissingChunks));
    if (failure) {
      parallelChunkCount = failure.code === 'timeout' ? 1 : parallelChunkCount;
      throw failure;
    }
  }

  async function getUrl(fileKey) {
    const { path } = await api.call('getFileUrl', { fileKey });
    return api.baseUrl + path;
  }

  async function remove(fileKey) {
    await api.call('removeFile', { fileKey });
  }

  return { put, getUrl, remove };
}
