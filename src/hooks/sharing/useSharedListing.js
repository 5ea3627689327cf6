import { useSyncExternalStore } from 'react';
import { useServices } from '../useServices';

/** Returns the query result of the latest listing of shared documents. */
export function useSharedListing() {
  const { sharedDocuments } = useServices();
  return useSyncExternalStore(sharedDocuments.subscribe, sharedDocuments.getQueryResult);
}
