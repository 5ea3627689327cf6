import { QueryClient, QueryObserver } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { reportPermanentError, reportStorageError } from '../errorReporting';

const LISTED_VERSION_VALUE = 'sharedVersion';

/**
 * Mirrors the documents shared with this account as `sharedDocument` records. Its query lives
 * outside React, so that a revoked document leaves the device whichever screen is open. A sync
 * starts a listing only when the server's shared version differs from that of the stored one.
 */
export function createSharedDocuments(context) {
  const { api, recordStore, records, sync, errorReporter } = context;
  const queryClient = new QueryClient();
  const enqueueReplacement = pLimit(1);
  const enqueueCheck = pLimit(1);
  let serverVersion;
  let unsubscribeFromSync = null;

  const hasUnreadableEntries = () =>
    recordStore.state.getState().unreadableIds.sharedDocument.size > 0;

  async function listAllPages(signal) {
    const documents = [];
    let page = { cursor: null, hasMore: true };
    while (page.hasMore && !signal.aborted) {
      page = await api.call('listShared', { cursor: page.cursor });
      documents.push(...page.documents);
    }
    return documents;
  }

  async function replaceRecords(documents, version) {
    const listedIds = new Set(documents.map(({ id }) => id));
    // Removals come first: they free space, and must not depend on a write that can fail.
    for (const { id } of recordStore.listRecords('sharedDocument')) {
      if (!listedIds.has(id)) {
        await records.removeSharedDocument(id);
      }
    }
    await records.applyServerRecords('sharedDocument', documents);
    // Unreadable entries are skipped, so the records do not match `version` while there are any.
    if (!hasUnreadableEntries()) {
      await recordStore.writeValue(LISTED_VERSION_VALUE, { version });
    }
  }

  async function mirrorListing({ signal }) {
    try {
      await recordStore.waitUntilLoaded();
      // A change during the listing leaves this version outdated, so the next sync lists again.
      const version = serverVersion;
      const documents = await listAllPages(signal);
      // Only a complete listing proves that a missing document is no longer shared.
      if (!signal.aborted) {
        await enqueueReplacement(replaceRecords, documents, version);
      }
      return documents.length;
    } catch (error) {
      if (!signal.aborted) {
        reportPermanentError(errorReporter, error);
      }
      throw error;
    }
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: ['sharedDocuments'],
    queryFn: mirrorListing,
    enabled: false,
    networkMode: 'always',
    retry: false,
    gcTime: Infinity,
  });
  // An observer tracks its query only while it has a listener.
  const unsubscribeFromQuery = observer.subscribe(() => undefined);

  /** Lists again, replacing a listing in progress. Never rejects; see `getQueryResult().error`. */
  async function refresh() {
    queryClient.cancelQueries();
    await observer.refetch();
  }

  async function isListingCurrent() {
    if (observer.getCurrentResult().isError || hasUnreadableEntries()) {
      return false;
    }
    return (await recordStore.readValue(LISTED_VERSION_VALUE))?.version === serverVersion;
  }

  async function refreshIfOutdated() {
    if (!(await isListingCurrent())) {
      await refresh();
    }
  }

  function start() {
    unsubscribeFromSync = sync.subscribeToSharedVersion(({ version }) => {
      serverVersion = version;
      enqueueCheck(refreshIfOutdated).catch((error) => reportStorageError(errorReporter, error));
    });
  }

  function stop() {
    unsubscribeFromSync?.();
    unsubscribeFromQuery();
    queryClient.clear();
  }

  return {
    refresh,
    /** Resolves once every listing that a sync has started so far has ended. */
    waitUntilIdle: () => enqueueCheck(() => undefined),
    getQueryResult: () => observer.getCurrentResult(),
    subscribe: observer.subscribe,
    start,
    stop,
  };
}
