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

async function createRecipient(documentIds) {
  const account = await createTestAccount({
    features: [createDocumentServices, createSharingServices],
  });
  account.api.handlers.listShared = () => buildPage(documentIds);
  await account.sharedDocuments.refresh();
  return account;
}

function listDocumentIds({ recordStore }) {
  return recordStore.listRecords('sharedDocument').map(({ documentId }) => documentId);
}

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

test.each([
  [
    'returning to the foreground',
    ({ appState }) => ['background', 'active'].map(appState.setState),
  ],
  ['reconnecting', ({ network }) => [false, true].map(network.setOnline)],
])('%s removes a document that is no longer listed', async (_, resume) => {
  const account = await createRecipient(['a', 'b']);
  account.api.handlers.listShared = () => buildPage(['b']);
  resume(account);
  await waitForRecordChange(account);
  expect(listDocumentIds(account)).toEqual(['b']);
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
