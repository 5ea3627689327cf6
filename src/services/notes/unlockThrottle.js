import { MAX_FAILED_UNLOCK_COUNT, UNLOCK_WAIT_MS } from '../../domain/noteLock';

const STORED_VALUE_NAME = 'noteUnlockAttempts';
const NO_FAILURES = { failureCount: 0, waitStartMs: null };

/**
 * Counts wrong passwords per salt, so that a note and its conflict copies share one count. A wait
 * follows the monotonic clock only, so changing the date neither shortens nor extends it.
 */
export function createUnlockThrottle({ clock, recordStore }) {
  const waitStartsMs = new Map();
  let attemptsBySalt = null;

  async function readAttempts(salt) {
    if (attemptsBySalt === null) {
      const stored = await recordStore.readValue(STORED_VALUE_NAME);
      attemptsBySalt ??= stored ?? {};
    }
    return attemptsBySalt[salt] ?? NO_FAILURES;
  }

  function writeAttempts() {
    return recordStore.writeValue(STORED_VALUE_NAME, attemptsBySalt);
  }

  function getRemainingWaitMs(salt, storedStartMs) {
    const monotonicMs = clock.getMonotonicMs();
    if (!waitStartsMs.has(salt)) {
      // A reboot resets the clock, and then only the time since that reset has certainly passed.
      waitStartsMs.set(salt, storedStartMs <= monotonicMs ? storedStartMs : 0);
    }
    return Math.max(0, waitStartsMs.get(salt) + UNLOCK_WAIT_MS - monotonicMs);
  }

  /** Resolves with `{ remainingWaitMs, remainingAttemptCount }`. */
  async function getStatus(salt) {
    const { failureCount, waitStartMs } = await readAttempts(salt);
    return {
      remainingWaitMs: waitStartMs === null ? 0 : getRemainingWaitMs(salt, waitStartMs),
      remainingAttemptCount: MAX_FAILED_UNLOCK_COUNT - failureCount,
    };
  }

  return {
    getStatus,

    async recordFailure(salt) {
      const failureCount = (await readAttempts(salt)).failureCount + 1;
      attemptsBySalt[salt] =
        failureCount < MAX_FAILED_UNLOCK_COUNT
          ? { failureCount, waitStartMs: null }
          : { failureCount: 0, waitStartMs: clock.getMonotonicMs() };
      waitStartsMs.delete(salt);
      await writeAttempts();
    },

    async clearFailures(salt) {
      if ((await readAttempts(salt)) !== NO_FAILURES) {
        delete attemptsBySalt[salt];
        await writeAttempts();
      }
    },
  };
}
