import { countCalls } from './countCalls';

/** A settable clock. It follows real time, or stands still between changes when given `nowMs`. */
export function createFakeClock({ nowMs, timeZone = 'Europe/Lisbon' } = {}) {
  const isFrozen = nowMs !== undefined;
  const createdAtMs = Date.now();
  let currentTimeZone = timeZone;
  let advancedMs = 0;
  let originMs = nowMs ?? createdAtMs;

  function getMonotonicMs() {
    return advancedMs + (isFrozen ? 0 : Date.now() - createdAtMs);
  }

  return {
    ...countCalls({
      getNowMs: () => originMs + getMonotonicMs(),
      getTimeZone: () => currentTimeZone,
      getMonotonicMs,
    }),
    /** Lets time pass: both the wall clock and the monotonic clock move. */
    advance(durationMs) {
      advancedMs += durationMs;
    },
    /** Changes the wall clock only, as the system settings do. */
    setNowMs(epochMs) {
      originMs = epochMs - getMonotonicMs();
    },
    setTimeZone(zone) {
      currentTimeZone = zone;
    },
  };
}
