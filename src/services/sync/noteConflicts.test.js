import { buildNoteFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { NOTE_PASSWORD, openEditor } from '../../../tests/support/notes';
import { waitUntil } from '../../../tests/support/waitUntil';
import { createNoteServices } from '../notes';

const NOTE = {
  ...buildNoteFields({ body: 'Lisbon' }),
  id: 'trip',
  revision: 1,
  mutationIds: {},
  contentRevisions: { other: 1 },
};
const LOCKED_NOTE = {
  ...NOTE,
  body: 'AAAA',
  locked: true,
  lockType: 'password',
  salt: 'AAAA',
  kdf: { algorithm: 'PBKDF2-SHA256', iterations: 100_000 },
  revision: 2,
  contentRevisions: { other: 2 },
};

function serveNote({ api }, record) {
  api.handlers.listChanges = ({ cursor }) => ({
    changes: cursor < record.revision ? [{ type: 'note', record }] : [],
    cursor: record.revision,
    hasMore: false,
  });
}

async function syncOnline({ network, sync }) {
  network.setOnline(true);
  await sync.run();
}

/** Resolves with an offline account whose unsent text is for a note that is now locked. */
async function createConflict() {
  const account = await createTestAccount({ features: [createNoteServices] });
  serveNote(account, NOTE);
  await account.sync.run();
  account.network.setOnline(false);
  await account.records.saveRecord('note', 'trip', { body: 'Lisbon seat 22C' });
  serveNote(account, LOCKED_NOTE);
  return account;
}

function expectResolvedConflict({ recordStore }) {
  expect(recordStore.listRecords('note')).toHaveLength(2);
  expect(recordStore.getRecord('note', 'trip')).toMatchObject({ body: 'AAAA', isPending: false });
  expect(recordStore.listRecords('note')).toContainEqual(
    expect.objectContaining({ body: 'Lisbon seat 22C', conflictOf: 'trip', isHeld: true }),
  );
}

it('sends no plaintext of a note that the pull shows as locked', async () => {
  const account = await createConflict();

  await syncOnline(account);

  expectResolvedConflict(account);
  expect(JSON.stringify(account.api.calls)).not.toContain('22C');
});

describe('when the write of the original fails after that of the copy', () => {
  /** Syncs and goes offline. Once the copy exists, each write for which `isFailing(key)` fails. */
  async function syncWithFailure(account, isFailing) {
    account.storage.interceptWrites((key) => {
      const hasCopy = account.recordStore.listRecords('note').length === 2;
      if (hasCopy && isFailing(key)) {
        throw new Error('SQLITE_FULL');
      }
    });
    await syncOnline(account);
    expect(account.sync.store.getState().error.code).toBe('storage-full');
    account.network.setOnline(false);
    account.storage.interceptWrites(null);
  }

  it('a lock in the open editor leaves the text in no note', async () => {
    const account = await createConflict();
    const editor = openEditor(account, 'trip');
    await syncWithFailure(account, (key) => key.endsWith('/trip'));
    account.sync.stop();

    await editor.setLock({ password: NOTE_PASSWORD, usesBiometrics: false });

    expect(JSON.stringify(account.recordStore.listRecords('note'))).not.toContain('22C');
  });

  it('the next sync makes one copy', async () => {
    const account = await createConflict();
    await syncWithFailure(account, (key) => key.endsWith('/trip'));

    await syncOnline(account);

    expectResolvedConflict(account);
  });

  it('an offline restart finishes with the copy that an interruption left', async () => {
    const interruptedAccount = await createConflict();
    await syncWithFailure(interruptedAccount, () => true);
    expect(interruptedAccount.recordStore.listRecords('note')).toHaveLength(2);

    const account = await interruptedAccount.restart();
    await account.sync.run();

    expectResolvedConflict(account);
  });
});

it('refuses a save that was queued for the content that has moved to the copy', async () => {
  const account = await createConflict();
  const options = { expectedFields: { body: 'Lisbon seat 22C' } };
  let savedCode;
  account.records.subscribeToConflicts(() => {
    savedCode = account.records
      .saveRecord('note', 'trip', { body: 'Lisbon seat 22D' }, options)
      .catch((error) => error.code);
  });

  await syncOnline(account);

  expect(await savedCode).toBe('conflict');
  expectResolvedConflict(account);
});

it('locks the copy when an editor opens and locks while the original is being written', async () => {
  const account = await createConflict();
  let locking = null;
  account.storage.interceptWrites(async (key) => {
    if (key.endsWith('/trip') && account.recordStore.listRecords('note').length === 2) {
      account.storage.interceptWrites(null);
      const saveRecord = jest.spyOn(account.records, 'saveRecord');
      const editor = openEditor(account, 'trip');
      locking = editor.setLock({ password: NOTE_PASSWORD, usesBiometrics: false });
      await waitUntil(() => saveRecord.mock.calls.length > 0);
    }
  });

  await syncOnline(account);
  await locking;

  expect(account.recordStore.listRecords('note').map(({ locked }) => locked)).toEqual([true, true]);
});
