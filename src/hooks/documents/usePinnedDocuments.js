import { useMemo } from 'react';
import { listPinnedDocuments } from '../../domain/documentList';
import { useRecords } from '../useRecords';

/** Returns the pinned documents, own and shared, in card order. */
export function usePinnedDocuments() {
  const ownDocuments = useRecords('document');
  const sharedDocuments = useRecords('sharedDocument');
  return useMemo(
    () => listPinnedDocuments(ownDocuments.concat(sharedDocuments)),
    [ownDocuments, sharedDocuments],
  );
}
