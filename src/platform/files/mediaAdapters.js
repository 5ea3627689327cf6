import { createMediaStore } from './mediaStore';
import { createRangeClient } from './rangeClient';

/** The adapters that transfer files. They need no native module, so every entry can use them. */
export function createMediaAdapters(core) {
  return {
    mediaStore: createMediaStore(core),
    rangeClient: createRangeClient({ fetch: (url, options) => fetch(url, options) }),
  };
}
