import { MINUTE_MS } from '../domain/time';

const MIN_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Calls `retry` after a delay that doubles with each `scheduleRetry` since the last `reset`. */
export function createBackoff(retry) {
  let failureCount = 0;
  let timer = null;

  const cancelRetry = () => clearTimeout(timer);

  function scheduleRetry() {
    cancelRetry();
    timer = setTimeout(retry, Math.min(MIN_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS));
    failureCount += 1;
  }

  function reset() {
    cancelRetry();
    failureCount = 0;
  }

  return { scheduleRetry, cancelRetry, reset };
}
