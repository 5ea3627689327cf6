import { buildDocumentFields, buildItemFields } from '../../dev/recordFields';
import { createTestAccount } from '../../tests/support/createTestAccount';
import { STARTUP_IDS_VALUE } from './recordStore';

const DOCUMENT_KEY = 'valise/user-1/document/passport';

async function createAccountWithDocument() {
  const account = await createTestAccount();
  await account.records.saveRecord('document', 'passport', buildDocumentFields());
  return account;
}

function waitForState(recordStore, predicate) {
  return new Promise((resolve) => {
    const check = (state) => predicate(state) && resolve(state);
    recordStore.state.subscribe(check);
    check(recordStore.state.getState());
  });
}

describe('persistence', () => {
  it('has a saved record after a restart', async () => {
    const account = await (await createAccountWithDocument()).restart();

    expect(account.recordStore.getRecord('document', 'passport').title).toBe('Passport');
  });

  it('writes one storage key for one save', async () => {
    const account = await createTestAccount();
    const writtenKeys = [];
    account.storage.interceptWrites((key) => writtenKeys.push(key));

    await account.records.saveRecord('document', 'passport', buildDocumentFields());

    expect(writtenKeys).toEqual([DOCUMENT_KEY]);
  });

  it('stores no plaintext', async () => {
    const { storage } = await createAccountWithDocument();

    const payload = storage.rows.get(DOCUMENT_KEY).replace('1:', '');

    expect(Buffer.from(payload, 'base64').toString('latin1')).not.toContain('Passport');
  });

  it('rejects with storage-full and shows the old value when the disk is full', async () => {
    const { records, recordStore, storage } = await createAccountWithDocument();
    storage.setFull(true);

    const save = records.saveRecord('document', 'passport', { title: 'Visa' });

    await expect(save).rejects.toMatchObject({ code: 'storage-full' });
    expect(recordStore.getRecord('document', 'passport').title).toBe('Passport');
  });

  it('rejects writes once closed', async () => {
    const account = await createAccountWithDocument();
    await account.stop();

    await expect(account.recordStore.writeValue('draft', {})).rejects.toMatchObject({
      code: 'signed-out',
    });
  });
});

describe('loading', () => {
  it('publishes the start-up ids before the other records', async () => {
    const first = await createAccountWithDocument();
    await first.records.saveRecord('document', 'visa', buildDocumentFields());
    await first.recordStore.writeValue(STARTUP_IDS_VALUE, { document: ['visa'] });

    const { recordStore } = await first.restart({ shouldWaitForLoad: false });
    const state = await waitForState(recordStore, ({ records }) => records.document.size > 0);

    expect([state.loadStates.document, [...state.records.document.keys()]]).toEqual([
      'partial',
      ['visa'],
    ]);
  });

  it('publishes documents before items', async () => {
    const first = await createAccountWithDocument();
    await first.records.saveRecord('item', 'task', buildItemFields());

    const { recordStore } = await first.restart({ shouldWaitForLoad: false });
    const state = await waitForState(recordStore, ({ records }) => records.document.size > 0);

    expect(state.loadStates.item).toBe('loading');
  });

  it('applies an edit made before its record has loaded', async () => {
    const first = await createAccountWithDocument();
    const { records, recordStore } = await first.restart({ shouldWaitForLoad: false });

    await records.saveRecord('document', 'passport', { notes: 'Renew' });
    await recordStore.waitUntilLoaded();

    expect(recordStore.getRecord('document', 'passport')).toMatchObject({
      title: 'Passport',
      notes: 'Renew',
    });
  });

  it('keeps the device key after a keychain error and loads on the next foreground', async () => {
    const first = await createAccountWithDocument();
    first.keychain.setReadError(new Error('The keychain is locked'));
    const { recordStore } = await first.restart({ shouldWaitForLoad: false });
    await waitForState(recordStore, ({ loadError }) => loadError !== null);

    first.keychain.setReadError(null);
    first.appState.setState('background');
    first.appState.setState('active');
    await recordStore.waitUntilLoaded();

    expect(recordStore.getRecord('document', 'passport').title).toBe('Passport');
  });
});

describe('unreadable entries', () => {
  it('isolates a row that fails to read', async () => {
    const first = await createAccountWithDocument();
    await first.records.saveRecord('document', 'visa', buildDocumentFields());
    first.storage.interceptReads((key) => {
      if (key === DOCUMENT_KEY) {
        throw new Error('disk I/O error');
      }
    });

    const { records, unreadableIds } = (await first.restart()).recordStore.state.getState();

    expect([...records.document.keys()]).toEqual(['visa']);
    expect([...unreadableIds.document]).toEqual(['passport']);
  });

  it('refuses to overwrite an entry of a newer format', async () => {
    const first = await createTestAccount();
    first.storage.rows.set(DOCUMENT_KEY, '2:payload');
    const { records, storage } = await first.restart();

    const save = records.saveRecord('document', 'passport', buildDocumentFields());

    await expect(save).rejects.toMatchObject({ code: 'newer-format' });
    expect(storage.rows.get(DOCUMENT_KEY)).toBe('2:payload');
  });

  it('does not replace an entry of a newer format with a server record', async () => {
    const first = await createTestAccount();
    first.storage.rows.set(DOCUMENT_KEY, '2:payload');
    const { records, storage } = await first.restart();

    await records.applyServerRecords('document', [{ id: 'passport', revision: 3 }]);

    expect(storage.rows.get(DOCUMENT_KEY)).toBe('2:payload');
  });

  it('refuses to overwrite a value of a newer format', async () => {
    const { recordStore, storage } = await createTestAccount();
    storage.rows.set('valise/user-1/value/draft', '2:payload');

    await expect(recordStore.readValue('draft')).rejects.toMatchObject({ code: 'newer-format' });
    await expect(recordStore.writeValue('draft', {})).rejects.toMatchObject({
      code: 'newer-format',
    });
  });
});

it('removes a row that a partly failed batch has stored', async () => {
  const { recordStore, records, storage } = await createTestAccount();
  const storedKey = 'valise/user-1/folder/first';
  storage.interceptWrites((key) => storage.setFull(key !== storedKey));
  const folders = ['first', 'second'].map((id) => ({ id, name: id, revision: 1 }));
  await expect(records.applyServerRecords('folder', folders)).rejects.toMatchObject({
    code: 'storage-full',
  });
  expect(recordStore.listRecords('folder')).toHaveLength(1);

  await records.applyServerRecords('folder', [{ id: 'first', revision: 2, deletedAt: '2027' }]);

  expect(storage.rows.has(storedKey)).toBe(false);
});
