import mergeWith from 'lodash/mergeWith';
import { createRandom } from '../../support/random';
import { createDevice } from './device';
import { TIME_ZONES } from './edits';
import { EVENTS } from './events';
import { createServer } from './server';

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

function getIdleDurationMs(random) {
  if (random.isChosen(0.006)) {
    return random.getInteger(14, 35) * DAY_MS;
  }
  return random.getInteger(1, random.pickValue([15, 120, 720, 1440])) * MINUTE_MS;
}

/**
 * Runs an iPhone and an Android phone of one account for `dayCount` days. Resolves with the number
 * of events and checked deliveries, or rejects with an error that has `invariant` and names `seed`.
 */
export async function simulateReminders({ seed, startDate = '2027-01-01', dayCount = 365 }) {
  // Half a minute past, so that no event coincides with a reminder.
  const startMs = Date.parse(`${startDate}T00:00:30Z`);
  const random = createRandom(seed);
  const server = createServer();
  const devices = ['ios', 'android'].map((platformName) =>
    createDevice({ platformName, nowMs: startMs, timeZone: random.pickValue(TIME_ZONES), server }),
  );
  let eventCount = 0;
  let elapsedMs = 0;
  try {
    for (const device of devices) {
      await device.runApp({ isForeground: true, isOnline: true }, () => undefined);
    }
    while (elapsedMs < dayCount * DAY_MS) {
      eventCount += 1;
      await random.pickValue(EVENTS)({ device: random.pickValue(devices), server, random });
      const durationMs = getIdleDurationMs(random);
      devices.forEach((device) => device.advanceTime(durationMs));
      elapsedMs += durationMs;
    }
  } catch (error) {
    const time = new Date(startMs + elapsedMs).toISOString();
    error.message = `Seed ${seed}, event ${eventCount}, ${time}: ${error.message}`;
    throw error;
  } finally {
    await Promise.all(devices.map((device) => device.kill()));
  }
  const counts = devices.map(({ oracle }) => oracle.counts);
  return mergeWith({ eventCount }, ...counts, (sum = 0, count) => sum + count);
}
