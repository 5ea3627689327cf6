import { useState } from 'react';

/**
 * Returns whether `record`, the record with `id`, has been present since mount. An editor uses it
 * to stay open, with the user's input, when another device deletes the record.
 */
export function useHasExisted(id, record) {
  const [seenId, setSeenId] = useState(null);
  if (record && seenId !== id) {
    setSeenId(id);
  }
  return Boolean(record) || seenId === id;
}
