import { useMemo, useState } from 'react';
import { searchDocuments } from '../../domain/search';
import { groupByOwner } from '../../domain/sharedList';
import { useDocumentSearchIndex } from '../documents/useDocumentSearchIndex';
import { useDebouncedValue } from '../useDebouncedValue';

/** Holds the search text of the Shared tab and returns the matching list entries. */
export function useSharedSearch(documents) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text);

  const searchIndex = useDocumentSearchIndex(documents);
  const entries = useMemo(
    () => groupByOwner(searchDocuments(searchIndex, { query })),
    [searchIndex, query],
  );
  return { text, setText, entries };
}
