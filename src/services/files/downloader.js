import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import { FILE_CHUNK_BYTES } from '../../domain/limits';
import { createDeduplicator } from './createDeduplicator';

const RANGE_BYTES = 4 * FILE_CHUNK_BYTES;
const MAX_IMAGE_BYTES = 16 * FILE_CHUNK_BYTES;

/**
 * Downloads into the cache, once per key however many callers ask. `store.downloads[fileKey]` is
 * { progress } while a document's file downloads and { error } after a failure.
 */
export function createDownloader({
  mediaStore,
  rangeClient,
  network,
  crypto,
  fileCache,
  cacheCleaner,
}) {
  const store = createStore(() => ({ downloads: {} }));
  const deduplicateDownload = createDeduplicator();

  function setDownload(fileKey, download) {
    store.setState(({ downloads }) => ({ downloads: { ...downloads, [fileKey]: download } }));
  }

  async function resolveUrl(fileKey) {
    if (!network.isOnline()) {
      throw new AppError('offline', 'Cannot download: the device is offline', {
        details: { reason: 'download' },
      });
    }
    return mediaStore.getUrl(fileKey);
  }

  /** Returns a function that fetches ranges of `fileKey` and renews its URL when that expires. */
  async function createRangeFetcher(fileKey) {
    let url = await resolveUrl(fileKey);
    return async (start, end) => {
      try {
        return await rangeClient.fetchRange(url, start, end);
      } catch (error) {
        if (error.code !== 'permission-denied') {
          throw error;
        }
        url = await resolveUrl(fileKey);
        return rangeClient.fetchRange(url, start, end);
      }
    };
  }

  function assertChecksum(actualSha256, expectedSha256) {
    if (actualSha256 !== expectedSha256) {
      throw new AppError(
        'download-corrupt',
        'SHA-256 of the download differs from the expected one',
      );
    }
  }

  async function transferFile({ fileKey, sizeBytes, sha256 }) {
    const fetchRange = await createRangeFetcher(fileKey);
    const hash = crypto.createSha256();
    const writer = await fileCache.openWriter(fileKey, sizeBytes);
    await writer.resume((content) => hash.update(content));
    for (let start = writer.getOffset(); start < sizeBytes; start = writer.getOffset()) {
      setDownload(fileKey, { progress: start / sizeBytes });
      const end = Math.min(start + RANGE_BYTES, sizeBytes);
      const { bytes } = await fetchRange(start, end);
      if (bytes.length !== end - start) {
        throw new AppError('unavailable', `Range ${start}-${end} returned ${bytes.length} bytes`);
      }
      hash.update(bytes);
      await writer.append(bytes);
    }
    assertChecksum(hash.digestHex(), sha256);
    await fileCache.commitFile(fileKey);
  }

  /** Resolves when the content of `file` is cached. An interrupted download resumes. */
  function downloadFile(file) {
    const { fileKey } = file;
    return deduplicateDownload(fileKey, async () => {
      if (await fileCache.hasFile(fileKey)) {
        return;
      }
      setDownload(fileKey, { progress: 0 });
      cacheCleaner.reserveKeys([fileKey]);
      try {
        await cacheCleaner.retryOnFullDisk(() => transferFile(file));
        setDownload(fileKey, undefined);
      } catch (error) {
        setDownload(fileKey, { error });
        // Only a network failure leaves a partial file that is worth its space.
        if (error.code === 'download-corrupt' || error.code === 'storage-full') {
          await fileCache.removeFile(fileKey);
        }
        throw error;
      } finally {
        cacheCleaner.releaseKeys([fileKey]);
      }
    });
  }

  /** Resolves when the preview or thumbnail `imageKey` is cached. */
  function downloadImage(imageKey) {
    return deduplicateDownload(imageKey, async () => {
      if (await fileCache.hasFile(imageKey)) {
        return;
      }
      const fetchRange = await createRangeFetcher(imageKey);
      const { bytes, sha256 } = await fetchRange(0, MAX_IMAGE_BYTES);
      assertChecksum(crypto.computeSha256(bytes), sha256);
      await fileCache.writeImage(imageKey, bytes);
    });
  }

  return { store, downloadFile, downloadImage };
}
