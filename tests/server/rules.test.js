import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { COLLECTION_IDS, getCollectionId, writeDocuments } from './support/database';
import { loadVersion1Documents } from './support/fixtures';
import { createTestServer, getOutcome } from './support/testServer';

const documents = loadVersion1Documents();

let server;
let environment;

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  server = createTestServer();
  environment = await initializeTestEnvironment({
    projectId: server.projectId,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  await writeDocuments(server.firestore, documents);
});
afterAll(async () => {
  await environment.cleanup();
  await server.close();
});

describe.each([
  ['the owner', 'uid-Olivia'],
  ['another user', 'uid-Edgar'],
  ['an anonymous client', null],
])('%s', (_, userId) => {
  let firestore;

  beforeAll(() => {
    firestore = (
      userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()
    ).firestore();
  });

  test.each(COLLECTION_IDS)('can neither read nor write %s', async (collectionId) => {
    const paths = Object.keys(documents).filter((path) => getCollectionId(path) === collectionId);
    const ref = firestore.doc(paths.find((path) => path.includes('uid-Olivia')) ?? paths[0]);
    const operations = [
      () => ref.get(),
      () => ref.parent.get(),
      () => firestore.collectionGroup(collectionId).where('ownerId', '==', userId).get(),
      () => ref.parent.doc('new').set({ ownerId: userId, permission: 'edit' }),
      () => ref.update({ permission: 'edit' }),
      () => ref.delete(),
    ];

    for (const runOperation of operations) {
      expect(await getOutcome(runOperation())).toBe('permission-denied');
    }
  });
});
