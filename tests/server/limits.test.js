import range from 'lodash/range';
import { buildItemFields, buildNoteFields } from '../../dev/recordFields';
import { FILE_CHUNK_BYTES, LIMITS } from '../../src/domain/limits';
import { HOUR_MS } from '../../src/domain/time';
import { dumpDatabase, restoreDatabase, writeDocuments } from './support/database';
import { createScenario } from './support/scenario';
import {
  buildChunkInput,
  buildFile,
  createTestServer,
  expectRefusal,
  START_TIME,
} from './support/testServer';

let server;
let initialDump;
let address;
let users;
let owner;

beforeAll(async () => {
  server = createTestServer();
  ({ address, users } = await createScenario(server));
  ({ owner } = users);
  initialDump = await dumpDatabase(server.firestore);
});
beforeEach(async () => {
  server.nowMs = Date.parse(START_TIME) + HOUR_MS;
  await restoreDatabase(server, initialDump);
});
afterAll(() => server.close());

const expectLimit = (promise, limit) => expectRefusal(promise, 'limit-exceeded', { limit });
const updateStored = (path, changes) => server.firestore.doc(path).update(changes);
const grantTo = ({ email }, permission = 'view') =>
  owner.call('grantAccess', { ...address, email, permission });
const addComment = (commentId, body = 'Hello', user = owner) =>
  user.call('addComment', { ...address, commentId, body });

function copyStored(path, count) {
  const copies = range(count).map((index) => [`${path}-${index}`, initialDump[path]]);
  return writeDocuments(server.firestore, Object.fromEntries(copies));
}

describe('field limits', () => {
  const RECORD_IDS = { folder: 'folder-1', document: 'passport', item: 'item-1', note: 'note-1' };
  const buildText = (field) => (length) => ({ [field]: '旅'.repeat(length) });
  const buildOffsets = (reminderOffsetsMin) =>
    buildItemFields({ start: '2027-07-01T08:00', reminderOffsetsMin });

  test.each([
    ['folder', 'folderNameLength', buildText('name')],
    ['document', 'documentTitleLength', buildText('title')],
    ['document', 'documentNumberLength', buildText('docNumber')],
    ['document', 'descriptionLength', buildText('notes')],
    ['document', 'tagCount', (count) => ({ tags: range(count).map(String) })],
    ['document', 'tagLength', (length) => ({ tags: ['t'.repeat(length)] })],
    ['item', 'titleLength', buildText('title')],
    ['item', 'descriptionLength', buildText('description')],
    ['item', 'reminderOffsetCount', (count) => buildOffsets(range(count))],
    ['item', 'reminderOffsetMinutes', (minutes) => buildOffsets([minutes])],
    ['note', 'titleLength', buildText('title')],
    ['note', 'noteBodyLength', (length) => buildNoteFields(buildText('body')(length))],
  ])('a %s is saved at %s and refused past it', async (type, limit, buildChanges) => {
    const save = (value) => owner.save(type, RECORD_IDS[type], buildChanges(value));

    expect((await save(LIMITS[limit])).record).toMatchObject(buildChanges(LIMITS[limit]));
    await expectRefusal(save(LIMITS[limit] + 1), 'invalid-input', {
      messageKey: expect.stringMatching(/^validation\./),
    });
  });

  test('the ciphertext of the longest note fits in one Firestore document', async () => {
    const body = Buffer.alloc(4 * LIMITS.noteBodyLength + 28).toString('base64');
    const kdf = { algorithm: 'PBKDF2-SHA256', iterations: 100_000 };
    const fields = buildNoteFields({ body, locked: true, lockType: 'password', salt: 'AAAA', kdf });

    expect((await owner.save('note', 'note-1', fields)).record.body).toBe(body);
  });

  test('commentLength', async () => {
    await addComment('a', 'c'.repeat(LIMITS.commentLength));

    await expectRefusal(addComment('b', 'c'.repeat(LIMITS.commentLength + 1)), 'invalid-input');
  });
});

test('accountRecordCount stops new records only, and a deletion frees one', async () => {
  await updateStored('users/uid-Olivia', { recordCount: LIMITS.accountRecordCount - 1 });
  await owner.save('item', 'last', buildItemFields());

  await expectLimit(owner.save('item', 'extra', buildItemFields()), 'accountRecordCount');
  await owner.save('item', 'last', { title: 'Edited' });
  await owner.remove('item', 'last');
  expect((await owner.save('item', 'extra', buildItemFields())).record.revision).toBe(1);
});

test('fileBytes', async () => {
  const startUpload = (sizeBytes) => {
    const input = buildChunkInput(buildFile(address, { sizeBytes: FILE_CHUNK_BYTES }));
    return owner.call('uploadChunk', { ...input, sizeBytes });
  };

  expect(await startUpload(LIMITS.fileBytes)).toEqual({ isComplete: false });
  await expectLimit(startUpload(LIMITS.fileBytes + 1), 'fileBytes');
});

test("accountFileBytes counts editors' uploads, and a removal frees its bytes", async () => {
  await updateStored('users/uid-Olivia', { fileBytes: LIMITS.accountFileBytes - 100 });

  await expectLimit(owner.upload(buildFile(address, { sizeBytes: 101 })), 'accountFileBytes');
  const { fileKey } = await users.editor.upload(buildFile(address, { sizeBytes: 100 }));
  await expectLimit(owner.upload(buildFile(address, { sizeBytes: 1 })), 'accountFileBytes');
  await users.editor.call('removeFile', { fileKey });
  await owner.upload(buildFile(address, { sizeBytes: 100 }));
  expect((await server.readProfile(owner.id)).fileBytes).toBe(LIMITS.accountFileBytes);
});

test('documentGrantCount counts active grants and allows a permission change', async () => {
  await copyStored('grants/uid-Olivia_passport_uid-Vera', LIMITS.documentGrantCount - 3);
  await grantTo(users.unrelated);

  await expectLimit(grantTo(users.revoked), 'documentGrantCount');
  expect((await grantTo(users.viewer, 'edit')).grant.permission).toBe('edit');
});

test('documentLinkCount', async () => {
  const createLink = (linkId) =>
    owner.call('createShareLink', { ...address, linkId, expiresInDays: 1 });
  await copyStored('shareLinks/uid-Olivia_passport_link-1', LIMITS.documentLinkCount - 2);
  await createLink('last');

  await expectLimit(createLink('extra'), 'documentLinkCount');
});

test('documentCommentCount', async () => {
  await updateStored('users/uid-Olivia/records/document_passport', {
    commentCount: LIMITS.documentCommentCount - 1,
  });
  await addComment('last');

  await expectLimit(addComment('extra'), 'documentCommentCount');
});

test('hourlyEmailLookupCount counts failed look-ups and resets after an hour', async () => {
  for (const index of range(LIMITS.hourlyEmailLookupCount)) {
    await expectRefusal(grantTo({ email: `nobody${index}@example.com` }), 'recipient-not-found');
  }

  server.nowMs += HOUR_MS - 1000;
  await expectRefusal(grantTo(users.unrelated), 'rate-limited', {
    limit: 'hourlyEmailLookupCount',
    retryAfterSeconds: 1,
  });
  server.nowMs += 1000;
  expect((await grantTo(users.unrelated)).grant.recipientName).toBe('Ursula');
});

test('hourlyCommentCount is per account and does not count a retry', async () => {
  await server.firestore.doc('users/uid-Olivia/rateLimits/hourlyCommentCount').set({
    formatVersion: 1,
    attemptTimesMs: Array(LIMITS.hourlyCommentCount - 1).fill(server.nowMs),
  });
  await addComment('last');
  await addComment('last');

  await expectRefusal(addComment('extra'), 'rate-limited', { limit: 'hourlyCommentCount' });
  expect((await addComment('extra', 'Hello', users.viewer)).comment.authorName).toBe('Vera');
});
