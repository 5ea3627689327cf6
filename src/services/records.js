import isEqual from 'lodash/isEqual';
import isMatch from 'lodash/isMatch';
import { createStore } from 'zustand/vanilla';
import { countRecords } from '../domain/accountLimits';
import {
  applyEdit,
  createEntry,
  markDeleted,
  markHeld,
  mergeServerRecord,
  unmarkDeleted,
} from '../domain/entry';
import { AppError } from '../domain/errors';
import { UNDO_TIMEOUT_MS, assertWithinLimit } from '../domain/limits';
import { RECORD_TYPES } from '../domain/recordTypes';
import { toTimestamp } from '../domain/time';

// Covers a tap on Undo while the toast is fading out.
const UNDO_GRACE_MS = 1000;

function replaceLocal(entry, local) {
  return isEqual(local, entry.local) ? entry : { ...entry, local };
}

/** The write operations on records. Each resolves once the change is on the device. */
export function createRecords({ recordStore, clock, user, deviceId }) {
  const undoTimers = new Map();
  const undoExpiries = createStore(() => ({}));
  const conflicts = createStore(() => ({}));

  function createNewEntry(type, id, changes, createdAt) {
    const writableFields = Object.keys(RECORD_TYPES[type].schema.shape);
    if (!writableFields.every((field) => field in changes)) {
      throw new AppError('not-found', `No ${type} with id ${id} to apply a partial change to`);
    }
    assertWithinLimit('accountRecordCount', countRecords(recordStore.state.getState().records) + 1);
    return createEntry({ id, ownerId: user.id, revision: 0, createdAt });
  }

  /**
   * Throws `conflict` when the record no longer has `expectedFields`. `local` is merged into the
   * device-only fields, and `isHeld` keeps a note on the device until it is locked.
   */
  async function saveRecord(type, id, changes, options = {}) {
    const { local, expectedFields = {}, isHeld = false } = options;
    const updatedAt = toTimestamp(clock.getNowMs());
    await recordStore.updateEntry(type, id, (storedEntry) => {
      if (storedEntry?.pending?.isDeletion) {
        throw new AppError('not-found', `The ${type} with id ${id} is deleted`);
      }
      const entry = storedEntry ?? createNewEntry(type, id, changes, updatedAt);
      if (!isMatch(entry.record, expectedFields)) {
        throw new AppError('conflict', `The ${type} with id ${id} differs from expectedFields`);
      }
      const editedEntry = applyEdit(type, entry, { changes, deviceId, updatedAt });
      return replaceLocal(isHeld ? markHeld(editedEntry) : editedEntry, {
        ...entry.local,
        ...local,
      });
    });
    return recordStore.getRecord(type, id);
  }

  function updateLocal(type, id, getNextLocal) {
    return recordStore.updateEntry(
      type,
      id,
      (entry) => entry && replaceLocal(entry, getNextLocal(entry.local)),
    );
  }

  function clearUndoTimer(key) {
    clearTimeout(undoTimers.get(key));
    return undoTimers.delete(key);
  }

  function startUndoTimer(key) {
    clearUndoTimer(key);
    const expireUndo = () => {
      undoTimers.delete(key);
      undoExpiries.setState({ key });
    };
    undoTimers.set(key, setTimeout(expireUndo, UNDO_TIMEOUT_MS + UNDO_GRACE_MS));
  }

  function deleteRecord(type, id, { isUndoable = false } = {}) {
    return recordStore.updateEntry(type, id, (entry) => {
      if (entry === null || entry.pending?.isDeletion) {
        return entry;
      }
      if (isUndoable) {
        startUndoTimer(`${type}/${id}`);
      }
      return markDeleted(entry, deviceId);
    });
  }

  /** Resolves with whether the record is back. */
  async function undoDeletion(type, id) {
    const key = `${type}/${id}`;
    await recordStore.updateEntry(type, id, (entry) => {
      if (!entry?.pending?.isDeletion || !undoTimers.has(key)) {
        return entry;
      }
      // Restarting the timer keeps the deletion unsent until this write has finished.
      startUndoTimer(key);
      return unmarkDeleted(entry);
    });
    return recordStore.getRecord(type, id) !== null;
  }

  /** Stores a record that a callable returned. A late result never revives a removed record. */
  function applyServerRecord(type, record, { updateLocal: getNextLocal = (local) => local } = {}) {
    return recordStore.updateEntry(type, record.id, (entry) => {
      if (entry === null) {
        return null;
      }
      // A permission changes without a new revision, so the listed one may be the later one.
      const isListed = type === 'sharedDocument' && record.revision === entry.record.revision;
      const mergedEntry = isListed ? entry : mergeServerRecord(type, entry, record, deviceId);
      return mergedEntry && replaceLocal(mergedEntry, getNextLocal(mergedEntry.local));
    });
  }

  /** Stores a page of records. Only a corrupt entry is replaced; other unreadable ones stay. */
  function applyServerRecords(type, serverRecords, options) {
    const recordsById = new Map(serverRecords.map((record) => [record.id, record]));
    const mergeRecord = (entry, id, readError) =>
      readError && readError.code !== 'storage-corrupt'
        ? entry
        : mergeServerRecord(type, entry, recordsById.get(id), deviceId);
    return recordStore.updateEntries(type, [...recordsById.keys()], mergeRecord, options);
  }

  return {
    saveRecord,
    updateLocal,
    deleteRecord,
    undoDeletion,
    applyServerRecord,
    applyServerRecords,
    removeSharedDocument: (id) => recordStore.updateEntry('sharedDocument', id, () => null),
    isUndoable: (type, id) => undoTimers.has(`${type}/${id}`),
    subscribeToUndoExpiry: undoExpiries.subscribe,
    subscribeToConflicts: conflicts.subscribe,
    announceConflict: conflicts.setState,
    stop: () => [...undoTimers.keys()].forEach(clearUndoTimer),
  };
}
