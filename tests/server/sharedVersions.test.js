import range from 'lodash/range';
import { LIMITS } from '../../src/domain/limits';
import { dumpDatabase, listDocuments, restoreDatabase, writeDocuments } from './support/database';
import { buildValidInputs, createScenario } from './support/scenario';
import { createTestServer } from './support/testServer';

let server;
let scenario;
let users;
let inputs;
let initialDump;

beforeAll(async () => {
  server = createTestServer();
  scenario = await createScenario(server);
  ({ users } = scenario);
  inputs = buildValidInputs(scenario);
  initialDump = await dumpDatabase(server.firestore);
});
beforeEach(() => restoreDatabase(server, initialDump));
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

const readVersion = async (user) => (await user.call('listChanges', { cursor: 0 })).sharedVersion;

/** Runs `action` and returns the roles whose `sharedVersion` it changed. */
async function listRenewedRoles(action) {
  const roles = ['editor', 'viewer', 'revoked', 'unrelated'];
  const readVersions = () => Promise.all(roles.map((role) => readVersion(users[role])));
  const initialVersions = await readVersions();
  await action();
  const versions = await readVersions();
  return roles.filter((_, index) => versions[index] !== initialVersions[index]);
}

/** Stores `count` grants on the scenario's document, each to a user of its own. */
function addGrants(count) {
  const grants = range(count).map((index) => [
    `grants/uid-Olivia_passport_uid-${index}`,
    { formatVersion: 1, ...scenario.address, recipientUserId: `uid-${index}`, revokedAt: null },
  ]);
  return writeDocuments(server.firestore, Object.fromEntries(grants));
}

async function countVersions() {
  return (await listDocuments(server.firestore, 'sharedVersions')).length;
}

test.each([
  ['saveDocument', ['editor', 'viewer']],
  ['deleteDocument', ['editor', 'viewer']],
  ['replaceFile', ['editor', 'viewer']],
  ['restorePreviousFile', ['editor', 'viewer']],
  ['addComment', ['editor', 'viewer']],
  ['deleteAccount', ['editor', 'viewer']],
  ['grantAccess', ['unrelated']],
  ['revokeGrant', ['viewer']],
  ['saveNote', []],
])('%s renews the versions of %j', async (name, expectedRoles) => {
  expect(await listRenewedRoles(() => users.owner.call(name, inputs[name]))).toEqual(expectedRoles);
});

test('a document that is not shared renews no version', async () => {
  async function editOtherDocument() {
    const address = await users.owner.addDocument();
    await users.owner.attachFile(address);
    await users.owner.save('document', address.documentId, { title: 'Edited' });
  }

  expect(await listRenewedRoles(editOtherDocument)).toEqual([]);
});

test('the purge renews the versions that an interrupted deleteAccount did not', async () => {
  jest.spyOn(server.firestore, 'collection').mockImplementation(function getCollection(id) {
    if (id === 'grants') {
      throw new Error('Interrupted');
    }
    return Object.getPrototypeOf(this).collection.call(this, id);
  });
  await expect(users.owner.call('deleteAccount')).rejects.toThrow('Interrupted');
  jest.restoreAllMocks();

  const roles = await listRenewedRoles(() => server.runJob('purgeDeletedAccounts'));

  expect(roles).toEqual(['editor', 'viewer']);
});

test('one edit renews the versions of documentGrantCount recipients', async () => {
  const addedCount = LIMITS.documentGrantCount - 2;
  const initialCount = await countVersions();
  await addGrants(addedCount);

  await users.owner.call('saveDocument', inputs.saveDocument);

  expect(await countVersions()).toBe(initialCount + addedCount);
});

test('deleteAccount renews the versions of more than one page of grants', async () => {
  const addedCount = 250;
  const initialCount = await countVersions();
  await addGrants(addedCount);

  await users.owner.call('deleteAccount');

  expect(await countVersions()).toBe(initialCount + addedCount);
});
