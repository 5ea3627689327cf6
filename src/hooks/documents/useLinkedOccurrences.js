import { useMemo } from 'react';
import { listLinkedOccurrences } from '../../domain/documentLinks';
import { useCurrentTime } from '../useNow';
import { useRecords } from '../useRecords';

/** Returns `{ item, occurrence }` for the open tasks and upcoming events of `documentId`. */
export function useLinkedOccurrences(documentId) {
  const items = useRecords('item');
  const now = useCurrentTime();
  return useMemo(() => listLinkedOccurrences(items, documentId, now), [items, documentId, now]);
}
