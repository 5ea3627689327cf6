import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import { HOUR_MS } from '../../../src/domain/time';
import { getRateLimitsRef } from '../common/references';
import { FORMAT_VERSION, readOne } from '../common/storedFormat';

/**
 * Counts one attempt, or throws `rate-limited` if the caller made `LIMITS[limit]` in the last hour.
 * It reads and then writes, so call it after the other reads of `transaction`.
 */
export async function countAttempt(transaction, { firestore, userId, nowMs }, limit) {
  const ref = getRateLimitsRef(firestore, userId).doc(limit);
  const stored = await readOne(transaction, ref);
  const attemptTimesMs = (stored?.attemptTimesMs ?? []).filter((ms) => ms > nowMs - HOUR_MS);
  if (attemptTimesMs.length >= LIMITS[limit]) {
    const retryAfterSeconds = Math.ceil((attemptTimesMs[0] + HOUR_MS - nowMs) / 1000);
    throw new AppError('rate-limited', `${limit} has reached ${LIMITS[limit]}`, {
      details: { limit, retryAfterSeconds },
    });
  }
  transaction.set(ref, {
    formatVersion: FORMAT_VERSION,
    attemptTimesMs: [...attemptTimesMs, nowMs],
  });
}
