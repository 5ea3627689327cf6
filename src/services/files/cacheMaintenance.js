import pLimit from 'p-limit';
import { getDisplayedFile } from '../../domain/documentFile';
import { isTransientError } from '../../domain/errors';
import { subscribeToResume } from '../subscribeToResume';
import { reportUnexpectedError } from './reportUnexpectedError';

const MAINTENANCE_DELAY_MS = 500;

/** Keeps the cache in step with the records: downloads the required files and cleans the rest. */
export function createCacheMaintenance(context) {
  const { recordStore, network, errorReporter, cacheHistory, cacheCleaner, downloader } = context;
  const runDownloadPass = pLimit(1);
  let queuedPass = null;
  let timer = null;
  let unsubscribers = [];
  let isStopped = false;

  const handleError = (error) => reportUnexpectedError(errorReporter, error);

  /** Returns the documents with a cached file that has been replaced on the server. */
  function listSupersededDocuments() {
    return ['document', 'sharedDocument']
      .flatMap((type) => recordStore.listRecords(type))
      .filter(({ id, fileKey }) => {
        const cachedKey = cacheHistory.getEntry(id)?.file.fileKey;
        return cachedKey !== fileKey && cachedKey !== undefined;
      });
  }

  async function downloadRequiredFiles(isRetry) {
    await cacheHistory.load();
    const files = [...cacheCleaner.getRequiredDocuments(), ...listSupersededDocuments()]
      .filter((document) => !document.local.upload)
      .map(getDisplayedFile)
      .filter(Boolean);
    const imageKeys = files.flatMap((file) => [file.previewKey, file.thumbnailKey]).filter(Boolean);
    // Previews are small and already show the first page, so every one precedes the full files.
    const tasks = [
      ...imageKeys.map((imageKey) => () => downloader.downloadImage(imageKey)),
      ...files
        .filter(({ fileKey }) => {
          const error = downloader.store.getState().downloads[fileKey]?.error;
          return isRetry || !error || isTransientError(error);
        })
        .map((file) => () => downloader.downloadFile(file)),
    ];
    for (const task of tasks) {
      if (isStopped || !network.isOnline()) {
        return;
      }
      await task().catch(handleError);
    }
  }

  /** Resolves when required files are downloaded and the cache is clean. Never rejects. */
  async function run({ isRetry = false } = {}) {
    await recordStore.waitUntilLoaded();
    // Revoked files go at once, even while a long download is in progress.
    await cacheCleaner.cleanCache().catch(handleError);
    if (!queuedPass || isRetry) {
      queuedPass = runDownloadPass(async () => {
        queuedPass = null;
        await downloadRequiredFiles(isRetry).catch(handleError);
        await cacheCleaner.cleanCache().catch(handleError);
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
      recordStore.state.subscribe(schedule),
      context.sync.store.subscribe(schedule),
      subscribeToResume(context, () => run({ isRetry: true })),
    ];
    schedule();
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { run, schedule, start, stop };
}
