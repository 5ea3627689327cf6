import chunk from 'lodash/chunk';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { AppError } from '../domain/errors';
import { createEncryptedStorage } from './encryptedStorage';
import { createEntryCache, STORED_TYPES } from './entryCache';

/** The name of the value that lists, by type, the ids to load before all others. */
export const STARTUP_IDS_VALUE = 'startupIds';

const READ_BATCH_SIZE = 250;

const getEntryName = (type, id) => `${type}/${id}`;
const getValueName = (name) => `value/${name}`;

/**
 * An account's records on this device, one encrypted storage key each. An entry is
 * `{ record, pending, local, lastMutationId }`; it is persisted before `state` shows it.
 */
export function createRecordStore({ storage, keychain, crypto, errorReporter, userId }) {
  const encryptedStorage = createEncryptedStorage({ storage, keychain, crypto, userId });
  const cache = createEntryCache();
  const { state } = cache;
  const enqueueTask = pLimit(1);
  let isClosed = false;
  let startupLoad = null;

  function runExclusively(task) {
    return enqueueTask(() => {
      if (isClosed) {
        throw new AppError('signed-out', 'The record store is closed');
      }
      return task();
    });
  }

  async function cacheEntries(type, ids) {
    const uncachedIds = ids.filter((id) => !cache.isCached(type, id));
    if (uncachedIds.length === 0) {
      return;
    }
    const names = uncachedIds.map((id) => getEntryName(type, id));
    const results = await encryptedStorage.readValues(names);
    results.forEach(({ value, error }, index) => {
      if (error) {
        cache.setReadError(type, uncachedIds[index], error);
      } else {
        cache.setEntry(type, uncachedIds[index], value);
      }
    });
    const firstError = results.find((result) => result.error)?.error;
    if (firstError) {
      errorReporter.report(firstError);
    }
  }

  /** The types are read concurrently: a read that waits behind a render delays the first row. */
  async function loadStartupRecords() {
    const [{ value: startupIds }] = await encryptedStorage.readValues([
      getValueName(STARTUP_IDS_VALUE),
    ]);
    const types = STORED_TYPES.filter((type) => startupIds?.[type]?.length > 0);
    await runExclusively(() =>
      Promise.all(types.map((type) => cacheEntries(type, startupIds[type]))),
    );
    types.forEach((type) => cache.publishType(type, 'partial'));
  }

  async function loadRemainingRecords() {
    const names = await encryptedStorage.listNames();
    for (const type of STORED_TYPES) {
      const prefix = getEntryName(type, '');
      const typeNames = names.filter((name) => name.startsWith(prefix));
      const ids = typeNames.map((name) => name.slice(prefix.length));
      for (const batch of chunk(ids, READ_BATCH_SIZE)) {
        await runExclusively(() => cacheEntries(type, batch));
      }
      cache.publishType(type, 'loaded');
    }
  }

  /** Loads the first screenful of each type, then the rest. A failure sets `loadError`. */
  async function load() {
    state.setState({ loadError: null });
    try {
      startupLoad = loadStartupRecords();
      await startupLoad;
      await loadRemainingRecords();
      state.setState({ isLoaded: true });
    } catch (error) {
      if (!isClosed) {
        errorReporter.report(error);
        state.setState({ loadError: error });
      }
    }
  }

  /** Resolves once the first screenful of each type has loaded, or has failed to. */
  async function waitForStartupRecords() {
    await Promise.allSettled([startupLoad]);
  }

  function waitUntilLoaded() {
    return new Promise((resolve) => {
      const resolveWhenLoaded = () => {
        if (state.getState().isLoaded) {
          unsubscribe();
          resolve();
        }
      };
      const unsubscribe = state.subscribe(resolveWhenLoaded);
      resolveWhenLoaded();
    });
  }

  /** A failed batch can have stored some rows, and a row that the cache lacks is never removed. */
  async function cacheWrittenEntries(type, updates) {
    const results = await encryptedStorage.readValues(
      updates.map(([id]) => getEntryName(type, id)),
    );
    const writtenUpdates = updates.filter(([, entry], index) =>
      isEqual(results[index].value, entry),
    );
    if (writtenUpdates.length > 0) {
      writtenUpdates.forEach(([id, entry]) => cache.setEntry(type, id, entry));
      cache.publishType(type);
    }
  }

  /**
   * Replaces each entry with `getNextEntry(entry, id, readError)`, in one storage call. A null
   * entry is absent, and returning the same entry writes nothing. With `defersAdditions`, a batch
   * of only new entries may stay out of `state` until `publishAdditions` is called.
   */
  function updateEntries(type, ids, getNextEntry, { defersAdditions = false } = {}) {
    return runExclusively(async () => {
      const { isLoaded } = state.getState();
      await cacheEntries(type, isLoaded ? ids.filter((id) => cache.getReadError(type, id)) : ids);
      const updates = ids
        .map((id) => [id, getNextEntry(cache.getEntry(type, id), id, cache.getReadError(type, id))])
        .filter(([id, entry]) => entry !== cache.getEntry(type, id));
      if (updates.length === 0) {
        return;
      }
      try {
        await encryptedStorage.writeValues(
          updates.map(([id, entry]) => [getEntryName(type, id), entry]),
        );
      } catch (error) {
        await cacheWrittenEntries(type, updates);
        throw error;
      }
      const isAddition = ([id]) =>
        cache.getEntry(type, id) === null && !cache.getReadError(type, id);
      const canDefer = defersAdditions && updates.every(isAddition);
      updates.forEach(([id, entry]) => cache.setEntry(type, id, entry));
      (canDefer ? cache.publishIfDoubled : cache.publishType)(type);
    });
  }

  /** Like `updateEntries` for one id, but rejects when the stored entry is unreadable. */
  function updateEntry(type, id, getNextEntry) {
    return updateEntries(type, [id], (entry, _id, readError) => {
      if (readError) {
        throw readError;
      }
      return getNextEntry(entry);
    });
  }

  // Names whose stored value has a newer format and must not be overwritten.
  const newerValueErrors = new Map();

  /** Values are derived data, so a corrupt one is reported and reads as absent. */
  function readValue(name) {
    return runExclusively(async () => {
      const [{ value, error }] = await encryptedStorage.readValues([getValueName(name)]);
      if (error?.code === 'storage-corrupt') {
        errorReporter.report(error);
        return null;
      }
      if (error?.code === 'newer-format') {
        newerValueErrors.set(name, error);
      }
      if (error) {
        throw error;
      }
      return value;
    });
  }

  function writeValue(name, value) {
    return runExclusively(() => {
      if (newerValueErrors.has(name)) {
        throw newerValueErrors.get(name);
      }
      return encryptedStorage.writeValues([[getValueName(name), value]]);
    });
  }

  /** Rejects all later operations and resolves once the running one has finished. */
  function close() {
    isClosed = true;
    return enqueueTask(() => undefined);
  }

  const listRecords = (type) => [...state.getState().records[type].values()];

  return {
    state,
    load,
    close,
    waitForStartupRecords,
    waitUntilLoaded,
    updateEntry,
    updateEntries,
    publishAdditions: cache.publishAdditions,
    readValue,
    writeValue,
    getDeviceKey: encryptedStorage.getDeviceKey,
    getEntry: cache.getEntry,
    hasEntry: (type, id) => cache.getEntry(type, id) !== null,
    getRecord: (type, id) => state.getState().records[type].get(id) ?? null,
    listRecords,
    listAllDocuments: () => listRecords('document').concat(listRecords('sharedDocument')),
  };
}
