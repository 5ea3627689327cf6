import { buildNoteFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import {
  NOTE_PASSWORD,
  openEditor,
  openUnlockedEditor,
  readLockedText,
  saveLockedNote,
} from '../../../tests/support/notes';
import { waitUntil } from '../../../tests/support/waitUntil';
import { LIMITS } from '../../domain/limits';
import { createNoteServices } from '.';

let account;

const getNote = (id = 'list') => account.recordStore.getRecord('note', id);
const listNotes = () => account.recordStore.listRecords('note');
const getState = (editor) => editor.store.getState();

async function openPlainNote(body = 'Adapter') {
  await account.records.saveRecord('note', 'list', buildNoteFields({ body }));
  return openEditor(account, 'list');
}

async function openLockedNote(body = 'Door 2741') {
  await saveLockedNote(account, 'list', { body });
  return openUnlockedEditor(account, 'list');
}

beforeEach(async () => {
  account = await createTestAccount({ features: [createNoteServices] });
});

describe('autosave', () => {
  test('a new note that is left empty is not created', async () => {
    await account.noteEditors.close(openEditor(account, null));
    expect(listNotes()).toEqual([]);
  });

  test('100 keystrokes in a 100,000-character locked note cause one encrypted save', async () => {
    const start = 'x'.repeat(LIMITS.noteBodyLength - 100);
    const editor = await openLockedNote(start);
    const saveRecord = jest.spyOn(account.records, 'saveRecord');
    const encryptionCount = account.crypto.callCounts.encryptText;
    for (let count = 1; count <= 100; count += 1) {
      editor.setText(start + 'y'.repeat(count));
    }
    expect(account.crypto.callCounts.encryptText).toBe(encryptionCount);

    await waitUntil(() => !getState(editor).isDirty);
    expect(saveRecord).toHaveBeenCalledTimes(1);
    expect(await readLockedText(account, getNote())).toBe(start + 'y'.repeat(100));
  });

  test('closing saves the last keystroke', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, hat');
    await account.noteEditors.close(editor);
    expect(getNote().body).toBe('Adapter, hat');
  });

  test('a keystroke during the first write goes to the same note', async () => {
    const editor = openEditor(account, null);
    editor.setText('A');
    account.storage.interceptWrites(async () => editor.setText('AB'));
    await editor.flush();
    await editor.flush();
    expect(listNotes().map(({ body }) => body)).toEqual(['AB']);
  });

  test('a space being typed in the title survives the save that trims it', async () => {
    const editor = await openPlainNote();
    editor.setMetadata({ title: 'Lisbon ' });
    await editor.flush();
    expect(getState(editor)).toMatchObject({ metadata: { title: 'Lisbon ' }, isDirty: false });
  });

  test('an overlong text stays in the editor while the title still saves', async () => {
    const editor = await openPlainNote();
    const text = 'x'.repeat(LIMITS.noteBodyLength + 1);
    editor.setText(text);
    editor.setMetadata({ title: 'Long' });
    await editor.flush();
    expect(getNote()).toMatchObject({ title: 'Long', body: 'Adapter' });
    expect(getState(editor).text).toBe(text);
  });

  test('a draft that storage refused on closing resumes when the note is opened again', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, hat');
    account.storage.setFull(true);
    await expect(account.noteEditors.close(editor)).rejects.toMatchObject({ code: 'note-unsaved' });
    account.storage.setFull(false);
    await openEditor(account, 'list').flush();
    expect(getNote().body).toBe('Adapter, hat');
  });
});

describe('changes from elsewhere', () => {
  test('an editor with nothing unsaved shows the new text', async () => {
    const editor = await openPlainNote();
    await account.records.saveRecord('note', 'list', { body: 'Hat', title: 'Renamed' });
    expect(getState(editor)).toMatchObject({ text: 'Hat', metadata: { title: 'Renamed' } });
  });

  test('unsaved text continues in a conflict copy', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, gate 14');
    await account.records.saveRecord('note', 'list', { body: 'Adapter, seat 22C' });
    await editor.flush();
    expect(getNote().body).toBe('Adapter, seat 22C');
    expect(getNote(getState(editor).noteId)).toMatchObject({
      body: 'Adapter, gate 14',
      conflictOf: 'list',
    });
  });

  test('a save that is queued behind another version continues in a conflict copy', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, gate 14');
    const otherSave = account.records.saveRecord('note', 'list', { body: 'Adapter, seat 22C' });
    await Promise.all([otherSave, editor.flush()]);
    expect(getNote().body).toBe('Adapter, seat 22C');
    expect(getNote(getState(editor).noteId).body).toBe('Adapter, gate 14');
  });

  test('unsaved plaintext of a note that was just locked is held on the device', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, gate 14');
    const content = { locked: true, lockType: 'password', salt: 'AAAA', body: 'AAAA' };
    const kdf = { algorithm: 'PBKDF2-SHA256', iterations: 100_000 };
    await account.records.saveRecord('note', 'list', { ...content, kdf });
    await editor.flush();
    expect(getNote().locked).toBe(true);
    expect(getNote(getState(editor).noteId)).toMatchObject({
      body: 'Adapter, gate 14',
      isHeld: true,
    });
  });

  test('text typed into a deleted note is kept as a new note under the same lock', async () => {
    const editor = await openLockedNote();
    await account.records.deleteRecord('note', 'list');
    editor.setText('Door 2741, shed 0518');
    await editor.flush();
    expect(await readLockedText(account, listNotes()[0])).toBe('Door 2741, shed 0518');
  });

  test('the note kept from a deleted one is labelled as its conflict copy', async () => {
    const editor = await openPlainNote();
    await account.records.deleteRecord('note', 'list');
    editor.setText('Adapter, hat');
    await editor.flush();
    expect(listNotes()[0].conflictOf).toBe('list');
  });

  test('a discarded editor does not revive its deleted note', async () => {
    const editor = await openPlainNote();
    editor.setText('Adapter, hat');
    editor.discard();
    await account.records.deleteRecord('note', 'list');
    await account.noteEditors.close(editor);
    expect(listNotes()).toEqual([]);
  });
});

describe('locks', () => {
  test('text typed while the key is derived is locked too', async () => {
    const editor = await openPlainNote();
    const locking = editor.setLock({ password: NOTE_PASSWORD, usesBiometrics: false });
    editor.setText('Adapter, hat');
    await locking;
    expect(await readLockedText(account, getNote())).toBe('Adapter, hat');
  });

  test('an editor opened without a key has no text', async () => {
    await saveLockedNote(account, 'list', { body: 'Door 2741' });
    expect(getState(openEditor(account, 'list'))).toMatchObject({ isConcealed: true, text: '' });
  });

  test('a key opens only the next editor', async () => {
    await account.noteEditors.close(await openLockedNote());
    expect(getState(openEditor(account, 'list')).isConcealed).toBe(true);
  });

  test('backgrounding conceals at once, saves the last keystroke and drops the text', async () => {
    const editor = await openLockedNote();
    editor.setText('Door 2741!');
    account.appState.setState('background');
    expect(getState(editor).isConcealed).toBe(true);
    await waitUntil(() => getState(editor).text === '');
    expect(await readLockedText(account, getNote())).toBe('Door 2741!');
  });

  test.each([
    ['inactive', false],
    ['background', true],
  ])('the state %s during a biometric prompt gives isConcealed %s', async (state, isConcealed) => {
    const editor = await openLockedNote();
    await account.systemPrompts.run(async () => {
      account.appState.setState(state);
      account.appState.setState('active');
    });
    expect(getState(editor).isConcealed).toBe(isConcealed);
  });

  test('a key that arrives in the background reveals nothing', async () => {
    await saveLockedNote(account, 'list', { body: 'Door 2741' });
    account.appState.setState('background');
    expect(getState(await openUnlockedEditor(account, 'list')).isConcealed).toBe(true);
  });

  test('text that could not be saved before concealing returns after unlocking', async () => {
    const editor = await openLockedNote();
    editor.setText('Door 2741!');
    account.storage.setFull(true);
    await editor.suspend();
    editor.reveal((await account.noteLocks.unlockWithPassword(getNote(), NOTE_PASSWORD)).key);
    expect(getState(editor)).toMatchObject({ isConcealed: false, text: 'Door 2741!' });
  });

  test('renaming a concealed note leaves its ciphertext alone', async () => {
    const { body } = await saveLockedNote(account, 'list', { body: 'Door 2741' });
    const editor = openEditor(account, 'list');
    editor.setMetadata({ title: 'Codes' });
    await editor.flush();
    expect(getNote()).toMatchObject({ title: 'Codes', body, locked: true });
  });

  test('changing the password invalidates the old one', async () => {
    const editor = await openLockedNote();
    await editor.setLock({ password: 'new password', usesBiometrics: false });
    expect(await readLockedText(account, getNote())).toBeNull();
    expect(await readLockedText(account, getNote(), 'new password')).toBe('Door 2741');
  });

  test('removing the lock stores plaintext again', async () => {
    await (await openLockedNote()).removeLock();
    expect(getNote()).toMatchObject({ body: 'Door 2741', locked: false, salt: null, kdf: null });
  });

  test('the lock of a concealed note can be neither changed nor removed', async () => {
    await saveLockedNote(account, 'list', { body: 'Door 2741' });
    const editor = openEditor(account, 'list');
    await expect(editor.removeLock()).rejects.toMatchObject({ code: 'note-locked' });
    await expect(editor.setLock({ password: 'other' })).rejects.toMatchObject({
      code: 'note-locked',
    });
  });
});

test('2,000 notes of 5 KB load after a restart under Android storage limits (N1)', async () => {
  account = await createTestAccount({ features: [createNoteServices], platformName: 'android' });
  const fields = buildNoteFields({ body: 'x'.repeat(5120) });
  for (let index = 0; index < 2000; index += 1) {
    await account.records.saveRecord('note', `note-${index}`, fields);
  }
  account = await account.restart();
  expect(listNotes().filter(({ body }) => body === fields.body)).toHaveLength(2000);
});
