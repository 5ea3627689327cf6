import { act } from '@testing-library/react-native';

const MIN_HELD_DELAY_MS = 1000;

const heldTimers = new Set();

/**
 * Keeps every `setTimeout` of a second or more from firing by itself. Otherwise a toast's expiry, an
 * automatic retry or a call timeout would overtake the next step of a test on a slow machine.
 */
export function holdLongTimers() {
  const { setTimeout, clearTimeout } = globalThis;

  beforeEach(() => {
    globalThis.setTimeout = (callback, delayMs, ...args) => {
      if (delayMs >= MIN_HELD_DELAY_MS) {
        const timer = { delayMs, run: () => callback(...args) };
        heldTimers.add(timer);
        return timer;
      }
      return setTimeout(callback, delayMs, ...args);
    };
    globalThis.clearTimeout = (timer) => heldTimers.delete(timer) || clearTimeout(timer);
  });

  afterEach(() => {
    Object.assign(globalThis, { setTimeout, clearTimeout });
    heldTimers.clear();
  });
}

/** Fires the held timers whose delay is at most `maxDelayMs`. */
export async function runHeldTimers(maxDelayMs) {
  const dueTimers = [...heldTimers].filter(({ delayMs }) => delayMs <= maxDelayMs);
  await act(async () => dueTimers.forEach((timer) => heldTimers.delete(timer) && timer.run()));
}
