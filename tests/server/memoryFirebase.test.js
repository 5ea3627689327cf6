import { JOBS } from '../../functions/src/jobs';
import { DAY_MS } from '../../src/domain/time';
import { createMemoryAuth } from '../support/memoryFirebase/auth';
import { createMemoryFirestore } from '../support/memoryFirebase/firestore';
import { dumpDatabase } from './support/database';
import { buildValidInputs, createScenario, listCallableNames } from './support/scenario';
import { createInProcessServer, createTestServer, getOutcome } from './support/testServer';

jest.mock('../../functions/src/common/tokens', () => {
  let tokenCount = 0;
  return {
    ...jest.requireActual('../../functions/src/common/tokens'),
    createToken: () => String((tokenCount += 1)).padStart(32, '0'),
    resetTokens: () => (tokenCount = 0),
  };
});

let emulatorServer;
let memoryServer;

beforeEach(() => {
  emulatorServer = createTestServer();
  memoryServer = createInProcessServer({
    firestore: createMemoryFirestore(),
    auth: createMemoryAuth(),
  });
});
afterEach(() => emulatorServer.close());

/** Runs every callable and every job, and returns each result and the database between steps. */
async function runCallSequence(server) {
  jest.requireMock('../../functions/src/common/tokens').resetTokens();
  const scenario = await createScenario(server);
  const inputs = buildValidInputs(scenario);
  const { owner, viewer } = scenario.users;
  const results = [await viewer.call('listShared', inputs.listShared)];
  const [deletions, others] = [true, false].map((isDeletion) =>
    listCallableNames().filter((name) => name.startsWith('delete') === isDeletion),
  );
  for (const names of [others, deletions]) {
    for (const name of names) {
      results.push(await owner.call(name, inputs[name]).catch((error) => error.code));
    }
    for (const elapsedDays of [1, 40]) {
      server.nowMs += elapsedDays * DAY_MS;
      for (const name of Object.keys(JOBS)) {
        await server.runJob(name);
      }
      results.push(await dumpDatabase(server.firestore));
    }
  }
  return JSON.parse(JSON.stringify(results));
}

test('the handlers give the same results and data in memory as on the emulator', async () => {
  expect(await runCallSequence(memoryServer)).toEqual(await runCallSequence(emulatorServer));
});

test.each([
  ['an undefined value', (ref) => ref.set({ nested: { value: undefined } })],
  ['a document over 1 MiB', (ref) => ref.set({ bytes: Buffer.alloc(1024 * 1024) })],
  ['an update of an absent document', (ref) => ref.update({ value: 1 })],
  ['a second creation', (ref) => ref.create({}).then(() => ref.create({}))],
  [
    'a read after a write',
    (ref, firestore) =>
      firestore.runTransaction(async (transaction) => {
        transaction.set(ref, {});
        await transaction.get(ref);
      }),
  ],
])('both refuse %s', async (_, write) => {
  for (const { firestore } of [emulatorServer, memoryServer]) {
    const runWrite = async () => write(firestore.doc('tests/test'), firestore);

    expect(await getOutcome(runWrite())).not.toBe('ok');
  }
});

test('reads, writes and deletes are counted as Firestore bills them', async () => {
  const { firestore } = memoryServer;
  const collection = firestore.collection('tests');

  await Promise.all(['a', 'b'].map((id) => collection.doc(id).set({ id })));
  await collection.get();
  await collection.where('id', '==', 'absent').get();
  await collection.doc('a').delete();

  expect(firestore.counts).toEqual({ reads: 3, writes: 2, deletes: 1 });
});
