import { createTestAccount } from '../../../tests/support/createTestAccount';
import { AppError } from '../../domain/errors';
import { createDocumentServices } from '../documents';
import { createSharingServices } from '.';

function buildPage(documentIds, { cursor = null, permission = 'view' } = {}) {
  const documents = documentIds.map((documentId) => ({
    id: `owner_${documentId}`,
    documentId,
    ownerId: 'owner',
    title: documentId,
    permission,
    revision: 1,
  }));
  return { documents, cursor, hasMore: cursor !== null };
}

function serveListing({ api }, documentIds, sharedVersion) {
  api.handlers.listChanges = () => ({ changes: [], cursor: 0, hasMore: false, sharedVersion });
  api.handlers.listShared = () => buildPage(documentIds);
}

async function runSync({ sync, sharedDocuments }) {
  await sync.run();
  await sharedDocuments.waitUntilIdle();
}

async function createRecipient(documentIds) {
  const account = await createTestAccount({
    features: [createDocumentServices, createSharingServices],
  });
  serveListing(account, documentIds, 'version-1');
  await runSync(account);
  account.api.calls.length = 0;
  return account;
}

function listDocumentIds({ recordStore }) {
  return recordStore.listRecords('sharedDocument').map(({ documentId }) => documentId);
}

const listCallNames = ({ api }) => api.calls.map(({ name }) => name);

function waitForRecordChange({ recordStore }) {
  return new Promise((resolve) => recordStore.state.subscribe(resolve));
}

test('every page of the listing is stored', async () => {
  const account = await createRecipient([]);
  const pages = { null: buildPage(['a'], { cursor: 'next' }), next: buildPage(['b']) };
  account.api.handlers.listShared = ({ cursor }) => pages[cursor];
  await account.sharedDocuments.refresh();
  expect(listDocumentIds(account)).toEqual(['a', 'b']);
});

test('the last listing is available after an offline restart', async () => {
  const account = await createRecipient(['a']);
  account.network.setOnline(false);
  const restartedAccount = await account.restart();
  await restartedAccount.sharedDocuments.refresh();
  expect(listDocumentIds(restartedAccount)).toEqual(['a']);
});

test('a timeout after the first page removes nothing (S2)', async () => {
  const account = await createRecipient(['a', 'b']);
  account.api.handlers.listShared = ({ cursor }) => {
    if (cursor) {
      throw new AppError('timeout', 'listShared timed out');
    }
    return buildPage(['a'], { cursor: 'next' });
  };
  await account.sharedDocuments.refresh();
  expect(listDocumentIds(account)).toEqual(['a', 'b']);
  expect(account.sharedDocuments.getQueryResult().error.code).toBe('timeout');
});

test('a late response to an earlier listing does not bring a revoked document back', async () => {
  const account = await createRecipient(['a']);
  const respondLate = await new Promise((resolveRequest) => {
    account.api.handlers.listShared = () => new Promise(resolveRequest);
    account.sharedDocuments.refresh();
  });
  account.api.handlers.listShared = () => buildPage([]);
  await account.sharedDocuments.refresh();

  respondLate(buildPage(['a']));
  await new Promise(setImmediate);

  expect(listDocumentIds(account)).toEqual([]);
});

test('a changed permission arrives and keeps the pin of this device', async () => {
  const account = await createRecipient(['a']);
  const getDocument = () => account.recordStore.getRecord('sharedDocument', 'owner_a');
  await account.documents.setPinned(getDocument(), true);
  account.api.handlers.listShared = () => buildPage(['a'], { permission: 'edit' });
  await account.sharedDocuments.refresh();
  expect(getDocument()).toMatchObject({
    permission: 'edit',
    local: { pinnedAt: expect.any(String) },
  });
});

test('a late result of replaceFile does not bring a revoked document back', async () => {
  const account = await createRecipient([]);
  await account.records.applyServerRecord('sharedDocument', buildPage(['a']).documents[0]);
  expect(listDocumentIds(account)).toEqual([]);
});

test('a late result of replaceFile does not bring an earlier permission back', async () => {
  const account = await createRecipient(['a']);
  const [lateDocument] = buildPage(['a'], { permission: 'edit' }).documents;
  await account.records.applyServerRecord('sharedDocument', lateDocument);
  expect(account.recordStore.getRecord('sharedDocument', 'owner_a').permission).toBe('view');
});

test('a listing that is still being stored does not bring a revoked document back', async () => {
  const account = await createRecipient([]);
  account.api.handlers.listShared = () => buildPage(['a']);
  const finishWrite = await new Promise((resolveStart) => {
    account.storage.interceptWrites(() => new Promise(resolveStart));
    account.sharedDocuments.refresh();
  });
  account.storage.interceptWrites(null);
  account.api.handlers.listShared = () => buildPage([]);

  const refreshing = account.sharedDocuments.refresh();
  await new Promise(setImmediate);
  finishWrite();
  await refreshing;

  expect(listDocumentIds(account)).toEqual([]);
});

describe('a sync', () => {
  test.each([
    ['foreground', ({ appState }) => ['background', 'active'].map(appState.setState)],
    ['reconnect', ({ network }) => [false, true].map(network.setOnline)],
  ])('on %s removes a document that is no longer listed', async (_, resume) => {
    const account = await createRecipient(['a', 'b']);
    serveListing(account, ['b'], 'version-2');
    resume(account);
    await waitForRecordChange(account);
    expect(listDocumentIds(account)).toEqual(['b']);
  });

  test('is one call while sharedVersion is unchanged', async () => {
    const account = await createRecipient(['a']);
    await runSync(account);
    expect(listCallNames(account)).toEqual(['listChanges']);
  });

  test('does not list an unchanged sharedVersion after a restart', async () => {
    const account = await createRecipient(['a']);
    await runSync(await account.restart());
    expect(listCallNames(account)).not.toContain('listShared');
  });

  test('repeats a listing that a restart interrupted', async () => {
    const account = await createRecipient(['a']);
    serveListing(account, [], 'version-2');
    await new Promise((resolveRequest) => {
      account.api.handlers.listShared = () => new Promise(resolveRequest);
      account.sync.run();
    });
    serveListing(account, [], 'version-2');

    const restartedAccount = await account.restart();
    await runSync(restartedAccount);

    expect(listDocumentIds(restartedAccount)).toEqual([]);
  });

  test('lists again when sharedVersion changed during the listing', async () => {
    const account = await createRecipient([]);
    account.api.handlers.listShared = async () => {
      serveListing(account, [], 'version-2');
      await account.sync.run();
      return buildPage(['a']);
    };

    await account.sharedDocuments.refresh();
    await runSync(account);

    expect(listDocumentIds(account)).toEqual([]);
  });

  test('clears the error of a failed listing', async () => {
    const account = await createRecipient(['a']);
    account.network.setOnline(false);
    await account.sharedDocuments.refresh();

    account.network.setOnline(true);
    await runSync(account);

    expect(account.sharedDocuments.getQueryResult().error).toBeNull();
  });

  test('restores a corrupt entry', async () => {
    const account = await createRecipient(['a']);
    account.storage.rows.set('valise/user-1/sharedDocument/owner_a', '1:AAAA');

    const restartedAccount = await account.restart();
    await runSync(restartedAccount);

    expect(listDocumentIds(restartedAccount)).toEqual(['a']);
  });

  test('removes a revoked document when the disk is full', async () => {
    const account = await createRecipient(['a']);
    serveListing(account, [], 'version-2');
    account.storage.setFull(true);
    await runSync(account);
    expect(listDocumentIds(account)).toEqual([]);
  });
});
