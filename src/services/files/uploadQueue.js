import omit from 'lodash/omit';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getDocumentRecordType } from '../../domain/documentFile';
import { AppError, isTransientError } from '../../domain/errors';
import { reportStorageError } from '../errorReporting';
import { subscribeToChanges } from '../subscribeToChanges';
import { subscribeToResume } from '../subscribeToResume';

/**
 * Uploads the `local.upload` of own and shared documents, one at a time. The records are the queue,
 * so it survives restarts. `store.progress[fileKey]` is the fraction sent of the active upload.
 */
export function createUploadQueue(context) {
  const { recordStore, records, sync, network, errorReporter, uploadBuilder, uploadTransfer } =
    context;
  const store = createStore(() => ({ progress: {} }));
  const runExclusively = pLimit(1);
  const committedKeys = new Set();
  let queuedPass = null;
  let isRetryRequested = true;
  let isStopped = false;
  let unsubscribers = [];

  const handleError = (error) => reportStorageError(errorReporter, error);

  function listPendingDocuments() {
    return recordStore.listAllDocuments().filter((document) => document.local.upload);
  }

  function isCurrentUpload(document) {
    const currentDocument = recordStore.getRecord(getDocumentRecordType(document), document.id);
    return !isStopped && currentDocument?.local.upload?.fileKey === document.local.upload.fileKey;
  }

  /** Returns an updater of `local` that applies `update` only to the upload of `document`. */
  function createUpdater(document, update) {
    return (local) =>
      local.upload?.fileKey === document.local.upload.fileKey ? update(local) : local;
  }

  function updateLocal(document, update) {
    const type = getDocumentRecordType(document);
    return records.updateLocal(type, document.id, createUpdater(document, update));
  }

  const removeUpload = (local) => omit(local, 'upload');

  function setError(document, error) {
    return updateLocal(document, (local) => ({ ...local, upload: { ...local.upload, error } }));
  }

  async function uploadDocument(document) {
    const { upload } = document.local;
    const onProgress = (fraction) => store.setState({ progress: { [upload.fileKey]: fraction } });
    function assertCurrent() {
      if (!isCurrentUpload(document)) {
        throw new AppError('cancelled', 'The upload was replaced or its document deleted');
      }
    }
    try {
      onProgress(0);
      const record = await uploadTransfer.sendUpload(upload, {
        expectedFileKey: document.fileKey ?? null,
        onProgress,
        assertCurrent,
      });
      await records.applyServerRecord(getDocumentRecordType(document), record, {
        updateLocal: createUpdater(document, removeUpload),
      });
    } catch (error) {
      handleError(error);
      const isWaiting =
        error.code === 'cancelled' || (isTransientError(error) && !network.isOnline());
      if (isCurrentUpload(document) && !isWaiting) {
        const { code = 'unavailable', details = {} } = error instanceof AppError ? error : {};
        await setError(document, { code, details });
      }
    } finally {
      store.setState({ progress: {} });
    }
  }

  /** The server accepts a file only after its document, so a failed sync fails the upload. */
  async function propagateSyncFailure(document) {
    const { status, error } = sync.store.getState();
    const syncError = document.syncError ?? (status === 'failed' ? error : null);
    if (syncError && !document.local.upload.error) {
      await setError(document, {
        code: syncError.code,
        details: syncError.details,
        isSyncError: true,
      });
    }
  }

  async function processDocument(document, isRetry) {
    const { error } = document.local.upload;
    if (document.revision === 0) {
      await propagateSyncFailure(document);
    } else if (!error || error.isSyncError || (isRetry && isTransientError(error))) {
      if (error) {
        await setError(document, null);
      }
      await uploadDocument(document);
    }
  }

  async function processQueue() {
    await recordStore.waitUntilLoaded();
    queuedPass = null;
    const isRetry = isRetryRequested;
    isRetryRequested = false;
    for (const pendingDocument of listPendingDocuments()) {
      const type = getDocumentRecordType(pendingDocument);
      // Earlier uploads take time, during which this record may have changed.
      const document = recordStore.getRecord(type, pendingDocument.id);
      if (!isStopped && network.isOnline() && document?.local.upload) {
        await processDocument(document, isRetry).catch(handleError);
      }
    }
  }

  /** Resolves when every upload that can proceed has finished or failed. Never rejects. */
  function run() {
    queuedPass ??= runExclusively(processQueue).catch(handleError);
    return queuedPass;
  }

  function handleDocumentsChange() {
    const uploads = listPendingDocuments().map(({ local }) => local.upload);
    for (const upload of uploads.filter(({ fileKey }) => !committedKeys.has(fileKey))) {
      committedKeys.add(upload.fileKey);
      uploadBuilder.commitUpload(upload).catch(handleError);
    }
    if (uploads.length > 0) {
      run();
    }
  }

  async function retry(document) {
    if (document.revision === 0) {
      await Promise.all([sync.retry(), setError(document, null)]);
    } else {
      await setError(document, null);
    }
    await run();
  }

  /** Drops the pending upload of `document`, which then shows the server's file again. */
  function cancel(document) {
    return updateLocal(document, removeUpload);
  }

  function start() {
    unsubscribers = [
      subscribeToChanges(
        recordStore.state,
        (state) => [state.records.document, state.records.sharedDocument],
        handleDocumentsChange,
      ),
      sync.store.subscribe(({ status }) => status === 'failed' && run()),
      subscribeToResume(context, () => {
        isRetryRequested = true;
        run();
      }),
    ];
    run();
  }

  function stop() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { store, run, retry, cancel, start, stop };
}
