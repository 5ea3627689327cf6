import { useMemo } from 'react';
import { listLinkedOccurrences } from '../../domain/documentLinks';
import { useNowMs, useTimeZone } from '../useNow';
import { useRecords } from '../useRecords';

/** Returns `{ item, occurrence }` for the open tasks and upcoming events of `documentId`. */
export function useLinkedOccurrences(documentId) {
  const items = useRecords('item');
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  return useMemo(
    () => listLinkedOccurrences(items, documentId, { nowMs, timeZone }),
    [items, documentId, nowMs, timeZone],
  );
}
