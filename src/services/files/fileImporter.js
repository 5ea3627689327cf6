import { listFileKeys } from '../../domain/documentFile';
import { suggestTitle } from '../../domain/fileName';
import { MIME_TYPES } from '../../domain/fileType';
import { inspectPickedFile } from './inspectPickedFile';
import { convertPhoto } from './photoConversion';
import { createStagedKey } from './stagedKeys';

/**
 * Turns picked files into parts: JSON descriptors ({ fileKey, mimeType, sizeBytes, sha256,
 * previewKey, thumbnailKey, pageCount, width, height, suggestedTitle }) of encrypted staged files.
 */
export function createFileImporter(context) {
  const { fileSystem, pickers, imageProcessor, pdfRenderer, crypto, clock, systemPrompts } =
    context;
  const { recordStore, errorReporter, fileCache, cacheCleaner } = context;
  let recovery = Promise.resolve(null);

  async function discardParts(parts) {
    for (const fileKey of parts.flatMap(listFileKeys)) {
      await fileCache.removeFile(fileKey);
    }
  }

  async function readPdf(uri, sizeBytes) {
    const content = {
      bytes: await fileSystem.readRange(uri, 0, sizeBytes),
      mimeType: MIME_TYPES.pdf,
    };
    try {
      return { ...(await pdfRenderer.inspectPdf(content.bytes)), ...content };
    } catch (error) {
      if (error.code === 'unsupported-file') {
        throw error;
      }
      // After a renderer timeout or crash, the PDF is imported without a preview.
      errorReporter.report(error);
      return content;
    }
  }

  async function stageContent({ bytes, previewBytes, thumbnailBytes, ...content }) {
    const createKey = () => createStagedKey(crypto.createId(), clock.getNowMs());
    const part = {
      fileKey: createKey(),
      mimeType: content.mimeType,
      sizeBytes: bytes.length,
      sha256: crypto.computeSha256(bytes),
      previewKey: previewBytes ? createKey() : null,
      thumbnailKey: thumbnailBytes ? createKey() : null,
      pageCount: content.pageCount ?? null,
      width: content.width ?? null,
      height: content.height ?? null,
    };
    try {
      await fileCache.writeFile(part.fileKey, bytes);
      if (previewBytes) {
        await fileCache.writeImage(part.previewKey, previewBytes);
      }
      if (thumbnailBytes) {
        await fileCache.writeImage(part.thumbnailKey, thumbnailBytes);
      }
    } catch (error) {
      await discardParts([part]);
      throw error;
    }
    return part;
  }

  async function stageFile(uri) {
    const { mimeType, sizeBytes } = await inspectPickedFile(fileSystem, uri);
    return stageContent(
      await (mimeType === MIME_TYPES.pdf
        ? readPdf(uri, sizeBytes)
        : convertPhoto(imageProcessor, uri, mimeType)),
    );
  }

  /** Returns the part for a picker's temporary copy, and deletes that copy in any case. */
  async function importFile({ uri, name }) {
    try {
      const part = await cacheCleaner.retryOnFullDisk(() => stageFile(uri));
      return { ...part, suggestedTitle: suggestTitle(name) };
    } finally {
      await fileSystem.removeFile(uri);
    }
  }

  /** Returns { parts, error }: the files that could be imported and the first failure, or null. */
  async function importFiles(pickedFiles) {
    const result = { parts: [], error: null };
    for (const pickedFile of pickedFiles) {
      try {
        result.parts.push(await importFile(pickedFile));
      } catch (error) {
        result.error ??= error;
      }
    }
    return result;
  }

  /** Opens the picker of `source` ('camera', 'library' or 'pdf') and imports the selection. */
  async function pickParts(source) {
    await recovery;
    return importFiles(await systemPrompts.run(() => pickers.pickFiles(source)));
  }

  async function recoverInterruptedPick() {
    await recordStore.waitUntilLoaded();
    try {
      // The pending photo is a temporary file, so it is imported before those are removed.
      const pendingFiles = await pickers.takePendingFiles();
      return pendingFiles.length > 0 ? await importFiles(pendingFiles) : null;
    } finally {
      await fileSystem.removeTemporaryFiles();
    }
  }

  /** Returns, once, the result of a pick during which Android destroyed the app, or null. */
  function takeRecoveredParts() {
    const result = recovery;
    recovery = recovery.then(() => null);
    return result;
  }

  function start() {
    recovery = recoverInterruptedPick().catch((error) => {
      errorReporter.report(error);
      return null;
    });
  }

  return { importFile, pickParts, discardParts, takeRecoveredParts, start };
}
