import { createStore } from 'zustand/vanilla';

/** The stored record types, in load order. */
export const STORED_TYPES = ['folder', 'document', 'sharedDocument', 'item', 'note'];

function mapTypes(createValue) {
  return Object.fromEntries(STORED_TYPES.map((type) => [type, createValue()]));
}

function toVisibleRecord({ record, pending, local }) {
  return {
    ...record,
    local,
    isPending: pending !== null,
    isHeld: pending?.isHeld ?? false,
    syncError: pending?.error ?? null,
  };
}

/**
 * The in-memory copy of the stored entries. Changes reach `state` only on `publishType`, so that a
 * batch of any size causes one render.
 */
export function createEntryCache() {
  const entries = mapTypes(() => new Map());
  const visibleRecords = mapTypes(() => new Map());
  const readErrors = mapTypes(() => new Map());
  const pendingEntries = new Map();

  const state = createStore(() => ({
    records: mapTypes(() => new Map()),
    loadStates: mapTypes(() => 'loading'),
    unreadableIds: mapTypes(() => new Set()),
    pendingEntries: [],
    isLoaded: false,
    loadError: null,
  }));

  /** `entry` is null for an id that is known to be absent. */
  function setEntry(type, id, entry) {
    entries[type].set(id, entry);
    readErrors[type].delete(id);
    if (entry === null || entry.pending?.isDeletion) {
      visibleRecords[type].delete(id);
    } else {
      visibleRecords[type].set(id, toVisibleRecord(entry));
    }
    if (entry?.pending) {
      pendingEntries.set(`${type}/${id}`, { type, id, entry });
    } else {
      pendingEntries.delete(`${type}/${id}`);
    }
  }

  function publishType(type, loadState = state.getState().loadStates[type]) {
    state.setState(({ records, loadStates, unreadableIds }) => ({
      records: { ...records, [type]: new Map(visibleRecords[type]) },
      loadStates: { ...loadStates, [type]: loadState },
      unreadableIds: { ...unreadableIds, [type]: new Set(readErrors[type].keys()) },
      pendingEntries: [...pendingEntries.values()],
    }));
  }

  const countUnpublished = (type) =>
    visibleRecords[type].size - state.getState().records[type].size;

  /**
   * Publishes added records once they double the type's count. Subscribers process a whole type on
   * each change, so publishing every page of a long download would take quadratic time.
   */
  function publishIfDoubled(type) {
    if (countUnpublished(type) >= state.getState().records[type].size) {
      publishType(type);
    }
  }

  function publishAdditions() {
    STORED_TYPES.filter((type) => countUnpublished(type) > 0).forEach((type) => publishType(type));
  }

  return {
    state,
    setEntry,
    publishType,
    publishIfDoubled,
    publishAdditions,
    isCached: (type, id) => entries[type].has(id),
    getEntry: (type, id) => entries[type].get(id) ?? null,
    getReadError: (type, id) => readErrors[type].get(id) ?? null,
    setReadError: (type, id, error) => readErrors[type].set(id, error),
  };
}
