import { withGlobal } from '@sinonjs/fake-timers';

const FAKED_GLOBALS = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date'];

export function sleep(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns a promise that never settles, which is how a killed process sees every call. */
export function hangForever() {
  return new Promise(() => undefined);
}

/** Replaces the global timers. Time then passes only inside `runUntilSettled`. */
export function installVirtualTime(startMs) {
  const clock = withGlobal(globalThis).install({ now: startMs, toFake: FAKED_GLOBALS });

  /** Fires timers in order, draining microtasks after each, and settles like `promise`. */
  async function runUntilSettled(promise, timeoutMs) {
    const deadlineMs = clock.now + timeoutMs;
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await new Promise(setImmediate);
    while (!isSettled) {
      if (clock.countTimers() === 0 || clock.now > deadlineMs) {
        throw new Error(`An operation did not settle within ${timeoutMs} ms of virtual time`);
      }
      clock.next();
      await new Promise(setImmediate);
    }
    return promise;
  }

  return { runUntilSettled, uninstall: () => clock.uninstall() };
}
