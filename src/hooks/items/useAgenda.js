import { useEffect, useMemo, useState } from 'react';
import { buildAgenda, filterAgenda, getAgendaSegment } from '../../domain/agenda';
import { hasTag } from '../../domain/tags';
import { useCurrentTime } from '../useNow';
import { useLoadState, useRecords } from '../useRecords';
import { useServices } from '../useServices';
import { useTagFilter } from '../useTagFilter';

/** Returns the filtered agenda, and the selected segment and tag with their setters. */
export function useAgenda() {
  const { items: itemActions } = useServices();
  const items = useRecords('item');
  const isLoaded = useLoadState('item') === 'loaded';
  const now = useCurrentTime();
  const [segment, setSegment] = useState('today');
  const { tags, tag, setTag } = useTagFilter(items);

  const fullAgenda = useMemo(() => buildAgenda(items, now), [items, now]);
  const agenda = useMemo(() => filterAgenda(fullAgenda, tag), [fullAgenda, tag]);

  useEffect(
    () =>
      itemActions.subscribeToCreation(({ item }) => {
        setSegment(getAgendaSegment(item, now));
        setTag((current) => (current !== null && hasTag(item.tags, current) ? current : null));
      }),
    [itemActions, now, setTag],
  );

  return { agenda, isLoaded, hasItems: items.length > 0, segment, setSegment, tags, tag, setTag };
}
