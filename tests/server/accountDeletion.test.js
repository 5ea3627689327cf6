import pickBy from 'lodash/pickBy';
import range from 'lodash/range';
import { MARKER_RETENTION_MS } from '../../functions/src/account/purge';
import { resolveShareLink } from '../../functions/src/sharing/shareLinks';
import { DAY_MS } from '../../src/domain/time';
import {
  dumpDatabase,
  expectConsistentDump,
  listDocuments,
  scanDatabase,
  writeDocuments,
} from './support/database';
import { buildValidInputs, createScenario } from './support/scenario';
import { buildFile, createTestServer, expectRefusal, getOutcome } from './support/testServer';

let server;
let scenario;
let users;

beforeEach(async () => {
  server = createTestServer();
  scenario = await createScenario(server);
  ({ users } = scenario);
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

const getStatus = async ({ id }) =>
  (await users.anonymous.call('getAccountStatus', { userId: id })).status;
const pickMentions = (dump, pattern) =>
  pickBy(dump, (data, path) => pattern.test(JSON.stringify([path, data])));

async function purgeAfterTokenExpiry() {
  server.nowMs += MARKER_RETENTION_MS;
  await server.runJob('purgeDeletedAccounts');
}

test('deletion ends links and grants at once, and a retry succeeds', async () => {
  const { fileKey } = scenario.file;
  await users.owner.call('deleteAccount');
  await users.owner.call('deleteAccount');

  expect(await resolveShareLink(scenario.link.token, server.getContext())).toBeNull();
  expect((await users.viewer.call('listShared')).documents).toEqual([]);
  await expectRefusal(users.viewer.call('getFileUrl', { fileKey }), 'not-found');
});

test('an unexpired token is refused by every other callable, also after the purge', async () => {
  const { deleteAccount, getAccountStatus, ...inputs } = buildValidInputs(scenario);
  await users.owner.call('deleteAccount');
  server.nowMs += MARKER_RETENTION_MS - 1;
  await server.runJob('purgeDeletedAccounts');

  for (const [name, input] of Object.entries(inputs)) {
    await expectRefusal(users.owner.call(name, input), 'account-deleted');
  }
});

test('the status is deleted both before and after the marker is removed (X4)', async () => {
  expect(await getStatus(users.owner)).toBe('active');
  await users.owner.call('deleteAccount');
  expect(await getStatus(users.owner)).toBe('deleted');
  await purgeAfterTokenExpiry();

  expect(await listDocuments(server.firestore, 'deletionMarkers')).toEqual([]);
  expect(await getStatus(users.owner)).toBe('deleted');
  expect(await getStatus(users.viewer)).toBe('active');
});

test("a purge leaves nothing of the account and everything of another's", async () => {
  const { owner, editor, unrelated, viewer } = users;
  const address = await unrelated.addDocument();
  await unrelated.attachFile(address);
  await unrelated.call('grantAccess', { ...address, email: viewer.email, permission: 'view' });
  await unrelated.call('grantAccess', { ...address, email: owner.email, permission: 'view' });
  await unrelated.call('createShareLink', { ...address, linkId: 'a', expiresInDays: 30 });
  await viewer.call('addComment', { ...address, commentId: 'a', body: 'Hello' });
  server.nowMs += DAY_MS;
  await server.runJob('sendExpiryBackups');
  const before = await scanDatabase(server.firestore);

  await owner.call('deleteAccount');
  await purgeAfterTokenExpiry();

  const removedPaths = Object.keys(pickMentions(before, /olivia/i));
  expect(removedPaths).toContainEqual(expect.stringMatching(/^outbox/));
  const renewedVersion = { formatVersion: 1, version: expect.any(String) };
  expect(await scanDatabase(server.firestore)).toEqual({
    ...pickBy(before, (_, path) => !removedPaths.includes(path)),
    [`sharedVersions/${editor.id}`]: renewedVersion,
    [`sharedVersions/${viewer.id}`]: renewedVersion,
  });
});

test("a purge removes an editor's comments, uploads and name from another's document", async () => {
  const { owner, editor } = users;
  const { address, file, previousFile } = scenario;
  await editor.call('addComment', { ...address, commentId: 'a', body: 'Replaced it' });
  await editor.call('getFileUrl', { fileKey: file.fileKey });
  await editor.upload(buildFile(address));

  await editor.call('deleteAccount');
  await purgeAfterTokenExpiry();

  const dump = await scanDatabase(server.firestore);
  expect(pickMentions(dump, /edgar/i)).toEqual({});
  expectConsistentDump(dump);
  expect((await owner.call('listComments', address)).commentCount).toBe(1);
  expect(await owner.readRecord('passport')).toMatchObject({
    fileKey: file.fileKey,
    previousFile: { fileKey: previousFile.fileKey, replacedByName: null },
  });
});

test('a purge that is interrupted after every commit still finishes, the marker last', async () => {
  const records = range(40).map((id) => [`users/uid-Olivia/records/item_${id}`, { id }]);
  await writeDocuments(server.firestore, Object.fromEntries(records));
  await users.owner.call('deleteAccount');
  server.nowMs += MARKER_RETENTION_MS;

  const createBatch = server.firestore.batch.bind(server.firestore);
  let interruptionCount = -1;
  let outcome;
  do {
    interruptionCount += 1;
    expect(await listDocuments(server.firestore, 'deletionMarkers')).toHaveLength(1);
    jest
      .spyOn(server.firestore, 'batch')
      .mockImplementation(() => {
        throw new Error('Interrupted');
      })
      .mockImplementationOnce(createBatch);
    outcome = await getOutcome(server.runJob('purgeDeletedAccounts'));
    jest.restoreAllMocks();
  } while (outcome !== 'ok' && interruptionCount < 50);

  expect(interruptionCount).toBeGreaterThan(5);
  expect(pickMentions(await scanDatabase(server.firestore), /olivia/i)).toEqual({});
});

test('a purge deletes the Auth user if deleteAccount could not, and keeps the marker', async () => {
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));
  await expect(users.owner.call('deleteAccount')).rejects.toThrow('Auth is unavailable');
  await purgeAfterTokenExpiry();

  expect(await getOutcome(server.auth.getUser(users.owner.id))).toBe('auth/user-not-found');
  expect(await listDocuments(server.firestore, 'deletionMarkers')).toHaveLength(1);
});

test('signing in again gives an empty account that the purge does not touch', async () => {
  await users.owner.call('deleteAccount');
  const newOwner = await server.createUser('Olivia', { uid: 'uid-second' });
  expect((await newOwner.call('listChanges', { cursor: 0 })).changes).toHaveLength(3);
  await newOwner.attachFile(await newOwner.addDocument({}, 'passport'));
  const before = pickMentions(await dumpDatabase(server.firestore), /uid-second/);

  await purgeAfterTokenExpiry();

  expect(pickMentions(await dumpDatabase(server.firestore), /uid-second/)).toEqual(before);
  expect(await getStatus(newOwner)).toBe('active');
});
