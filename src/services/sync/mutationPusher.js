import { getMutationCall, needsConflictCopy, setMutationError } from '../../domain/entry';
import { isTransientError } from '../../domain/errors';
import { resolveNoteConflict } from './noteConflicts';

// A few failing mutations block no others, but a lost connection ends the run.
const MAX_FAILURE_COUNT = 4;
const SESSION_ERROR_CODES = new Set(['signed-out', 'account-deleted']);

/** Sends the pending changes of every record type. */
export function createMutationPusher(context, { onWriteStored }) {
  const { api, recordStore, records, deviceId } = context;

  function isSendable(type, entry) {
    if (!entry?.pending || entry.pending.error !== null) {
      return false;
    }
    return entry.pending.isDeletion
      ? !records.isUndoable(type, entry.record.id)
      : !entry.pending.isHeld;
  }

  function listSendableEntries() {
    const { pendingEntries } = recordStore.state.getState();
    return pendingEntries.filter(({ type, entry }) => isSendable(type, entry));
  }

  /** Applies only while `mutationId` is the latest: a newer edit gets its own attempt. */
  function updateMutationError(type, id, mutationId, error) {
    return recordStore.updateEntry(type, id, (entry) =>
      entry?.pending && entry.lastMutationId === mutationId
        ? setMutationError(entry, error)
        : entry,
    );
  }

  async function pushMutation(type, id) {
    const entry = recordStore.getEntry(type, id);
    if (!isSendable(type, entry)) {
      return;
    }
    // The server would refuse this content, which may be the plaintext of a note now locked.
    if (needsConflictCopy(entry)) {
      await resolveNoteConflict(context, id);
      return;
    }
    const { name, input } = getMutationCall(type, entry, deviceId);
    let result;
    try {
      result = await api.call(name, input);
    } catch (error) {
      if (isTransientError(error) || SESSION_ERROR_CODES.has(error.code)) {
        throw error;
      }
      const { code, details } = error;
      await updateMutationError(type, id, input.mutationId, { code, details });
      return;
    }
    await records.applyServerRecord(type, result.record);
    onWriteStored(result.sequence);
  }

  /**
   * Sends until no entry that `isIncluded` is sendable, then throws the first failure that a retry
   * can fix. Calls are sequential because every write locks the account's sequence number.
   */
  async function pushMutations(isIncluded = () => true) {
    const errors = [];
    let batch = listSendableEntries().filter(isIncluded);
    while (batch.length > 0 && errors.length === 0) {
      for (const { type, id } of batch) {
        if (errors.length < MAX_FAILURE_COUNT) {
          await pushMutation(type, id).catch((error) => errors.push(error));
        }
      }
      batch = listSendableEntries().filter(isIncluded);
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  /** Finishes the conflict copies that a kill interrupted. It makes no call. */
  async function resolveNoteConflicts() {
    for (const { type, id } of listSendableEntries()) {
      if (needsConflictCopy(recordStore.getEntry(type, id))) {
        await resolveNoteConflict(context, id);
      }
    }
  }

  async function clearMutationErrors() {
    for (const { type, id, entry } of recordStore.state.getState().pendingEntries) {
      if (entry.pending.error !== null) {
        await updateMutationError(type, id, entry.lastMutationId, null);
      }
    }
  }

  return {
    pushMutations,
    resolveNoteConflicts,
    clearMutationErrors,
    hasSendableEntries: () => listSendableEntries().length > 0,
  };
}
