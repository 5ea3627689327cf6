import { createFileName } from '../../domain/fileName';
import { FILE_CHUNK_BYTES } from '../../domain/limits';
import { MINUTE_MS } from '../../domain/time';

/** Android closes the share sheet before the receiving app has read the file. */
export const ANDROID_SHARE_LIFETIME_MS = 10 * MINUTE_MS;

/** Hands a document's file to the system share, the only time its plaintext is on disk. */
export function createFileSharing(context) {
  const { fileSystem, systemShare, systemPrompts, crypto, errorReporter, documentFiles } = context;
  const removalTimers = new Set();

  function removeLater(directoryUri) {
    const timer = setTimeout(() => {
      removalTimers.delete(timer);
      fileSystem.removeDirectory(directoryUri).catch(errorReporter.report);
    }, ANDROID_SHARE_LIFETIME_MS);
    removalTimers.add(timer);
  }

  async function shareFile(document) {
    const { sizeBytes, mimeType, readRange } = await documentFiles.openFile(document);
    const directoryName = crypto.createId();
    const directoryUri = fileSystem.getTemporaryUri(directoryName);
    const uri = fileSystem.getTemporaryUri(directoryName, createFileName(document.title, mimeType));
    let isInUse = false;
    try {
      for (let start = 0; start < sizeBytes; start += FILE_CHUNK_BYTES) {
        await fileSystem.writeRange(uri, start, await readRange(start, start + FILE_CHUNK_BYTES));
      }
      await systemPrompts.run(() => systemShare.shareFile(uri, { mimeType }));
      isInUse = context.platformName === 'android';
    } finally {
      if (isInUse) {
        removeLater(directoryUri);
      } else {
        await fileSystem.removeDirectory(directoryUri);
      }
    }
  }

  /** Sign-out and the next start remove the files whose timers this cancels. */
  function stop() {
    removalTimers.forEach((timer) => clearTimeout(timer));
  }

  return { shareFile, stop };
}
