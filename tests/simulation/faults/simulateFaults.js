import { createRandom } from '../../support/random';
import { createOperationPicker } from './operations';
import { createOracle } from './oracle';
import { readStorageText } from './oracle/decryption';
import { createPhone } from './phone';
import { recoverAndVerify } from './recovery';
import { createServer } from './server';
import { installVirtualTime, sleep } from './virtualTime';

/** The length of the run of one seed. Short runs keep a failure's trace readable. */
export const OPERATIONS_PER_SEED = 200;

const START_MS = Date.parse('2027-06-01T12:00:00Z');
const TIMEOUT_MS = 24 * 3_600_000;
const WRITE_CALL_PATTERN = /^(save|delete|replace|restore|grant|revoke)/;
const OWNER = { uid: 'owner', email: 'owner@example.com', displayName: 'Owner' };
const RECIPIENT = { uid: 'recipient', email: 'recipient@example.com', displayName: 'Recipient' };

function createWorld(seed, writeTrace) {
  let serial = 0;
  const random = createRandom(seed);
  const world = {
    random,
    // Few records make concurrent edits of one record frequent.
    maxRecordCount: random.pickValue([1, 1, 3]),
    oracle: createOracle(),
    recipientUser: RECIPIENT,
    getFaultRate: () => 0,
    onRecordDelivery: null,
    counts: {},
    createSerial: () => (serial += 1),
    incrementCount: (name) => (world.counts[name] = (world.counts[name] ?? 0) + 1),
    log: (getMessage) => writeTrace?.(`${Date.now() - START_MS} ms: ${getMessage()}`),
  };
  world.server = createServer(world);
  return world;
}

/** Some runs fail only the calls that write, so that more of those get through the rest. */
function pickFaultRates(random) {
  const writeRate = random.pickValue([0.05, 0.2, 0.5]);
  const otherRate = random.pickValue([0, 0.05, writeRate / 2]);
  return (name) => (WRITE_CALL_PATTERN.test(name) ? writeRate : otherRate);
}

/**
 * Lets time pass. Half of the pauses end when a phone receives a record, and resolve with its name,
 * so that its user acts while the phone is storing that record.
 */
function pause(world, maxDurationMs) {
  return new Promise((resolve) => {
    world.onRecordDelivery = world.random.isChosen(0.5) ? resolve : null;
    sleep(world.random.getInteger(0, maxDurationMs)).then(() => resolve(null));
  });
}

async function runOperations(world, devices) {
  const { random, oracle } = world;
  const pickOperation = createOperationPicker(world, devices);
  const maxPauseMs = random.pickValue([1500, 6000, 30_000]);
  world.getFaultRate = pickFaultRates(random);
  let interruptedPhoneName = null;
  let operationCount = 0;
  while (operationCount < OPERATIONS_PER_SEED) {
    const { phone, name, operate } = pickOperation(interruptedPhoneName);
    if (phone.isRunning()) {
      world.log(() => `${phone.name}: ${name}`);
      await operate({ world, phone });
      world.incrementCount('operation');
      operationCount += 1;
    } else {
      // A user whose sign-in keeps failing reconnects and frees space.
      const isLaunched = await phone.launch();
      phone.dependencies.network.setOnline(!isLaunched || phone.dependencies.network.isOnline());
      phone.disk.fullRate = isLaunched ? phone.disk.fullRate : 0;
      world.incrementCount('restart');
    }
    if (name === 'lockNote' || name === 'closeNote') {
      oracle.notes.assertNoSecret(readStorageText(phone), `the storage of ${phone.name}`);
    }
    oracle.assertNoViolation();
    interruptedPhoneName = await pause(world, random.pickValue([30, 700, maxPauseMs]));
  }
}

async function runScenario(world, phones) {
  for (const user of [OWNER, RECIPIENT]) {
    await world.server.auth.createUser({ ...user, emailVerified: true });
  }
  for (const phone of phones) {
    await phone.launch();
  }
  const devices = { ownerPhones: phones.slice(0, 2), recipientPhone: phones[2] };
  await runOperations(world, devices);
  world.log(() => 'Faults end');
  await recoverAndVerify(world, devices);
  world.oracle.assertNoViolation();
}

/**
 * Runs two phones of an owner and one of a recipient against the server. Resolves with counts of
 * what happened, or rejects with an error that has `invariant` and names `seed`.
 */
export async function simulateFaults({ seed, writeTrace }) {
  const virtualTime = installVirtualTime(START_MS);
  const world = createWorld(seed, writeTrace);
  const phones = [
    { name: 'iphone', user: OWNER, platformName: 'ios' },
    { name: 'android', user: OWNER, platformName: 'android' },
    { name: 'recipient', user: RECIPIENT, platformName: 'android' },
  ].map((options) => createPhone(world, options));
  try {
    await virtualTime.runUntilSettled(runScenario(world, phones), TIMEOUT_MS);
    return world.counts;
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    phones.forEach((phone) => phone.kill());
    await new Promise(setImmediate);
    virtualTime.uninstall();
  }
}
