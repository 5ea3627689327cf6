import { sumFileBytes } from '../../domain/accountLimits';
import { listFileKeys } from '../../domain/documentFile';
import { AppError } from '../../domain/errors';
import { MIME_TYPES } from '../../domain/fileType';
import { assertWithinLimit } from '../../domain/limits';
import { isUnusableEntryError } from './fileCache';
import { buildPhotoPdf } from './photoPdf';

/** Builds the `local.upload` of a document from staged parts. */
export function createUploadBuilder(context) {
  const { user, crypto, recordStore, fileCache, cacheCleaner } = context;

  async function writeContent(parts, fileKey) {
    if (parts.length === 1) {
      const [{ fileKey: stagedKey, mimeType, sizeBytes, sha256, pageCount }] = parts;
      await fileCache.copyFile(stagedKey, fileKey);
      return { mimeType, sizeBytes, sha256, pageCount };
    }
    const bytes = await buildPhotoPdf(context, parts);
    await fileCache.writeFile(fileKey, bytes);
    return {
      mimeType: MIME_TYPES.pdf,
      sizeBytes: bytes.length,
      sha256: crypto.computeSha256(bytes),
      pageCount: parts.length,
    };
  }

  async function writeFiles(parts, keys) {
    for (const field of ['previewKey', 'thumbnailKey'].filter((name) => keys[name])) {
      await fileCache.copyFile(parts[0][field], keys[field]);
    }
    return writeContent(parts, keys.fileKey);
  }

  /**
   * Returns the upload for one PDF or any number of photos, with its files stored under their final
   * keys. The parts stay staged until a record refers to the upload, so a failed save can be repeated.
   */
  async function buildUpload(parts, { ownerId, documentId }) {
    const createKey = () => `${ownerId}/${documentId}/${crypto.createId()}`;
    const keys = {
      fileKey: createKey(),
      previewKey: parts[0].previewKey && createKey(),
      thumbnailKey: parts[0].thumbnailKey && createKey(),
    };
    cacheCleaner.reserveKeys(listFileKeys(keys));
    try {
      const content = await cacheCleaner.retryOnFullDisk(() => writeFiles(parts, keys));
      if (ownerId === user.id) {
        const storedBytes = sumFileBytes(recordStore.listRecords('document'));
        assertWithinLimit('accountFileBytes', storedBytes + content.sizeBytes);
      }
      return { ...keys, ...content, stagedKeys: parts.flatMap(listFileKeys), error: null };
    } catch (error) {
      cacheCleaner.releaseKeys(listFileKeys(keys));
      throw isUnusableEntryError(error)
        ? new AppError('file-corrupt', 'A staged file is absent or damaged', { cause: error })
        : error;
    }
  }

  /** Hands the files of an `upload` that a record refers to over to the cache rules. */
  async function commitUpload(upload) {
    cacheCleaner.releaseKeys(listFileKeys(upload));
    for (const stagedKey of upload.stagedKeys) {
      await fileCache.removeFile(stagedKey);
    }
  }

  return { buildUpload, commitUpload };
}
