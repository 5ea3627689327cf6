import { useMemo } from 'react';
import { listPinnedDocuments } from '../../domain/documentList';
import { useAllDocuments } from '../useRecords';

/** Returns the pinned documents, own and shared, in card order. */
export function usePinnedDocuments() {
  const documents = useAllDocuments();
  return useMemo(() => listPinnedDocuments(documents), [documents]);
}
