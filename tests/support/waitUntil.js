import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves with the first truthy result of `getResult`, which may be asynchronous. */
export async function waitUntil(getResult, { timeoutMs = 60_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await getResult();
    if (result) {
      return result;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`The condition was not met within ${timeoutMs} ms: ${getResult}`);
}
