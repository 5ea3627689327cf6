import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { normalizeSearchText } from './searchText';

/** Returns the list entries of the Shared tab: per owner, by name, a header and its `documents`. */
export function groupByOwner(documents) {
  const groups = sortBy(Object.values(groupBy(documents, 'ownerId')), ([{ ownerName }]) =>
    normalizeSearchText(ownerName),
  );
  return groups.flatMap((group) => {
    const [{ ownerId, ownerName, ownerEmail }] = group;
    return [
      { kind: 'owner', key: ownerId, ownerName, ownerEmail },
      ...group.map((document, index) => ({
        kind: 'document',
        key: document.id,
        document,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ];
  });
}
