import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import pLimit from 'p-limit';
import { getDisplayedFile, getRecordReference, listFileKeys } from '../../domain/documentFile';
import { listRequiredDocuments, selectEvictions } from '../../domain/fileRetention';
import { FILE_CACHE_BUDGET_BYTES } from '../../domain/limits';
import { getLocalDate } from '../../domain/time';
import { reportStorageError } from '../errorReporting';
import { isStagedKey, isStagedKeyExpired } from './stagedKeys';

/** Removes files that nothing refers to and evicts the optional ones that exceed the budget. */
export function createCacheCleaner(context) {
  const { user, recordStore, fileCache, cacheHistory, clock, errorReporter } = context;
  const runExclusively = pLimit(1);
  // Keys of downloads in progress, and of uploads that no record refers to yet.
  const reservedKeys = new Set();

  function getRequiredDocuments() {
    return listRequiredDocuments({
      documents: recordStore.listAllDocuments(),
      items: recordStore.listRecords('item'),
      currentDate: getLocalDate(clock.getNowMs(), clock.getTimeZone()),
    });
  }

  /** A revocation also ends the reservation of an upload whose save failed. */
  function isReserved({ fileKey, isPartial }) {
    if (!reservedKeys.has(fileKey)) {
      return false;
    }
    const { type, id } = getRecordReference(fileKey, user.id);
    return isPartial || type === 'document' || recordStore.hasEntry(type, id);
  }

  function hasCompleteEntry(entries, file) {
    return entries.some((entry) => entry.fileKey === file?.fileKey && !entry.isPartial);
  }

  /** Returns the keys that `document` needs, with its old file until the new one has arrived. */
  function listReferencedKeys(document, entries) {
    const file = getDisplayedFile(document);
    const supersededFile = hasCompleteEntry(entries, file)
      ? null
      : cacheHistory.getEntry(document.id)?.file;
    return [file, document, supersededFile].flatMap(listFileKeys);
  }

  /** Returns the cache entries that are `unreferenced`, and the others as groups per document. */
  async function classifyEntries() {
    await recordStore.waitUntilLoaded();
    await cacheHistory.load();
    const allEntries = await fileCache.listEntries();
    const { unreadableIds } = recordStore.state.getState();
    const [stagedEntries, entries] = partition(allEntries, ({ fileKey }) => isStagedKey(fileKey));
    const nowMs = clock.getNowMs();
    const unreferenced = stagedEntries.filter(({ fileKey }) => isStagedKeyExpired(fileKey, nowMs));
    const requiredIds = new Set(getRequiredDocuments().map(({ id }) => id));
    // An item that could not be read may link to any document.
    const canEvict = unreadableIds.item.size === 0;
    const groups = [];

    const entriesById = groupBy(
      entries.filter((entry) => !isReserved(entry)),
      ({ fileKey }) => getRecordReference(fileKey, user.id).id,
    );
    for (const documentEntries of Object.values(entriesById)) {
      const { type, id } = getRecordReference(documentEntries[0].fileKey, user.id);
      const document = recordStore.getRecord(type, id);
      if (document) {
        const referencedKeys = listReferencedKeys(document, documentEntries);
        const [keptEntries, obsoleteEntries] = partition(documentEntries, ({ fileKey }) =>
          referencedKeys.includes(fileKey),
        );
        unreferenced.push(...obsoleteEntries);
        const isEvictable = canEvict && !requiredIds.has(id);
        groups.push({ id, document, entries: keptEntries, isEvictable });
      } else if (recordStore.hasEntry(type, id) || unreadableIds[type].has(id)) {
        groups.push({ id, entries: documentEntries, isEvictable: false });
      } else {
        unreferenced.push(...documentEntries);
      }
    }
    return { allEntries, unreferenced, groups };
  }

  function listEvictionCandidates(groups) {
    return groups
      .filter(({ isEvictable }) => isEvictable)
      .map(({ id, entries }) => ({
        entries,
        sizeBytes: sumBy(entries, 'sizeBytes'),
        usedAtMs: cacheHistory.getEntry(id)?.usedAtMs ?? 0,
      }));
  }

  async function updateHistory(groups) {
    for (const { id, document, entries } of groups) {
      const file = document && getDisplayedFile(document);
      const isNewFile = file?.fileKey !== cacheHistory.getEntry(id)?.file.fileKey;
      if (isNewFile && hasCompleteEntry(entries, file)) {
        await cacheHistory.recordUse(id, file);
      }
    }
    cacheHistory.removeOtherEntries(new Set(groups.map(({ id }) => id)));
  }

  /**
   * Removes unreferenced files, then evicts until the optional ones fit `budgetBytes`. Resolves with
   * `hasDeferredRemoval`: whether files remain of a record that is being deleted or is unreadable.
   */
  function cleanCache(budgetBytes = FILE_CACHE_BUDGET_BYTES) {
    return runExclusively(async () => {
      const { unreferenced, groups } = await classifyEntries();
      await updateHistory(groups);
      const evictions = selectEvictions(listEvictionCandidates(groups), budgetBytes);
      for (const { fileKey } of [...unreferenced, ...evictions.flatMap(({ entries }) => entries)]) {
        await fileCache.removeFile(fileKey);
      }
      await cacheHistory.save();
      return { hasDeferredRemoval: groups.some(({ document }) => !document) };
    });
  }

  async function getUsage() {
    const { allEntries, groups } = await classifyEntries();
    return {
      totalBytes: sumBy(allEntries, 'sizeBytes'),
      clearableBytes: sumBy(listEvictionCandidates(groups), 'sizeBytes'),
    };
  }

  /** Runs `write`, and on a full disk runs it once more after evicting the optional files. */
  async function retryOnFullDisk(write) {
    try {
      return await write();
    } catch (error) {
      if (error.code !== 'storage-full') {
        throw error;
      }
      // The history may not fit on the disk either, which must not prevent the second attempt.
      await cleanCache(0).catch((cleanError) => reportStorageError(errorReporter, cleanError));
      return write();
    }
  }

  return {
    cleanCache,
    getUsage,
    getRequiredDocuments,
    retryOnFullDisk,
    reserveKeys: (fileKeys) => fileKeys.forEach((fileKey) => reservedKeys.add(fileKey)),
    releaseKeys: (fileKeys) => fileKeys.forEach((fileKey) => reservedKeys.delete(fileKey)),
  };
}
