import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import { getDisplayedFile } from '../../domain/documentFile';
import { isTransientError } from '../../domain/errors';
import { createBackoff } from '../createBackoff';
import { reportStorageError } from '../errorReporting';
import { subscribeToResume } from '../subscribeToResume';

const MAINTENANCE_DELAY_MS = 500;

const listLinkedItems = (items) => [...items.values()].filter((item) => item.linkedDocumentId);

/** A pass visits every cached file, so notes and unlinked items must not start one. */
function affectsCache(records, previousRecords) {
  return (
    records.document !== previousRecords.document ||
    records.sharedDocument !== previousRecords.sharedDocument ||
    (records.item !== previousRecords.item &&
      !shallow(listLinkedItems(records.item), listLinkedItems(previousRecords.item)))
  );
}

/** Keeps the cache in step with the records: downloads the required files and cleans the rest. */
export function createCacheMaintenance(context) {
  const { recordStore, network, errorReporter, fileCache, cacheHistory, cacheCleaner, downloader } =
    context;
  const runDownloadPass = pLimit(1);
  const backoff = createBackoff(schedule);
  let queuedPass = null;
  let timer = null;
  let unsubscribers = [];
  let isStopped = false;
  // Whether the next successful sync can unblock a download or a removal.
  let isWaitingForSync = false;

  function handleError(error) {
    isWaitingForSync = true;
    reportStorageError(errorReporter, error);
  }

  /** Returns the documents with a cached file that has been replaced on the server. */
  function listSupersededDocuments() {
    return recordStore.listAllDocuments().filter(({ id, fileKey }) => {
      const cachedKey = cacheHistory.getEntry(id)?.file.fileKey;
      return cachedKey !== fileKey && cachedKey !== undefined;
    });
  }

  function canRetry(fileKey) {
    const error = downloader.store.getState().downloads[fileKey]?.error;
    return !error || isTransientError(error);
  }

  /** Returns [{ key, download }]. Previews already show the first page, so they all come first. */
  function listDownloads(isRetry) {
    const files = [...cacheCleaner.getRequiredDocuments(), ...listSupersededDocuments()]
      .filter((document) => !document.local.upload)
      .map(getDisplayedFile)
      .filter(Boolean);
    const imageKeys = files.flatMap((file) => [file.previewKey, file.thumbnailKey]).filter(Boolean);
    return [
      ...imageKeys.map((key) => ({ key, download: () => downloader.downloadImage(key) })),
      ...files
        .filter(({ fileKey }) => isRetry || canRetry(fileKey))
        .map((file) => ({ key: file.fileKey, download: () => downloader.downloadFile(file) })),
    ];
  }

  async function cleanCache() {
    const { hasDeferredRemoval } = await cacheCleaner.cleanCache();
    isWaitingForSync ||= hasDeferredRemoval;
  }

  async function downloadRequiredFiles(isRetry) {
    await cacheHistory.load();
    let attemptCount = 0;
    let hasTransientFailure = false;
    for (const { key, download } of listDownloads(isRetry)) {
      if (!isStopped && network.isOnline() && !(await fileCache.hasFile(key))) {
        attemptCount += 1;
        await download().catch((error) => {
          hasTransientFailure ||= isTransientError(error);
          handleError(error);
        });
      }
    }
    if (hasTransientFailure && !isStopped) {
      backoff.scheduleRetry();
    } else {
      backoff.reset();
    }
    if (attemptCount > 0) {
      await cleanCache();
    }
  }

  /** Resolves when required files are downloaded and the cache is clean. Never rejects. */
  async function run({ isRetry = false } = {}) {
    await recordStore.waitUntilLoaded();
    isWaitingForSync = false;
    // Revoked files go at once, even while a long download is in progress.
    await cleanCache().catch(handleError);
    if (!queuedPass || isRetry) {
      queuedPass = runDownloadPass(() => {
        queuedPass = null;
        return downloadRequiredFiles(isRetry).catch(handleError);
      });
    }
    await queuedPass;
  }

  function schedule() {
    if (!isStopped) {
      timer ??= setTimeout(() => {
        timer = null;
        run();
      }, MAINTENANCE_DELAY_MS);
    }
  }

  function start() {
    unsubscribers = [
      recordStore.state.subscribe((state, previousState) => {
        if (affectsCache(state.records, previousState.records)) {
          schedule();
        }
      }),
      context.sync.store.subscribe(
        ({ status }) => status === 'idle' && isWaitingForSync && schedule(),
      ),
      subscribeToResume(context, () => run({ isRetry: true })),
    ];
    schedule();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    backoff.cancelRetry();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { run, schedule, start, stop };
}
