import { buildUploadFromFile } from '../../../dev/fakes/files/addDocumentWithFile';
import { createPdfBytes } from '../../../dev/fakes/files/specimens';
import { buildItemFields } from '../../../dev/recordFields';
import { createFileAccount } from '../../../tests/support/files/createFileAccount';
import { readFileSha256 } from '../../../tests/support/files/readFile';
import { waitUntil } from '../../../tests/support/waitUntil';
import { listFileKeys } from '../../domain/documentFile';

jest.mock('../../domain/limits', () => ({
  ...jest.requireActual('../../domain/limits'),
  FILE_CACHE_BUDGET_BYTES: 1_000_000,
}));

const PINNED_AT = '2027-06-01T00:00:00.000Z';
/** Two of these fit the budget. */
const bytes = createPdfBytes({ sizeBytes: 400_000 });

let account;

beforeEach(async () => {
  account = await createFileAccount();
});

async function receiveViewedDocument(options) {
  const document = await account.receiveDocument({ bytes, ...options });
  account.clock.advance(1000);
  await account.files.openFile(document);
  return document;
}

function linkDocument(document, start) {
  const fields = buildItemFields({ start, linkedDocumentId: document.id });
  return account.records.saveRecord('item', 'flight', fields);
}

const listCached = (documents) => documents.map(({ fileKey }) => account.isCached(fileKey));

describe('eager download', () => {
  test('fetches a newly pinned document with its preview and thumbnail, and no other', async () => {
    const other = await account.receiveDocument();
    const pinned = await account.receiveDocument({ pinnedAt: PINNED_AT });
    await waitUntil(() => account.isCached(pinned.fileKey));
    expect(listFileKeys(pinned).map(account.isCached)).toEqual([true, true, true]);
    expect(listFileKeys(other).map(account.isCached)).toEqual([false, false, false]);
  });

  test('fetches a shared document that is pinned on this phone', async () => {
    const { id, fileKey } = await account.receiveDocument({ ownerId: 'sam' });
    await account.records.updateLocal('sharedDocument', id, () => ({ pinnedAt: PINNED_AT }));
    await account.files.runMaintenance();
    expect(account.isCached(fileKey)).toBe(true);
  });

  test('fetches a linked document once its item is 14 days away', async () => {
    const document = await account.receiveDocument();
    await linkDocument(document, '2027-06-30T09:00');
    await account.files.runMaintenance();
    expect(account.isCached(document.fileKey)).toBe(false);
    account.clock.setNowMs(Date.parse('2027-06-16T12:00:00Z'));
    await account.files.runMaintenance();
    expect(account.isCached(document.fileKey)).toBe(true);
  });

  test('starts on reconnect', async () => {
    account.network.setOnline(false);
    const document = await account.receiveDocument({ pinnedAt: PINNED_AT });
    await account.files.runMaintenance();
    account.network.setOnline(true);
    expect(await waitUntil(() => account.isCached(document.fileKey))).toBe(true);
  });

  test('is repeated after a delay when the network failed', async () => {
    account.mediaStore.injectFault('fetchRange', { skipCount: 2 });
    const { fileKey } = await account.receiveDocument({ pinnedAt: PINNED_AT });
    expect(await waitUntil(() => account.isCached(fileKey))).toBe(true);
  });

  test('is repeated after the next sync when it failed', async () => {
    account.mediaStore.injectFault('fetchRange', { skipCount: 2 });
    const { fileKey } = await account.receiveDocument({ pinnedAt: PINNED_AT });
    await waitUntil(() => account.files.downloadStore.getState().downloads[fileKey]?.error);
    await account.sync.run();
    expect(await waitUntil(() => account.isCached(fileKey))).toBe(true);
  });

  test('continues past a document that fails', async () => {
    const broken = await account.receiveDocument({ pinnedAt: PINNED_AT });
    const intact = await account.receiveDocument({ pinnedAt: PINNED_AT });
    await account.mediaStore.remove(broken.fileKey);
    await account.files.runMaintenance();
    expect(listCached([broken, intact])).toEqual([false, true]);
  });

  test('replaces files that a backup restored without their device key', async () => {
    const document = await account.receiveDocument({ pinnedAt: PINNED_AT });
    await account.files.runMaintenance();
    const { fileSystem, mediaStore, rangeClient } = account;
    await account.stop();
    account = await createFileAccount({ fileSystem, mediaStore, rangeClient });
    await account.records.applyServerRecords('document', [document]);
    await account.files.runMaintenance();
    account.network.setOnline(false);
    expect(await readFileSha256(account, document)).toBe(document.sha256);
  });

  test('swaps a cached file for its replacement', async () => {
    const original = await receiveViewedDocument();
    const replaced = await account.receiveDocument({ documentId: original.id });
    await account.files.runMaintenance();
    expect(listCached([original, replaced])).toEqual([false, true]);
  });
});

describe('eviction', () => {
  test('removes the least recently opened file, in an order that survives a restart', async () => {
    const first = await receiveViewedDocument();
    const second = await receiveViewedDocument();
    account.clock.advance(1000);
    await account.files.openFile(first);
    await account.files.runMaintenance();
    account = await account.restart();
    const third = await receiveViewedDocument();
    await account.files.runMaintenance();
    expect(listCached([first, second, third])).toEqual([true, false, true]);
  });

  test('keeps pinned, linked and not yet uploaded files', async () => {
    const pinned = await receiveViewedDocument({ pinnedAt: PINNED_AT });
    const linked = await receiveViewedDocument();
    const viewed = await receiveViewedDocument();
    await linkDocument(linked, '2027-06-20T09:00');
    account.network.setOnline(false);
    const { upload } = (await account.addDocument()).local;
    await account.files.clearCache();
    expect(listCached([pinned, linked, upload, viewed])).toEqual([true, true, true, false]);
  });

  test('usage tells what clearing would free', async () => {
    await receiveViewedDocument({ pinnedAt: PINNED_AT });
    await receiveViewedDocument();
    const { totalBytes, clearableBytes } = await account.files.getUsage();
    await account.files.clearCache();
    expect(clearableBytes).toBeGreaterThan(bytes.length);
    expect(await account.files.getUsage()).toEqual({
      totalBytes: totalBytes - clearableBytes,
      clearableBytes: 0,
    });
  });

  test('keeps a linked file when the app is killed before items have loaded (X1)', async () => {
    const linked = await receiveViewedDocument();
    await linkDocument(linked, '2027-06-20T09:00');
    await receiveViewedDocument();
    await receiveViewedDocument();
    let finishRead;
    const pendingRead = new Promise((resolve) => (finishRead = resolve));
    account.storage.interceptReads((key) => key.includes('/item/') && pendingRead);
    account = await account.restart({ shouldWaitForLoad: false });
    await waitUntil(() => account.recordStore.state.getState().loadStates.document === 'loaded');
    const clearing = account.files.clearCache();
    await new Promise(setImmediate);
    expect(account.recordStore.state.getState().isLoaded).toBe(false);
    expect(account.isCached(linked.fileKey)).toBe(true);
    finishRead();
    await clearing;
    expect(account.isCached(linked.fileKey)).toBe(true);
  });

  test.each(['document', 'item'])('keeps a linked file when its %s is unreadable', async (type) => {
    const document = await receiveViewedDocument();
    await linkDocument(document, '2027-06-20T09:00');
    const key = [...account.storage.rows.keys()].find((name) => name.includes(`/${type}/`));
    account.storage.rows.set(key, 'damaged');
    account = await account.restart();
    await account.files.clearCache();
    expect(account.isCached(document.fileKey)).toBe(true);
  });
});

describe('removal', () => {
  test('removes the files of a revoked document (S2)', async () => {
    const document = await receiveViewedDocument({ ownerId: 'sam' });
    await account.files.readPreviewUri(document);
    await account.records.removeSharedDocument(document.id);
    await account.files.runMaintenance();
    expect(listFileKeys(document).filter(account.isCached)).toEqual([]);
  });

  test('removes the unsaved replacement of a revoked document', async () => {
    const document = await account.receiveDocument({ ownerId: 'sam' });
    const { fileKey } = await buildUploadFromFile(account, { bytes }, document);
    await account.records.removeSharedDocument(document.id);
    await account.files.runMaintenance();
    expect(account.isCached(fileKey)).toBe(false);
  });

  test('removes the file of a document deleted on another phone', async () => {
    const { id, fileKey } = await receiveViewedDocument({ pinnedAt: PINNED_AT });
    const tombstone = { id, revision: 9, deletedAt: PINNED_AT, mutationIds: {} };
    await account.records.applyServerRecords('document', [tombstone]);
    await account.files.runMaintenance();
    expect(account.isCached(fileKey)).toBe(false);
  });

  test('follows the server’s acknowledgement of a deletion', async () => {
    const { id, fileKey } = await receiveViewedDocument();
    account.network.setOnline(false);
    await account.records.deleteRecord('document', id);
    await account.files.runMaintenance();
    account.api.handlers.deleteDocument = ({ deviceId, mutationId }) => ({
      record: { id, revision: 9, deletedAt: PINNED_AT, mutationIds: { [deviceId]: mutationId } },
    });
    account.network.setOnline(true);
    expect(await waitUntil(() => !account.isCached(fileKey))).toBe(true);
  });

  test('waits while a deletion can be undone', async () => {
    const { id, fileKey } = await receiveViewedDocument();
    await account.records.deleteRecord('document', id, { isUndoable: true });
    await account.files.clearCache();
    expect(account.isCached(fileKey)).toBe(true);
  });
});

test('a download that outlives the account services writes nothing', async () => {
  const document = await account.receiveDocument();
  account.mediaStore.injectFault('fetchRange', {
    code: 'permission-denied',
    async onFault() {
      await account.stop();
      await account.fileSystem.removeDirectory(account.user.id);
    },
  });
  await expect(account.files.openFile(document)).rejects.toMatchObject({ code: 'cancelled' });
  expect(account.fileSystem.files.size).toBe(0);
});
