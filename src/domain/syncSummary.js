/**
 * Returns the one word that describes the sync state to the user: 'syncing', 'offline', 'failed',
 * 'rejected', 'waiting' or 'synced'. `unsyncedCount` counts pending changes and uploads.
 */
export function getSyncSummary({ status, rejectedCount, hasSyncedOnce }, unsyncedCount) {
  if (status !== 'idle') {
    return status;
  }
  if (rejectedCount > 0) {
    return 'rejected';
  }
  return unsyncedCount > 0 || !hasSyncedOnce ? 'waiting' : 'synced';
}
