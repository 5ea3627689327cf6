import { parseFileKey } from '../../domain/documentFile';
import { AppError } from '../../domain/errors';
import { MIME_TYPES } from '../../domain/fileType';
import { isUnusableEntryError } from './fileCache';

/** Sends the files of one upload and attaches them to their document on the server. */
export function createUploadTransfer({ api, mediaStore, crypto, fileCache }) {
  /** Returns `imageKey` once it is uploaded, or null: a lost preview must not block the file. */
  async function sendImage(imageKey) {
    let bytes;
    try {
      bytes = imageKey && (await fileCache.readBytes(imageKey));
    } catch (error) {
      if (!isUnusableEntryError(error)) {
        throw error;
      }
    }
    if (!bytes) {
      return null;
    }
    const image = {
      mimeType: MIME_TYPES.jpeg,
      sizeBytes: bytes.length,
      sha256: crypto.computeSha256(bytes),
      readRange: async (start, end) => bytes.subarray(start, end),
    };
    await mediaStore.put(image, imageKey);
    return imageKey;
  }

  async function sendContent(
    { fileKey, mimeType, sizeBytes, sha256 },
    { onProgress, assertCurrent },
  ) {
    if (!(await fileCache.hasFile(fileKey))) {
      throw new AppError('file-corrupt', 'The file of the pending upload is not in the cache');
    }
    const reader = await fileCache.openReader(fileKey);
    async function readRange(start, end) {
      assertCurrent();
      return reader.readRange(start, end);
    }
    await mediaStore.put({ mimeType, sizeBytes, sha256, readRange }, fileKey, onProgress);
  }

  /**
   * `expectedFileKey` keeps a request that timed out from undoing a newer file when it arrives late.
   * An upload that is still current repeats the call with the key that the server has.
   */
  async function attachFile(input, expectedFileKey, assertCurrent) {
    assertCurrent();
    try {
      return await api.call('replaceFile', { ...input, expectedFileKey });
    } catch (error) {
      if (error.code !== 'file-replaced') {
        throw error;
      }
      return attachFile(input, error.details.fileKey, assertCurrent);
    }
  }

  /** Returns the updated own or shared record. `assertCurrent` throws to cancel the upload. */
  async function sendUpload(upload, { expectedFileKey, onProgress, assertCurrent }) {
    const { fileKey, pageCount } = upload;
    const { ownerId, documentId } = parseFileKey(fileKey);
    // The images go last, so that resuming an interrupted file does not send them again.
    await sendContent(upload, { onProgress, assertCurrent });
    const thumbnailKey = await sendImage(upload.thumbnailKey);
    const previewKey = await sendImage(upload.previewKey);
    const input = { ownerId, documentId, fileKey, previewKey, thumbnailKey, pageCount };
    const { record, sharedDocument } = await attachFile(input, expectedFileKey, assertCurrent);
    return record ?? sharedDocument;
  }

  return { sendUpload };
}
