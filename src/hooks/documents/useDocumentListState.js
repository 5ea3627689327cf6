import { useLoadState, useRecordState } from '../useRecords';
import { useSync } from '../useSync';

/**
 * Returns what a list without rows means: 'loading' until the device and the first sync have
 * answered, 'unavailable' when either has failed, and otherwise 'ready'.
 */
export function useDocumentListState() {
  const isLoaded = useLoadState('document') === 'loaded';
  const hasLoadError = useRecordState((state) => state.loadError !== null);
  const firstSyncState = useSync(({ hasSyncedOnce, error }) => {
    if (hasSyncedOnce) {
      return 'ready';
    }
    return error ? 'unavailable' : 'loading';
  });

  if (!isLoaded) {
    return hasLoadError ? 'unavailable' : 'loading';
  }
  return firstSyncState;
}
