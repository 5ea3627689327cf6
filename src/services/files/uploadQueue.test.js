import { buildUploadFromFile } from '../../../dev/fakes/files/addDocumentWithFile';
import { createPdfBytes } from '../../../dev/fakes/files/specimens';
import { createFileAccount } from '../../../tests/support/files/createFileAccount';
import { computeSha256, readFileSha256 } from '../../../tests/support/files/readFile';
import { waitUntil } from '../../../tests/support/waitUntil';
import { getUploadStatus } from '../../domain/documentFile';
import { AppError } from '../../domain/errors';
import { FILE_CHUNK_BYTES } from '../../domain/limits';

const bytes = createPdfBytes({ sizeBytes: 4 * FILE_CHUNK_BYTES });
const THIRD_CONTENT_CHUNK = 2;

let account;

beforeEach(async () => {
  account = await createFileAccount();
});

const getStatus = (document) => getUploadStatus(account.getDocument(document));

async function waitForStatus(document, status) {
  await waitUntil(() => getStatus(document) === status);
  await account.uploads.run();
  return account.getDocument(document);
}

async function addFailedDocument(code) {
  account.mediaStore.injectFault('putChunk', { skipCount: THIRD_CONTENT_CHUNK, code });
  return waitForStatus(await account.addDocument(bytes), 'failed');
}

async function replaceFile({ id, documentId = id, ownerId = account.user.id }, content) {
  const upload = await buildUploadFromFile(account, { bytes: content }, { ownerId, documentId });
  const type = id === documentId ? 'document' : 'sharedDocument';
  await account.records.updateLocal(type, id, (local) => ({ ...local, upload }));
  return upload;
}

const countCalls = (name) => account.api.calls.filter((call) => call.name === name).length;

test('a new document becomes ready and keeps its file, without the staged copy', async () => {
  const document = await waitForStatus(await account.addDocument(bytes), 'ready');
  expect(document).toMatchObject({ sha256: computeSha256(bytes), status: 'ready' });
  expect(document.local).toEqual({});
  expect(account.isCached(document.fileKey)).toBe(true);
  expect([...account.fileSystem.files.keys()].filter((path) => path.includes('staged'))).toEqual(
    [],
  );
});

test('saving a document with a file writes one storage key', async () => {
  account.network.setOnline(false);
  const writtenKeys = [];
  account.storage.interceptWrites((key) => writtenKeys.push(key));
  await account.addDocument();
  await Promise.all([account.uploads.run(), account.files.runMaintenance()]);
  expect(writtenKeys).toHaveLength(1);
});

test('progress rises to 1', async () => {
  const fractions = [];
  account.uploads.store.subscribe(({ progress }) => fractions.push(...Object.values(progress)));
  await waitForStatus(await account.addDocument(bytes), 'ready');
  expect(fractions).toEqual([0, 0.25, 0.5, 0.75, 1]);
});

test('an offline upload waits across a restart and proceeds on reconnect', async () => {
  account.network.setOnline(false);
  const document = await account.addDocument(bytes);
  account = await account.restart();
  await account.uploads.run();
  expect(getStatus(document)).toBe('uploading');
  account.network.setOnline(true);
  expect((await waitForStatus(document, 'ready')).sha256).toBe(computeSha256(bytes));
});

test('losing the connection midway makes the upload wait instead of fail', async () => {
  const onFault = () => account.network.setOnline(false);
  account.mediaStore.injectFault('putChunk', { skipCount: THIRD_CONTENT_CHUNK, onFault });
  const document = await account.addDocument(bytes);
  await waitUntil(() => !account.network.isOnline());
  await account.uploads.run();
  expect(getStatus(document)).toBe('uploading');
});

test('a network error fails the upload, and Retry sends only the rest', async () => {
  const document = await addFailedDocument('timeout');
  expect(document.local.upload.error.code).toBe('timeout');
  account.mediaStore.byteCounts.uploaded = 0;
  await account.uploads.retry(document);
  expect(getStatus(document)).toBe('ready');
  // The preview and the thumbnail add a fraction of a chunk.
  expect(account.mediaStore.byteCounts.uploaded / FILE_CHUNK_BYTES).toBeCloseTo(2);
});

test('a network failure is retried on foreground', async () => {
  const document = await addFailedDocument('unavailable');
  account.appState.setState('background');
  account.appState.setState('active');
  await account.uploads.run();
  expect(getStatus(document)).toBe('ready');
});

test('a refusal is not retried by itself', async () => {
  const document = await addFailedDocument('limit-exceeded');
  account = await account.restart();
  await account.uploads.run();
  expect(getStatus(document)).toBe('failed');
});

test('one failed upload does not block the next', async () => {
  await addFailedDocument('limit-exceeded');
  expect((await waitForStatus(await account.addDocument(), 'ready')).status).toBe('ready');
});

test('a document that cannot reach the server fails its upload, and Retry completes both', async () => {
  const { saveDocument } = account.api.handlers;
  account.api.handlers.saveDocument = () => Promise.reject(new AppError('timeout', 'Injected'));
  const document = await waitForStatus(await account.addDocument(), 'failed');
  expect(account.mediaStore.callCounts.put).toBe(0);
  account.api.handlers.saveDocument = saveDocument;
  await account.uploads.retry(document);
  expect(getStatus(document)).toBe('ready');
});

test('a file chosen while another is being attached is not cleared by that one', async () => {
  const document = await account.receiveDocument();
  const { replaceFile: attachFile } = account.api.handlers;
  account.api.handlers.replaceFile = async (input) => {
    account.api.handlers.replaceFile = attachFile;
    await replaceFile(document, bytes);
    return attachFile(input);
  };
  await replaceFile(document, createPdfBytes());
  expect((await waitForStatus(document, 'ready')).sha256).toBe(computeSha256(bytes));
});

test('a replacement is attached although the file changed on the server meanwhile', async () => {
  const document = await account.receiveDocument();
  const { replaceFile: attachFile } = account.api.handlers;
  const details = { fileKey: 'newer' };
  account.api.handlers.replaceFile = (input) =>
    input.expectedFileKey === details.fileKey
      ? attachFile(input)
      : Promise.reject(new AppError('file-replaced', 'Injected', { details }));
  await replaceFile(document, bytes);
  expect((await waitForStatus(document, 'ready')).sha256).toBe(computeSha256(bytes));
  expect(countCalls('replaceFile')).toBe(2);
});

test('an upload stops when its document is deleted and continues after Undo', async () => {
  const document = await account.receiveDocument();
  const unsubscribe = account.uploads.store.subscribe(() => {
    unsubscribe();
    account.records.deleteRecord('document', document.id, { isUndoable: true });
  });
  await replaceFile(document, bytes);
  await account.uploads.run();
  expect(countCalls('replaceFile')).toBe(0);
  await account.records.undoDeletion('document', document.id);
  expect((await waitForStatus(document, 'ready')).sha256).toBe(computeSha256(bytes));
});

test('an editor’s replacement updates the shared document and keeps its pin', async () => {
  const document = await account.receiveDocument({ ownerId: 'sam' });
  await account.records.updateLocal('sharedDocument', document.id, () => ({ pinnedAt: '2027' }));
  await replaceFile(document, bytes);
  const { sha256, local } = await waitForStatus(document, 'ready');
  expect([sha256, local]).toEqual([computeSha256(bytes), { pinnedAt: '2027' }]);
});

test('cancelling a replacement returns to the previous file offline', async () => {
  const document = await account.receiveDocument();
  await account.files.openFile(document);
  account.network.setOnline(false);
  await replaceFile(document, bytes);
  await account.files.runMaintenance();
  await account.uploads.cancel(account.getDocument(document));
  expect(await readFileSha256(account, account.getDocument(document))).toBe(document.sha256);
});

test.each([
  ['fileKey', 'failed'],
  ['previewKey', 'ready'],
])('an upload whose %s is corrupt on the device ends as %s', async (field, status) => {
  account.network.setOnline(false);
  const document = await account.addDocument();
  account.fileSystem.files.get(account.getPath(document.local.upload[field]))[40] ^= 1;
  account.network.setOnline(true);
  expect(getUploadStatus(await waitForStatus(document, status))).toBe(status);
});
