import { useMemo, useState } from 'react';
import { searchDocuments } from '../../domain/search';
import { useDebouncedValue } from '../useDebouncedValue';
import { useCurrentDate } from '../useNow';
import { useSlicedPreparation } from '../useSlicedPreparation';
import { useDocumentSearchIndex } from './useDocumentSearchIndex';

const NO_FILTERS = { types: [], tags: [], folderIds: [], expiryStatuses: [] };

/** Holds the search text and filters of the Documents tab and returns the matching documents. */
export function useDocumentSearch(documents, folderNames) {
  const currentDate = useCurrentDate();
  const [text, setText] = useState('');
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const debouncedText = useDebouncedValue(text);
  const query = text === '' ? '' : debouncedText.trim();

  // A selected folder can be deleted, also from another device.
  const filters = useMemo(
    () => ({
      ...chosenFilters,
      folderIds: chosenFilters.folderIds.filter((folderId) => folderNames.has(folderId)),
    }),
    [chosenFilters, folderNames],
  );

  const searchIndex = useDocumentSearchIndex(documents, folderNames);
  // The index is built while the first query is being debounced.
  useSlicedPreparation(searchIndex.documents, searchIndex.getEntry, text !== '' && query === '');
  const results = useMemo(
    () => searchDocuments(searchIndex, { query, filters, currentDate }),
    [searchIndex, query, filters, currentDate],
  );

  // One folder is shown by its chip, as navigation, and does not count as a filter.
  const selectedFolderId = filters.folderIds.length === 1 ? filters.folderIds[0] : null;
  const activeFilters = Object.entries(filters)
    .filter(([name]) => name !== 'folderIds' || selectedFolderId === null)
    .flatMap(([name, values]) => values.map((value) => ({ name, value })));

  return {
    text,
    setText,
    query,
    filters,
    activeFilters,
    selectedFolderId,
    isNarrowed: query !== '' || activeFilters.length > 0,
    results,
    setFilter: (name, values) => setChosenFilters((current) => ({ ...current, [name]: values })),
    resetFilters: () => setChosenFilters(NO_FILTERS),
  };
}
