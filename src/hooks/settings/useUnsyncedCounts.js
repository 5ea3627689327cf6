import { useMemo } from 'react';
import { useAllDocuments } from '../useRecords';
import { useSync } from '../useSync';

/** Returns how many changes and files exist only on this device. */
export function useUnsyncedCounts() {
  const changeCount = useSync((state) => state.pendingCount);
  const documents = useAllDocuments();
  const fileCount = useMemo(
    () => documents.filter((document) => document.local.upload).length,
    [documents],
  );
  return { changeCount, fileCount };
}
