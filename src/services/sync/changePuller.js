import { RECORD_TYPES } from '../../domain/recordTypes';
import { toTimestamp } from '../../domain/time';

const CHECKPOINT_VALUE = 'syncCheckpoint';
const INITIAL_CHECKPOINT = { cursor: 0, completedAt: null };

/** Downloads the account's changes, page by page, from a persisted cursor. */
export function createChangePuller({ api, recordStore, records, clock }, { onSharedVersion }) {
  let checkpoint = null;

  function hasUnreadableEntries() {
    return Object.values(recordStore.state.getState().unreadableIds).some((ids) => ids.size > 0);
  }

  /** Resolves with when a pull last completed, or null when none has. */
  async function loadCheckpoint() {
    if (checkpoint === null) {
      const storedCheckpoint =
        (await recordStore.readValue(CHECKPOINT_VALUE)) ?? INITIAL_CHECKPOINT;
      // Pulling from the start restores corrupt entries from the server.
      checkpoint = hasUnreadableEntries() ? { ...storedCheckpoint, cursor: 0 } : storedCheckpoint;
    }
    return checkpoint.completedAt;
  }

  async function saveCheckpoint({ cursor, hasMore }) {
    if (cursor === checkpoint.cursor && checkpoint.completedAt !== null) {
      return;
    }
    const completedAt = hasMore ? checkpoint.completedAt : toTimestamp(clock.getNowMs());
    // Changes to unreadable entries are skipped, so the stored cursor must not move past them.
    if (!hasUnreadableEntries()) {
      await recordStore.writeValue(CHECKPOINT_VALUE, { cursor, completedAt });
    }
    checkpoint = { cursor, completedAt };
  }

  async function pullPages() {
    let page;
    do {
      page = await api.call('listChanges', { cursor: checkpoint.cursor });
      onSharedVersion(page.sharedVersion);
      for (const type of Object.keys(RECORD_TYPES)) {
        const typeChanges = page.changes.filter((change) => change.type === type);
        await records.applyServerRecords(
          type,
          typeChanges.map((change) => change.record),
          { defersAdditions: page.hasMore },
        );
      }
      await saveCheckpoint(page);
    } while (page.hasMore);
  }

  /**
   * Moves the cursor past this device's own write, whose record is stored, unless another write
   * came first. The next pull then does not download that record again.
   */
  function skipOwnChange(sequence) {
    if (sequence === checkpoint.cursor + 1) {
      checkpoint = { ...checkpoint, cursor: sequence };
    }
  }

  return {
    loadCheckpoint,
    pullChanges: () => pullPages().finally(recordStore.publishAdditions),
    skipOwnChange,
  };
}
