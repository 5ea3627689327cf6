import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from './useServices';

export const DOCUMENT_RECORD_TYPES = ['document', 'sharedDocument'];

export function useRecordState(selector) {
  return useStore(useServices().recordStore.state, selector);
}

export function useRecords(type) {
  const recordMap = useRecordState((state) => state.records[type]);
  return useMemo(() => [...recordMap.values()], [recordMap]);
}

export function useRecord(type, id) {
  return useRecordState((state) => state.records[type].get(id) ?? null);
}

/** Returns 'loading', 'partial' (only the first screenful is there) or 'loaded'. */
export function useLoadState(type) {
  return useRecordState((state) => state.loadStates[type]);
}

/** Returns the user's own documents, followed by those shared with the user. */
export function useAllDocuments() {
  const ownDocuments = useRecords('document');
  const sharedDocuments = useRecords('sharedDocument');
  return useMemo(() => ownDocuments.concat(sharedDocuments), [ownDocuments, sharedDocuments]);
}

/** Returns the user's own document or the shared document with this id. */
export function useDocument(id) {
  return useRecordState(
    ({ records }) => records.document.get(id) ?? records.sharedDocument.get(id) ?? null,
  );
}
