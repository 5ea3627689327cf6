import { useMemo, useState } from 'react';
import { sortDocuments } from '../../domain/documentList';
import { searchDocuments } from '../../domain/search';
import { groupByOwner } from '../../domain/sharedList';
import { useDocumentSearchIndex } from '../documents/useDocumentSearchIndex';
import { useDebouncedValue } from '../useDebouncedValue';
import { useCurrentDate } from '../useNow';

/** Holds the search text of the Shared tab and returns the matching list entries. */
export function useSharedSearch(documents) {
  const currentDate = useCurrentDate();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text);
  const sortedDocuments = useMemo(
    () => sortDocuments(documents, currentDate),
    [documents, currentDate],
  );
  const searchIndex = useDocumentSearchIndex(sortedDocuments);
  const entries = useMemo(
    () => groupByOwner(searchDocuments(searchIndex, { query })),
    [searchIndex, query],
  );
  return { text, setText, entries };
}
