import { useMemo, useState } from 'react';
import { filterNotes, getNoteSearchText, sortNotes } from '../../domain/noteList';
import { useDebouncedValue } from '../useDebouncedValue';
import { useLoadState, useRecords } from '../useRecords';
import { useSlicedPreparation } from '../useSlicedPreparation';
import { useTagFilter } from '../useTagFilter';

/** Returns the sorted notes that match the search text and tag, with the setters of both. */
export function useNoteList() {
  const allNotes = useRecords('note');
  const isLoaded = useLoadState('note') === 'loaded';
  const [query, setQuery] = useState('');
  const { tags, tag, setTag } = useTagFilter(allNotes);
  const debouncedQuery = useDebouncedValue(query);

  const sortedNotes = useMemo(() => sortNotes(allNotes), [allNotes]);
  useSlicedPreparation(allNotes, getNoteSearchText, query !== '' && debouncedQuery === '');
  const notes = useMemo(
    () => filterNotes(sortedNotes, { query: debouncedQuery, tag }),
    [sortedNotes, debouncedQuery, tag],
  );

  return {
    notes,
    isLoaded,
    hasNotes: allNotes.length > 0,
    isSearching: debouncedQuery.trim() !== '',
    query,
    setQuery,
    tags,
    tag,
    setTag,
  };
}
