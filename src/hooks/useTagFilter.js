import { useMemo, useState } from 'react';
import { collectTags, hasTag } from '../domain/tags';

/** Returns the `tags` of `records`, the selected `tag` (or null) and `setTag`. */
export function useTagFilter(records) {
  const [selectedTag, setTag] = useState(null);
  const tags = useMemo(() => collectTags(records), [records]);
  // A tag whose last record is gone has no chip left to clear it with.
  const tag = selectedTag !== null && hasTag(tags, selectedTag) ? selectedTag : null;
  return { tags, tag, setTag };
}
