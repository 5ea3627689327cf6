import range from 'lodash/range';
import { COMMENT_PAGE_SIZE } from '../../functions/src/sharing/comments';
import { SHARED_PAGE_SIZE } from '../../functions/src/sharing/sharedDocuments';
import { resolveShareLink } from '../../functions/src/sharing/shareLinks';
import { DAY_MS } from '../../src/domain/time';
import { dumpDatabase, restoreDatabase, writeDocuments } from './support/database';
import { recordQueries } from './support/recordQueries';
import { createScenario } from './support/scenario';
import { createTestServer, expectRefusal, START_TIME } from './support/testServer';

let server;
let scenario;
let initialDump;
let address;
let users;

beforeAll(async () => {
  server = createTestServer();
  scenario = await createScenario(server);
  ({ address, users } = scenario);
  initialDump = await dumpDatabase(server.firestore);
});
beforeEach(async () => {
  server.nowMs = Date.parse(START_TIME);
  await restoreDatabase(server, initialDump);
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => server.close());

const resolveLink = ({ token }) => resolveShareLink(token, server.getContext());
const listSharedWith = async (user) => (await user.call('listShared')).documents;
const grantTo = (email, permission = 'view', options = {}) =>
  users.owner.call('grantAccess', { ...address, email, permission, ...options });

describe('public links', () => {
  const createLink = async (linkId, expiresInDays = 1) =>
    (await users.owner.call('createShareLink', { ...address, linkId, expiresInDays })).link;

  test('each link has its own 32-character token, and a retry returns the same link', async () => {
    const link = await createLink('a');

    expect(link.path).toMatch(/^\/s\/[\w-]{32}$/);
    expect(await createLink('a')).toEqual(link);
    expect((await createLink('b')).token).not.toBe(link.token);
  });

  test('a link resolves to the title, type and files, and nothing else', async () => {
    const { bytes, ...file } = scenario.file;
    const { bytes: previewBytes, ...preview } = scenario.preview;

    expect(await resolveLink(scenario.link)).toEqual({
      title: 'Passport',
      type: 'passport',
      pageCount: null,
      expiresAt: '2027-06-08T12:00:00.000Z',
      file,
      preview,
    });
  });

  test.each([1, 7, 30])('a %i-day link works until it expires (S1)', async (dayCount) => {
    const link = await createLink('a', dayCount);

    server.nowMs += dayCount * DAY_MS - 1;
    expect(await resolveLink(link)).not.toBeNull();
    server.nowMs += 1;
    expect(await resolveLink(link)).toBeNull();
    expect((await users.owner.call('listShares', address)).links).not.toContainEqual(link);
  });

  test('revoking one link ends it and keeps the others', async () => {
    const link = await createLink('a');
    await users.owner.call('revokeShareLink', { ...address, linkId: 'a' });

    expect(await resolveLink(link)).toBeNull();
    expect((await users.owner.call('listShares', address)).links).toEqual([scenario.link]);
  });

  test.each(['', 'a/b', 'x'.repeat(32), undefined])(
    'the token %j resolves to null',
    async (token) => {
      expect(await resolveLink({ token })).toBeNull();
    },
  );
});

describe('grants', () => {
  test('a recipient gets the shared fields, without folder, tags or other grants', async () => {
    const { bytes, ...fileFields } = scenario.file;

    expect(await listSharedWith(users.viewer)).toEqual([
      {
        id: 'uid-Olivia_passport',
        ...address,
        ownerName: 'Olivia',
        ownerEmail: 'olivia@example.com',
        permission: 'view',
        title: 'Passport',
        type: 'passport',
        docNumber: 'X1234567',
        issueDate: null,
        expiryDate: '2027-06-09',
        notes: '',
        status: 'ready',
        ...fileFields,
        previewKey: scenario.preview.fileKey,
        thumbnailKey: null,
        pageCount: null,
        commentCount: 1,
        revision: 3,
        updatedAt: START_TIME,
      },
    ]);
  });

  test('case and surrounding spaces in the e-mail are ignored', async () => {
    const { grant } = await grantTo('  URSULA@Example.com ');

    expect(grant).toMatchObject({ recipientEmail: 'ursula@example.com', recipientName: 'Ursula' });
  });

  test('granting again changes the permission, and restores a revoked grant', async () => {
    await grantTo(users.viewer.email, 'edit');
    await grantTo(users.revoked.email, 'view', { expectedRevocationCount: 1 });
    const { grants } = await users.owner.call('listShares', address);

    expect(grants.map((grant) => `${grant.recipientName} ${grant.permission}`).sort()).toEqual([
      'Edgar edit',
      'Rufus view',
      'Vera edit',
    ]);
  });

  test('a request that predates a revocation does not restore the grant', async () => {
    await users.owner.call('revokeGrant', { ...address, recipientUserId: users.viewer.id });

    await expectRefusal(grantTo(users.viewer.email), 'grant-revoked');
    expect(await listSharedWith(users.viewer)).toEqual([]);
  });

  test('a request that predates a revocation does not change a restored grant', async () => {
    await grantTo(users.revoked.email, 'view', { expectedRevocationCount: 1 });

    await expectRefusal(grantTo(users.revoked.email, 'edit'), 'grant-revoked');
    expect(await listSharedWith(users.revoked)).toMatchObject([{ permission: 'view' }]);
  });

  test('a request to restore a grant is refused after a repeated revocation', async () => {
    await users.owner.call('revokeGrant', { ...address, recipientUserId: users.revoked.id });
    const request = grantTo(users.revoked.email, 'view', { expectedRevocationCount: 1 });

    await expectRefusal(request, 'grant-revoked');
  });

  test('listShares omits a recipient whose account is deleted, before the purge', async () => {
    await users.viewer.call('deleteAccount');
    const { grants } = await users.owner.call('listShares', address);

    expect(grants.map((grant) => grant.recipientName)).toEqual(['Edgar']);
  });

  test('an unknown or unverified e-mail finds no account', async () => {
    const unverified = await server.createUser('Una', { emailVerified: false });

    await expectRefusal(grantTo('nobody@example.com'), 'recipient-not-found');
    await expectRefusal(grantTo(unverified.email), 'recipient-not-found');
  });

  test("the owner's own e-mail has its own refusal", async () => {
    await expectRefusal(grantTo(users.owner.email), 'recipient-is-owner');
  });

  test('revoking removes the document from the next listShared (S2)', async () => {
    await users.owner.call('revokeGrant', { ...address, recipientUserId: users.viewer.id });

    expect(await listSharedWith(users.viewer)).toEqual([]);
  });

  test('listShared pages with three round trips after the deletion check', async () => {
    const ids = range(SHARED_PAGE_SIZE).map((index) => `copy-${index}`);
    const entry = initialDump['users/uid-Olivia/records/document_passport'];
    const grant = initialDump['grants/uid-Olivia_passport_uid-Vera'];
    const copies = ids.map((id) => ({
      [`users/uid-Olivia/records/document_${id}`]: { ...entry, record: { ...entry.record, id } },
      [`grants/uid-Olivia_${id}_uid-Vera`]: {
        ...grant,
        id: `uid-Olivia_${id}_uid-Vera`,
        documentId: id,
      },
    }));
    await writeDocuments(server.firestore, Object.assign({}, ...copies));

    const log = recordQueries();
    const first = await users.viewer.call('listShared', { cursor: null });
    expect([log.lookups, log.queries.length]).toEqual([[1, SHARED_PAGE_SIZE, 1], 1]);
    const second = await users.viewer.call('listShared', { cursor: first.cursor });

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.documents, ...second.documents].map((d) => d.documentId).sort()).toEqual(
      [...ids, 'passport'].sort(),
    );
  });
});

test('a document without a file cannot be shared', async () => {
  const { owner, viewer } = users;
  const draft = await owner.addDocument();
  const grantInput = { ...draft, email: viewer.email, permission: 'view' };
  const linkInput = { ...draft, linkId: 'a', expiresInDays: 1 };

  await expectRefusal(owner.call('grantAccess', grantInput), 'document-not-ready');
  await expectRefusal(owner.call('createShareLink', linkInput), 'document-not-ready');
});

test('deleting a document ends its links and grants at once (S2)', async () => {
  const { fileKey } = scenario.file;
  await users.owner.remove('document', address.documentId);

  expect(await resolveLink(scenario.link)).toBeNull();
  expect(await listSharedWith(users.viewer)).toEqual([]);
  await expectRefusal(users.viewer.call('getFileUrl', { fileKey }), 'not-found');
  await expectRefusal(users.viewer.call('listComments', address), 'not-found');
});

describe('comments', () => {
  const addComment = (user, commentId, body) =>
    user.call('addComment', { ...address, commentId, body });

  test('a retry posts once, with the author, the time and the text unchanged', async () => {
    const body = '<b>"Zoë"</b>\nline two';
    const { comment } = await addComment(users.editor, 'a', body);
    await addComment(users.editor, 'a', body);

    expect(comment).toMatchObject({ authorName: 'Edgar', createdAt: START_TIME, body });
    expect(await users.owner.call('listComments', address)).toMatchObject({
      comments: [comment, { authorName: 'Vera' }],
      commentCount: 2,
    });
  });

  test("another author's comment id is refused", async () => {
    await expectRefusal(addComment(users.editor, 'comment-1', 'Mine now'), 'conflict');
  });

  test('a blank comment is refused', async () => {
    await expectRefusal(addComment(users.owner, 'a', ' \n '), 'invalid-input', { field: 'body' });
  });

  test('listComments pages newest first, without a read per row', async () => {
    const ids = range(COMMENT_PAGE_SIZE).map(String);
    for (const id of ids) {
      await addComment(users.owner, id, 'Hello');
    }

    const log = recordQueries();
    const first = await users.viewer.call('listComments', address);
    expect([log.lookups, log.queries.length]).toEqual([[1, 4], 1]);
    const second = await users.viewer.call('listComments', { ...address, cursor: first.cursor });

    expect(first.comments.map(({ id }) => id)).toEqual(ids.reverse());
    expect(second).toMatchObject({ comments: [{ id: 'comment-1' }], hasMore: false });
  });
});
