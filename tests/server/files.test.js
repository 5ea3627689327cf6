import { UPLOAD_RETENTION_MS } from '../../functions/src/files/uploads';
import { FILE_URL_LIFETIME_MS } from '../../functions/src/files/downloads';
import { resolveShareLink } from '../../functions/src/sharing/shareLinks';
import { FILE_CHUNK_BYTES } from '../../src/domain/limits';
import { DAY_MS } from '../../src/domain/time';
import { expectConsistentDatabase, listDocuments } from './support/database';
import { readBody, serveHttpHandlers } from './support/httpHandlers';
import { recordQueries } from './support/recordQueries';
import {
  buildChunkInput,
  buildFile,
  buildReplaceInput,
  createTestServer,
  expectRefusal,
} from './support/testServer';

const THREE_CHUNKS = { sizeBytes: 2 * FILE_CHUNK_BYTES + 10 };

let server;
let http;
let owner;
let address;

beforeEach(async () => {
  server = createTestServer();
  http = await serveHttpHandlers(server);
  owner = await server.createUser('Olivia');
  address = await owner.addDocument();
});
afterEach(async () => {
  jest.restoreAllMocks();
  await expectConsistentDatabase(server.firestore);
  http.close();
  await server.close();
});

const readDocument = () => owner.readRecord(address.documentId);

async function expectDownload(client, file) {
  const bytes = await readBody(await http.download(client, file.fileKey));
  expect(bytes.equals(file.bytes)).toBe(true);
}

async function addEditor() {
  const editor = await server.createUser('Edgar');
  await owner.call('grantAccess', { ...address, email: editor.email, permission: 'edit' });
  return editor;
}

/** Runs `task` once, just before the next transaction starts. */
function runBeforeNextTransaction(task) {
  const spy = jest.spyOn(server.firestore, 'runTransaction');
  spy.mockImplementation(async (updateFunction) => {
    spy.mockRestore();
    await task();
    return server.firestore.runTransaction(updateFunction);
  });
}

describe('uploads', () => {
  test('chunks may repeat and arrive in any order, and the status lists them', async () => {
    const file = buildFile(address, THREE_CHUNKS);
    const send = async (index) => owner.call('uploadChunk', buildChunkInput(file, index));

    for (const index of [2, 0, 2]) {
      expect(await send(index)).toEqual({ isComplete: false });
    }
    expect(await owner.call('getUploadStatus', { fileKey: file.fileKey })).toEqual({
      receivedChunkIndexes: [0, 2],
    });
    expect(await send(1)).toEqual({ isComplete: true });
    await expectDownload(owner, file);
  });

  test('a key is written once', async () => {
    const file = await owner.attachFile(address);
    const { bytes, sha256 } = buildFile(address);

    await owner.upload({ ...file, bytes });
    await expectRefusal(owner.upload({ ...file, bytes, sha256 }), 'conflict');
    await expectDownload(owner, file);
  });

  test.each([
    ['chunkIndex', { chunkIndex: 1 }],
    ['base64', { base64: 'AAAA' }],
    ['mimeType', { mimeType: 'text/html' }],
    ['fileKey', { fileKey: 'uid-Olivia/../x' }],
  ])('a chunk with an invalid %s is refused', async (field, changes) => {
    const input = { ...buildChunkInput(buildFile(address)), ...changes };

    await expectRefusal(owner.call('uploadChunk', input), 'invalid-input', { field });
  });

  test('a chunk for a deleted document is refused', async () => {
    await owner.remove('document', address.documentId);

    await expectRefusal(owner.upload(buildFile(address)), 'not-found');
  });

  test('removeFile removes an unattached file and refuses an attached one', async () => {
    const attached = await owner.attachFile(address);
    const { fileKey } = await owner.upload(buildFile(address));
    await owner.call('removeFile', { fileKey });

    await expectRefusal(owner.call('getFileUrl', { fileKey }), 'not-found');
    await expectRefusal(owner.call('removeFile', { fileKey: attached.fileKey }), 'conflict');
  });
});

describe('replaceFile', () => {
  test('makes the document ready with its file, preview and thumbnail', async () => {
    const { bytes, ...fileFields } = await owner.upload(buildFile(address));
    const preview = await owner.upload(buildFile(address, { mimeType: 'image/jpeg' }));
    const thumbnail = await owner.upload(buildFile(address, { mimeType: 'image/jpeg' }));
    const fields = { previewKey: preview.fileKey, thumbnailKey: thumbnail.fileKey, pageCount: 3 };
    expect(await readDocument()).toMatchObject({ status: 'uploading', fileKey: null });

    const { record } = await owner.call('replaceFile', buildReplaceInput(fileFields, fields));

    expect(record).toMatchObject({ ...fileFields, ...fields, status: 'ready', revision: 2 });
    expect(await readDocument()).toEqual(record);
  });

  test('refuses an incomplete upload and keeps its chunks', async () => {
    const file = buildFile(address, THREE_CHUNKS);
    await owner.call('uploadChunk', buildChunkInput(file, 0));

    await expectRefusal(owner.call('replaceFile', buildReplaceInput(file)), 'upload-incomplete');
    expect(await listDocuments(server.firestore, 'chunks')).toHaveLength(1);
  });

  test.each([
    ['sha256', { sha256: '0'.repeat(64) }],
    ['mimeType', { mimeType: 'image/png' }],
  ])('discards an upload with a wrong %s, so that a retry succeeds', async (reason, changes) => {
    const file = buildFile(address);
    const input = buildReplaceInput(file);
    await owner.upload({ ...file, ...changes });

    await expectRefusal(owner.call('replaceFile', input), 'upload-corrupt', { reason });
    await owner.upload(file);
    expect((await owner.call('replaceFile', input)).record.status).toBe('ready');
  });

  test('refuses a preview that is not a JPEG', async () => {
    const file = await owner.upload(buildFile(address));
    const { fileKey: previewKey } = await owner.upload(buildFile(address));
    const call = owner.call('replaceFile', buildReplaceInput(file, { previewKey }));

    await expectRefusal(call, 'upload-corrupt', { fileKey: previewKey });
  });

  test('does not attach bytes that changed after they were verified', async () => {
    const file = await owner.upload(buildFile(address));
    runBeforeNextTransaction(async () => {
      await owner.call('removeFile', { fileKey: file.fileKey });
      await owner.upload({ ...file, bytes: buildFile(address).bytes });
    });

    await expectRefusal(owner.call('replaceFile', buildReplaceInput(file)), 'upload-incomplete');
  });

  test('a late first attempt does not undo a later replacement', async () => {
    const lateFile = await owner.upload(buildFile(address));
    const { fileKey } = await owner.attachFile(address);

    const lateCall = owner.call(
      'replaceFile',
      buildReplaceInput(lateFile, { expectedFileKey: null }),
    );

    await expectRefusal(lateCall, 'file-replaced', { fileKey });
    expect(await readDocument()).toMatchObject({ fileKey });
  });

  test('a late retry does not undo a later replacement, even after the clean-up', async () => {
    const first = await owner.attachFile(address);
    await owner.attachFile(address);
    const record = await readDocument();
    await server.runJob('removeExpiredData');

    await owner.upload(first);
    expect(await owner.call('replaceFile', buildReplaceInput(first))).toEqual({ record });
    expect(await listDocuments(server.firestore, 'chunks')).toHaveLength(1);
  });
});

describe("an editor's replacement", () => {
  let original;
  let editor;
  const restoreOriginal = () =>
    owner.call('restorePreviousFile', {
      documentId: address.documentId,
      fileKey: original.fileKey,
    });

  beforeEach(async () => {
    original = await owner.attachFile(address);
    editor = await addEditor();
  });

  test('changes only the file fields and names the editor', async () => {
    const before = await readDocument();
    const { bytes, ...fileFields } = await editor.upload(buildFile(address));
    const result = await editor.call('replaceFile', buildReplaceInput(fileFields));

    expect(result).toEqual({ sharedDocument: (await editor.call('listShared')).documents[0] });
    expect(await readDocument()).toEqual({
      ...before,
      ...fileFields,
      revision: before.revision + 1,
      previousFile: expect.objectContaining({
        fileKey: original.fileKey,
        replacedByName: 'Edgar',
        expiresAt: '2027-07-01T12:00:00.000Z',
      }),
    });
  });

  test("keeps the owner's file restorable through repeated replacements", async () => {
    await editor.attachFile(address);
    server.nowMs += 20 * DAY_MS;
    await editor.attachFile(address);
    server.nowMs += 30 * DAY_MS - 1;
    await server.runJob('removeExpiredData');
    const { record } = await restoreOriginal();

    expect(record).toMatchObject({ fileKey: original.fileKey, previousFile: null });
    expect(await restoreOriginal()).toEqual({ record });
    await expectDownload(editor, original);
  });

  test('cannot be undone after 30 days, and the clean-up then removes the old file', async () => {
    await editor.attachFile(address);
    server.nowMs += 30 * DAY_MS;

    await expectRefusal(restoreOriginal(), 'not-found');
    await server.runJob('removeExpiredData');
    expect((await readDocument()).previousFile).toBeNull();
    expect(await listDocuments(server.firestore, 'chunks')).toHaveLength(1);
  });

  test("is refused if the grant ends during the upload's verification", async () => {
    const file = await editor.upload(buildFile(address));
    runBeforeNextTransaction(() =>
      owner.call('revokeGrant', { ...address, recipientUserId: editor.id }),
    );

    await expectRefusal(editor.call('replaceFile', buildReplaceInput(file)), 'permission-denied');
  });
});

describe('downloads', () => {
  let file;
  const requestRange = (range, headers) =>
    http.download(owner, file.fileKey, { headers: { Range: `bytes=${range}`, ...headers } });

  beforeEach(async () => {
    file = await owner.attachFile(address, THREE_CHUNKS);
  });

  test('a response is typed, hashed and not cacheable', async () => {
    const { headers } = await http.download(owner, file.fileKey, { method: 'HEAD' });

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/pdf',
      'content-length': String(file.sizeBytes),
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'x-content-sha256': file.sha256,
    });
  });

  test.each([
    ['0-0', 0, 0],
    ['262143-262144', 262143, 262144],
    ['524000-999999', 524000, 524297],
    ['-5', 524293, 524297],
  ])('the range %s returns bytes %i to %i', async (range, start, end) => {
    const response = await requestRange(range);

    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe(`bytes ${start}-${end}/${file.sizeBytes}`);
    expect(await readBody(response)).toEqual(file.bytes.subarray(start, end + 1));
  });

  test('a range reads only the chunks that it covers', async () => {
    const log = recordQueries();
    await requestRange('300000-300010');

    expect(log.lookups.at(-1)).toBe(1);
  });

  test('a range outside the file is refused, and a stale If-Range gets the whole file', async () => {
    expect((await requestRange('999999-')).status).toBe(416);
    expect((await requestRange('0-9', { 'If-Range': '"other"' })).status).toBe(200);
  });

  test('a URL stops working when the file is replaced, and expires', async () => {
    const { path } = await owner.call('getFileUrl', { fileKey: file.fileKey });
    await owner.attachFile(address);

    expect((await http.request(path)).status).toBe(404);
    server.nowMs += FILE_URL_LIFETIME_MS;
    expect((await http.request(path)).status).toBe(410);
  });
});

describe('removeExpiredData', () => {
  test('after an unfinished replacement everyone still gets the old file (X3)', async () => {
    const original = await owner.attachFile(address);
    const editor = await addEditor();
    const linkInput = { ...address, linkId: 'link', expiresInDays: 30 };
    const { link } = await owner.call('createShareLink', linkInput);
    await owner.call('uploadChunk', buildChunkInput(buildFile(address, THREE_CHUNKS)));

    server.nowMs += UPLOAD_RETENTION_MS;
    await server.runJob('removeExpiredData');

    expect(await listDocuments(server.firestore, 'chunks')).toHaveLength(1);
    expect(await readDocument()).toMatchObject({ status: 'ready', fileKey: original.fileKey });
    expect((await resolveShareLink(link.token, server.getContext())).file.fileKey).toBe(
      original.fileKey,
    );
    await expectDownload(owner, original);
    await expectDownload(editor, original);
  });

  test('keeps an upload that received a chunk recently', async () => {
    const file = buildFile(address, THREE_CHUNKS);
    for (const index of [0, 1]) {
      await owner.call('uploadChunk', buildChunkInput(file, index));
      server.nowMs += UPLOAD_RETENTION_MS - 1;
    }
    await server.runJob('removeExpiredData');

    expect(await listDocuments(server.firestore, 'chunks')).toHaveLength(2);
  });

  test('keeps a file that is attached after it was selected for removal', async () => {
    const file = await owner.upload(buildFile(address));
    server.nowMs += UPLOAD_RETENTION_MS;
    runBeforeNextTransaction(() => owner.call('replaceFile', buildReplaceInput(file)));
    await server.runJob('removeExpiredData');

    expect((await readDocument()).fileKey).toBe(file.fileKey);
    await expectDownload(owner, file);
  });

  test("removes a deleted document's files, grants, links, comments and URLs", async () => {
    const { fileKey } = await owner.attachFile(address, { sizeBytes: 17 * FILE_CHUNK_BYTES });
    const editor = await addEditor();
    await editor.call('addComment', { ...address, commentId: 'comment', body: 'Hello' });
    await editor.call('getFileUrl', { fileKey });
    await owner.call('createShareLink', { ...address, linkId: 'link', expiresInDays: 30 });
    await owner.remove('document', address.documentId);
    server.nowMs += FILE_URL_LIFETIME_MS;
    await server.runJob('removeExpiredData');

    for (const collectionId of ['chunks', 'grants', 'shareLinks', 'comments', 'fileTickets']) {
      expect(await listDocuments(server.firestore, collectionId)).toEqual([]);
    }
  });
});
