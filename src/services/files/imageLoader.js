import pLimit from 'p-limit';
import { MIME_TYPES } from '../../domain/fileType';
import { createDeduplicator } from './createDeduplicator';
import { createDataUri } from './dataUri';
import { isUnusableEntryError } from './fileCache';
import { isStagedKey } from './stagedKeys';

const MAX_PARALLEL_DOWNLOAD_COUNT = 3;
/** About 300 thumbnails or 12 previews. */
const MEMORY_BUDGET_CHARACTERS = 6_000_000;

/** Loads previews and thumbnails as data URIs and keeps the most recently used ones in memory. */
export function createImageLoader({ crypto, fileCache, downloader }) {
  const limitDownloads = pLimit(MAX_PARALLEL_DOWNLOAD_COUNT);
  // A Map iterates in insertion order, so its first key is the least recently used.
  const uris = new Map();
  const deduplicateRead = createDeduplicator();
  let characterCount = 0;

  function evictUri(imageKey) {
    characterCount -= uris.get(imageKey)?.length ?? 0;
    uris.delete(imageKey);
  }

  function cacheUri(imageKey, uri) {
    evictUri(imageKey);
    uris.set(imageKey, uri);
    characterCount += uri.length;
    while (characterCount > MEMORY_BUDGET_CHARACTERS) {
      evictUri(uris.keys().next().value);
    }
    return uri;
  }

  async function decryptUri(imageKey) {
    try {
      const bytes = await fileCache.readBytes(imageKey);
      return cacheUri(imageKey, createDataUri(crypto, bytes, MIME_TYPES.jpeg));
    } catch (error) {
      if (!isUnusableEntryError(error)) {
        throw error;
      }
      if (error.code === 'file-corrupt' || fileCache.store.getState().presence[imageKey]) {
        await fileCache.removeFile(imageKey);
      }
      return null;
    }
  }

  /** Returns the URI of `imageKey` without using the network, or null. */
  async function readCachedUri(imageKey) {
    if (uris.has(imageKey)) {
      return cacheUri(imageKey, uris.get(imageKey));
    }
    return deduplicateRead(imageKey, () => decryptUri(imageKey));
  }

  /**
   * Returns the URI of `imageKey`, downloading it when needed. A request whose `signal` aborts while
   * it is queued resolves with null; one without a signal skips the queue.
   */
  async function loadUri(imageKey, signal) {
    const uri = await readCachedUri(imageKey);
    if (uri || isStagedKey(imageKey)) {
      return uri;
    }
    const download = () => downloader.downloadImage(imageKey);
    await (signal ? limitDownloads(() => signal.aborted || download()) : download());
    return signal?.aborted ? null : readCachedUri(imageKey);
  }

  return { getLoadedUri: (imageKey) => uris.get(imageKey) ?? null, readCachedUri, loadUri };
}
