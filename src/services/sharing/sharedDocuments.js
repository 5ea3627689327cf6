import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { reportPermanentError } from '../errorReporting';
import { subscribeToResume } from '../subscribeToResume';

/**
 * Mirrors the documents shared with this account as `sharedDocument` records. Its query lives
 * outside React, so that a revoked document leaves the device whichever screen is open.
 */
export function createSharedDocuments(context) {
  const { api, recordStore, records, errorReporter } = context;
  const queryClient = new QueryClient();
  let unsubscribeFromResume = null;

  async function listAllPages(signal) {
    const documents = [];
    let page = { cursor: null, hasMore: true };
    while (page.hasMore && !signal.aborted) {
      page = await api.call('listShared', { cursor: page.cursor });
      documents.push(...page.documents);
    }
    return documents;
  }

  async function replaceRecords(documents) {
    const listedIds = new Set(documents.map(({ id }) => id));
    // Removals come first: they free space, and must not depend on a write that can fail.
    for (const { id } of recordStore.listRecords('sharedDocument')) {
      if (!listedIds.has(id)) {
        await records.removeSharedDocument(id);
      }
    }
    await records.applyServerRecords('sharedDocument', documents);
  }

  async function mirrorListing({ signal }) {
    try {
      await recordStore.waitUntilLoaded();
      const documents = await listAllPages(signal);
      // Only a complete listing proves that a missing document is no longer shared.
      if (!signal.aborted) {
        await replaceRecords(documents);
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

  function start() {
    unsubscribeFromResume = subscribeToResume(context, refresh);
    refresh();
  }

  function stop() {
    unsubscribeFromResume?.();
    unsubscribeFromQuery();
    queryClient.clear();
  }

  return {
    refresh,
    getQueryResult: () => observer.getCurrentResult(),
    subscribe: observer.subscribe,
    start,
    stop,
  };
}
