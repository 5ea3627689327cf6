import { getSyncSummary } from './syncSummary';

const IDLE_STATE = { status: 'idle', rejectedCount: 0, hasSyncedOnce: true };

it.each([
  ['synced', {}, 0],
  ['waiting', {}, 1],
  ['waiting', { hasSyncedOnce: false }, 0],
  ['rejected', { rejectedCount: 1 }, 1],
  ['offline', { status: 'offline', rejectedCount: 1 }, 1],
])('returns %s for %j with %i unsynced', (expected, changes, unsyncedCount) => {
  expect(getSyncSummary({ ...IDLE_STATE, ...changes }, unsyncedCount)).toBe(expected);
});
