import difference from 'lodash/difference';
import range from 'lodash/range';
import { FILE_CHUNK_BYTES } from '../../domain/limits';

/**
 * The MediaStore that keeps files in the project's own functions. `file` is { mimeType, sizeBytes,
 * sha256, readRange(start, end) }, so that only one chunk is in memory.
 */
export function createMediaStore({ api, crypto }) {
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
    // Asking about a single chunk takes as many calls as sending it again.
    const { receivedChunkIndexes = [] } =
      chunkCount > 1 ? await api.call('getUploadStatus', { fileKey }) : {};
    const missingIndexes = difference(range(chunkCount), receivedChunkIndexes);
    // Chunks go singly: the server records each in a transaction on the same document, and on a
    // slow connection parallel calls would all time out.
    for (const [sentCount, chunkIndex] of missingIndexes.entries()) {
      onProgress?.(1 - (missingIndexes.length - sentCount) / chunkCount);
      await sendChunk(file, fileKey, chunkIndex);
    }
    onProgress?.(1);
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
