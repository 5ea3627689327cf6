import clamp from 'lodash/clamp';
import { MAX_FAILED_UNLOCK_COUNT, UNLOCK_WAIT_MS } from '../../domain/noteLock';

const STORED_VALUE_NAME = 'noteUnlockAttempts';
const NO_FAILURES = { failureCount: 0, waitEndsAtMs: null };

/**
 * Counts wrong passwords per salt, so that a note and its conflict copies share one count. While
 * the app runs, a wait follows the monotonic clock. After a restart only the wall clock is left,
 * and the remainder is capped so that a clock set back cannot extend the wait without bound.
 */
export function createUnlockThrottle({ clock, recordStore }) {
  const monotonicDeadlines = new Map();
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

  function startWait(salt, durationMs) {
    monotonicDeadlines.set(salt, clock.getMonotonicMs() + durationMs);
  }

  /** Resolves with `{ remainingWaitMs, remainingAttemptCount }`. */
  async function getStatus(salt) {
    const { failureCount, waitEndsAtMs } = await readAttempts(salt);
    if (waitEndsAtMs !== null && !monotonicDeadlines.has(salt)) {
      startWait(salt, clamp(waitEndsAtMs - clock.getNowMs(), 0, UNLOCK_WAIT_MS));
    }
    const remainingWaitMs =
      waitEndsAtMs === null
        ? 0
        : Math.max(0, monotonicDeadlines.get(salt) - clock.getMonotonicMs());
    return { remainingWaitMs, remainingAttemptCount: MAX_FAILED_UNLOCK_COUNT - failureCount };
  }

  return {
    getStatus,

    async recordFailure(salt) {
      const failureCount = (await readAttempts(salt)).failureCount + 1;
      if (failureCount < MAX_FAILED_UNLOCK_COUNT) {
        attemptsBySalt[salt] = { failureCount, waitEndsAtMs: null };
      } else {
        attemptsBySalt[salt] = { failureCount: 0, waitEndsAtMs: clock.getNowMs() + UNLOCK_WAIT_MS };
        startWait(salt, UNLOCK_WAIT_MS);
      }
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
