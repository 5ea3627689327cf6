import { buildDocumentFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { AppError } from '../../domain/errors';
import { UNDO_TIMEOUT_MS } from '../../domain/limits';

const SERVER_DOCUMENT = { id: 'passport', revision: 1, mutationIds: {}, ...buildDocumentFields() };

function acknowledgeMutation({ id, deviceId, mutationId, changes }) {
  const mutationIds = { [deviceId]: mutationId };
  return { record: { ...SERVER_DOCUMENT, ...changes, id, revision: 2, mutationIds } };
}

async function createSyncedAccount() {
  const account = await createTestAccount();
  Object.assign(account.api.handlers, {
    listChanges: ({ cursor }) => ({
      changes: cursor === 0 ? [{ type: 'document', record: SERVER_DOCUMENT }] : [],
      cursor: 1,
      hasMore: false,
    }),
    saveDocument: acknowledgeMutation,
    deleteDocument: ({ id }) => ({ record: { id, revision: 2, deletedAt: '2027-01-10' } }),
  });
  await account.sync.run();
  account.api.calls.length = 0;
  return account;
}

function failSaves({ api }, failingId, code) {
  api.handlers.saveDocument = (input) => {
    if (input.id === failingId) {
      throw new AppError(code, 'Injected failure');
    }
    return acknowledgeMutation(input);
  };
}

const listCallNames = ({ api }) => api.calls.map(({ name }) => name);
const flushTimers = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('triggers', () => {
  it('sends a change after it is saved', async () => {
    const account = await createSyncedAccount();

    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await flushTimers();

    expect(account.recordStore.getRecord('document', 'passport').isPending).toBe(false);
  });

  it('sends a change made offline on reconnect', async () => {
    const account = await createSyncedAccount();
    account.network.setOnline(false);
    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await flushTimers();
    expect(account.sync.store.getState()).toMatchObject({ status: 'offline', pendingCount: 1 });

    account.network.setOnline(true);
    await flushTimers();

    expect(account.sync.store.getState()).toMatchObject({ status: 'idle', pendingCount: 0 });
  });

  it('makes one call and no storage write when idle', async () => {
    const account = await createSyncedAccount();
    const writeCount = account.storage.callCounts.multiSet;

    await account.sync.run();

    expect(listCallNames(account)).toEqual(['listChanges']);
    expect(account.storage.callCounts.multiSet).toBe(writeCount);
  });

  it('doubles the delay after each failure', async () => {
    const account = await createSyncedAccount();
    delete account.api.handlers.listChanges;

    await account.sync.run();
    await jest.advanceTimersByTimeAsync(2000 + 4000 + 7999);

    expect(account.api.calls).toHaveLength(3);
  });
});

describe('failures', () => {
  it.each(['limit-exceeded', 'timeout'])('sends other changes when one gets %s', async (code) => {
    const account = await createSyncedAccount();
    failSaves(account, 'passport', code);

    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await account.records.saveRecord('document', 'ticket', buildDocumentFields());
    await account.sync.run();

    expect(account.recordStore.getRecord('document', 'ticket').isPending).toBe(false);
  });

  it('shows a rejection on its record and keeps the edit', async () => {
    const account = await createSyncedAccount();
    failSaves(account, 'passport', 'permission-denied');

    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await account.sync.run();

    expect(account.recordStore.getRecord('document', 'passport')).toMatchObject({
      title: 'Visa',
      syncError: { code: 'permission-denied' },
    });
  });

  it('resends a rejected change on retry', async () => {
    const account = await createSyncedAccount();
    failSaves(account, 'passport', 'limit-exceeded');
    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await account.sync.run();

    account.api.handlers.saveDocument = acknowledgeMutation;
    await account.sync.retry();

    expect(account.sync.store.getState()).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  it('sends a saved change while a full disk refuses the pulled ones', async () => {
    const account = await createSyncedAccount();
    account.network.setOnline(false);
    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    account.api.handlers.listChanges = () => ({ changes: [], cursor: 2, hasMore: false });
    account.storage.setFull(true);

    account.network.setOnline(true);
    await account.sync.run();

    expect(listCallNames(account)).toContain('saveDocument');
    expect(account.sync.store.getState().error.code).toBe('storage-full');
  });

  it('restores a corrupt entry from the server', async () => {
    const first = await createSyncedAccount();
    first.storage.rows.set('valise/user-1/document/passport', '1:AAAA');
    const account = await first.restart();

    await account.sync.run();

    expect(account.recordStore.getRecord('document', 'passport').title).toBe('Passport');
  });
});

describe('undoable deletion', () => {
  it('is sent only after the Undo timeout', async () => {
    const account = await createSyncedAccount();
    await account.records.deleteRecord('document', 'passport', { isUndoable: true });

    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);
    expect(listCallNames(account)).not.toContain('deleteDocument');
    await jest.advanceTimersByTimeAsync(UNDO_TIMEOUT_MS);

    expect(listCallNames(account)).toContain('deleteDocument');
  });

  it('is never sent once undone', async () => {
    const account = await createSyncedAccount();
    await account.records.deleteRecord('document', 'passport', { isUndoable: true });

    const isRestored = await account.records.undoDeletion('document', 'passport');
    await jest.advanceTimersByTimeAsync(3 * UNDO_TIMEOUT_MS);

    expect(isRestored).toBe(true);
    expect(listCallNames(account)).toEqual([]);
  });

  it('is not reverted by a late callable result', async () => {
    const account = await createSyncedAccount();
    await account.records.deleteRecord('document', 'passport');
    await account.sync.run();

    await account.records.applyServerRecord('document', SERVER_DOCUMENT);

    expect(account.recordStore.hasEntry('document', 'passport')).toBe(false);
  });
});

describe('redundant requests', () => {
  const getLastCursor = ({ api }) => api.calls.at(-1).input.cursor;

  it.each([
    ['does not download its own write again', 2, 2],
    ['still downloads a write that came before its own', 3, 1],
  ])('%s', async (title, sequence, expectedCursor) => {
    const account = await createSyncedAccount();
    account.api.handlers.listChanges = ({ cursor }) => ({ changes: [], cursor, hasMore: false });
    account.api.handlers.saveDocument = (input) => ({ ...acknowledgeMutation(input), sequence });
    await account.records.saveRecord('document', 'passport', { title: 'Visa' });
    await flushTimers();

    await account.sync.run();

    expect(getLastCursor(account)).toBe(expectedCursor);
  });

  it.each([
    ['the background', ['inactive', 'background', 'inactive', 'active'], ['listChanges']],
    ['a system overlay', ['inactive', 'active'], []],
  ])('makes only the necessary calls on a return from %s', async (title, states, expectedNames) => {
    const account = await createSyncedAccount();

    states.forEach(account.appState.setState);
    await flushTimers();

    expect(listCallNames(account)).toEqual(expectedNames);
  });
});

describe('a download of many pages', () => {
  /** Serves one document a page, and returns the document counts that subscribers then see. */
  async function pullPages(getPageRecord, pageCount) {
    const account = await createSyncedAccount();
    const publishedCounts = [];
    account.recordStore.state.subscribe(({ records }) =>
      publishedCounts.push(records.document.size),
    );
    account.api.handlers.listChanges = ({ cursor }) => ({
      changes: [{ type: 'document', record: getPageRecord(cursor, account) }],
      cursor: cursor + 1,
      hasMore: cursor < pageCount,
    });
    await account.sync.run();
    return publishedCounts;
  }
  const createDocument = (cursor) => ({ ...SERVER_DOCUMENT, id: `document-${cursor}` });

  it('shows new records each time their count doubles, and at the end', async () => {
    expect(await pullPages(createDocument, 10)).toEqual([2, 4, 8, 11]);
  });

  it('shows every stored record when a page fails', async () => {
    const publishedCounts = await pullPages((cursor) => {
      if (cursor === 6) {
        throw new AppError('timeout', 'Injected failure');
      }
      return createDocument(cursor);
    }, 10);

    expect(publishedCounts).toEqual([2, 4, 6]);
  });

  it('shows a change to a visible record before the next page', async () => {
    const shownTitles = [];

    await pullPages((cursor, { recordStore }) => {
      shownTitles.push(recordStore.getRecord('document', 'passport').title);
      return { ...SERVER_DOCUMENT, revision: cursor + 1, title: `Page ${cursor}` };
    }, 2);

    expect(shownTitles).toEqual(['Passport', 'Page 1']);
  });
});
