import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';
import { SEARCH_DEBOUNCE_MS } from '../domain/limits';

/** Returns `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs = SEARCH_DEBOUNCE_MS) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const publishValue = debounce(setDebouncedValue, delayMs);
    publishValue(value);
    return publishValue.cancel;
  }, [value, delayMs]);
  return debouncedValue;
}
