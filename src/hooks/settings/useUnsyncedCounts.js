import { useMemo } from 'react';
import { useRecords } from '../useRecords';
import { useSync } from '../useSync';

/** Returns how many changes and files exist only on this device. */
export function useUnsyncedCounts() {
  const changeCount = useSync((state) => state.pendingCount);
  const documents = useRecords('document');
  const sharedDocuments = useRecords('sharedDocument');
  const fileCount = useMemo(
    () => [...documents, ...sharedDocuments].filter((document) => document.local.upload).length,
    [documents, sharedDocuments],
  );
  return { changeCount, fileCount };
}
