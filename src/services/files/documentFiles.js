import { getDisplayedFile } from '../../domain/documentFile';
import { AppError } from '../../domain/errors';
import { reportStorageError } from '../errorReporting';
import { isUnusableEntryError } from './fileCache';

/** Opens the file and the preview of an own or shared document. */
export function createDocumentFiles(context) {
  const { fileCache, cacheHistory, cacheMaintenance, downloader, imageLoader, errorReporter } =
    context;

  const handleError = (error) => reportStorageError(errorReporter, error);

  /** Returns the cached file that the current file of `document` replaced, or null. */
  async function findPreviousFile(document) {
    await cacheHistory.load();
    const file = cacheHistory.getEntry(document.id)?.file;
    const isPrevious = file && file.fileKey !== getDisplayedFile(document)?.fileKey;
    return isPrevious && (await fileCache.hasFile(file.fileKey)) ? file : null;
  }

  /** Resolves when the current file of `document` is cached, and counts that as a use. */
  async function downloadFile(document) {
    const file = getDisplayedFile(document);
    if (!file) {
      throw new AppError('not-uploaded', 'The document has no fileKey yet');
    }
    if (document.local.upload && !(await fileCache.hasFile(file.fileKey))) {
      throw new AppError('file-corrupt', 'The file of the pending upload is not in the cache');
    }
    await downloader.downloadFile(file);
    cacheHistory.recordUse(document.id, file).then(cacheMaintenance.schedule, handleError);
  }

  async function openCurrentFile(document) {
    await downloadFile(document);
    const { fileKey, mimeType, sizeBytes } = getDisplayedFile(document);
    let opening = fileCache.openReader(fileKey);
    let hasRecovered = false;

    async function replaceEntry() {
      await fileCache.removeFile(fileKey);
      await downloadFile(document);
      return fileCache.openReader(fileKey);
    }

    /** Runs `read`, and replaces a damaged entry once for all the reads that meet it. */
    async function readWithRecovery(read) {
      try {
        return await read(await opening);
      } catch (error) {
        // The server does not have the file of a pending upload.
        if (!isUnusableEntryError(error) || document.local.upload) {
          throw error;
        }
        if (!hasRecovered) {
          hasRecovered = true;
          opening = replaceEntry();
        }
        return read(await opening);
      }
    }

    await readWithRecovery((reader) => reader);
    const readRange = (start, end) => readWithRecovery((reader) => reader.readRange(start, end));
    return { sizeBytes, mimeType, readRange, isPreviousVersion: false };
  }

  /**
   * Returns { sizeBytes, mimeType, readRange(start, end), isPreviousVersion }. While a replacement
   * cannot be downloaded, that is the file it replaced.
   */
  async function openFile(document) {
    try {
      return await openCurrentFile(document);
    } catch (error) {
      const previousFile = await findPreviousFile(document);
      if (!previousFile) {
        throw error;
      }
      const reader = await fileCache.openReader(previousFile.fileKey);
      return { ...reader, mimeType: previousFile.mimeType, isPreviousVersion: true };
    }
  }

  /** Returns the preview as a data URI, or null when there is none on or for this device. */
  async function readPreviewUri(document) {
    const previewKey = getDisplayedFile(document)?.previewKey;
    try {
      return previewKey ? await imageLoader.loadUri(previewKey) : null;
    } catch (error) {
      handleError(error);
      const previousKey = (await findPreviousFile(document))?.previewKey;
      return previousKey ? imageLoader.readCachedUri(previousKey) : null;
    }
  }

  /** Publishes whether the file of `document` is cached and returns { hasPreviousVersion }. */
  async function checkFile(document) {
    const file = getDisplayedFile(document);
    const isMissing = file !== null && !(await fileCache.hasFile(file.fileKey));
    return { hasPreviousVersion: isMissing && (await findPreviousFile(document)) !== null };
  }

  return { openFile, readPreviewUri, downloadFile, checkFile };
}
