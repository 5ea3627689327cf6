import { useEffect } from 'react';

const SLICE_MS = 8;

/**
 * While `isEnabled`, calls `prepareRecord(record, index)` for each of `records`, a few milliseconds
 * at a time, so that filling a cache delays no keystroke.
 */
export function useSlicedPreparation(records, prepareRecord, isEnabled) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let index = 0;
    let timer = setTimeout(prepareSlice);

    function prepareSlice() {
      const endMs = Date.now() + SLICE_MS;
      for (; index < records.length && Date.now() < endMs; index += 1) {
        prepareRecord(records[index], index);
      }
      if (index < records.length) {
        timer = setTimeout(prepareSlice);
      }
    }
    return () => clearTimeout(timer);
  }, [records, prepareRecord, isEnabled]);
}
