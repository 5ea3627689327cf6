import { buildNoteFields } from '../../dev/recordFields';
import { filterNotes, getNotePreview } from '../../src/domain/noteList';
import { MINUTE_MS } from '../../src/domain/time';
import { createTestDevice } from '../support/createTestDevice';
import {
  NOTE_PASSWORD,
  openEditor,
  openUnlockedEditor,
  readLockedText,
  saveLockedNote,
} from '../support/notes';
import { waitUntil } from '../support/waitUntil';

const NOTE_ID = 'trip';

async function createPhone(options) {
  const device = await createTestDevice(options);
  return { device, ...(await device.signIn()) };
}

/** Resolves with two phones of one account that both have the note that `saveNote` makes. */
async function createPhonePair(saveNote) {
  const phoneA = await createPhone();
  await saveNote(phoneA);
  await phoneA.sync.run();
  const phoneB = await createPhone({ account: phoneA.device.account });
  return [phoneA, phoneB];
}

const savePlainNote = ({ records }) =>
  records.saveRecord('note', NOTE_ID, buildNoteFields({ body: 'Lisbon' }));
const listNotes = ({ recordStore }) => recordStore.listRecords('note');
const listBodies = (phone) =>
  listNotes(phone)
    .map(({ body }) => body)
    .sort();
const joinRequests = ({ device }) => device.connection.requests.map(({ body }) => body).join('\n');

async function appendText(editor, text) {
  editor.setText(`${editor.store.getState().text} ${text}`);
  await editor.flush();
}

async function syncInOrder(...phones) {
  for (const phone of phones) {
    phone.device.setOnline(true);
    // The first request after reconnecting can fail on a socket that going offline closed.
    await waitUntil(async () => {
      await phone.sync.run();
      return phone.sync.store.getState().status === 'idle';
    });
  }
}

/** Returns every stored row, decrypted with the device key. */
async function readStoredText({ crypto, recordStore, storage, user }) {
  const key = await recordStore.getDeviceKey();
  const rows = [...storage.rows].map(([name, value]) =>
    name.includes(user.id) ? crypto.decryptText(key, value.slice(value.indexOf(':') + 1)) : value,
  );
  return rows.join('\n');
}

test.each(['A', 'B'])(
  'offline additions on two phones both survive when %s syncs first (N2)',
  async (firstName) => {
    const [phoneA, phoneB] = await createPhonePair(savePlainNote);
    phoneB.clock.setNowMs(Date.now() - 10 * MINUTE_MS);
    phoneA.device.setOnline(false);
    phoneB.device.setOnline(false);
    await appendText(openEditor(phoneA, NOTE_ID), 'gate 14');
    await appendText(openEditor(phoneB, NOTE_ID), 'seat 22C');

    const [first, second] = firstName === 'A' ? [phoneA, phoneB] : [phoneB, phoneA];
    await syncInOrder(first, second, second, first);

    expect(listBodies(phoneA)).toEqual(['Lisbon gate 14', 'Lisbon seat 22C']);
    expect(listBodies(phoneB)).toEqual(listBodies(phoneA));
  },
);

test('an open editor continues in the conflict copy without losing a keystroke', async () => {
  const [phoneA, phoneB] = await createPhonePair(savePlainNote);
  phoneB.device.setOnline(false);
  const editor = openEditor(phoneB, NOTE_ID);
  await appendText(editor, 'seat');
  await appendText(openEditor(phoneA, NOTE_ID), 'gate 14');
  await syncInOrder(phoneA);
  phoneB.records.subscribeToConflicts(() => editor.setText('Lisbon seat 22C'));

  await syncInOrder(phoneB);
  await editor.flush();
  await syncInOrder(phoneB, phoneA);

  expect(editor.store.getState()).toMatchObject({
    text: 'Lisbon seat 22C',
    metadata: { conflictOf: NOTE_ID },
  });
  expect(listBodies(phoneA)).toEqual(['Lisbon gate 14', 'Lisbon seat 22C']);
});

test('alternating edits in two open editors make no conflict copy', async () => {
  const [phoneA, phoneB] = await createPhonePair(savePlainNote);
  const [editorA, editorB] = [phoneA, phoneB].map((phone) => openEditor(phone, NOTE_ID));
  await appendText(editorA, 'one');
  await syncInOrder(phoneA, phoneB);
  await appendText(editorB, 'two');
  await syncInOrder(phoneB, phoneA);
  await appendText(editorA, 'three');
  await syncInOrder(phoneA, phoneB);
  expect(listBodies(phoneB)).toEqual(['Lisbon one two three']);
});

test('text saved offline and then locked is left nowhere as plaintext (N3)', async () => {
  const secret = 'quartz-7731';
  const phone = await createPhone();
  phone.device.setOnline(false);
  const editor = openEditor(phone, null);
  editor.setText(secret);
  await editor.flush();
  expect(await readStoredText(phone)).toContain(secret);

  await editor.setLock({ password: NOTE_PASSWORD, usesBiometrics: false });
  await phone.noteEditors.close(editor);
  expect(await readStoredText(phone)).not.toContain(secret);
  await syncInOrder(phone);

  const [note] = listNotes(phone);
  expect(note).toMatchObject({ locked: true, isPending: false });
  expect(filterNotes([note], { query: secret, tag: null })).toEqual([]);
  expect(getNotePreview(note)).toBe('');
  expect(await readStoredText(phone)).not.toContain(secret);
  expect(joinRequests(phone)).not.toContain(secret);
  expect(phone.errorReporter.errors).toEqual([]);
});

test('locking a synced note replaces its plaintext on the server', async () => {
  const phone = await createPhone();
  await savePlainNote(phone);
  await phone.sync.run();
  await openEditor(phone, NOTE_ID).setLock({ password: NOTE_PASSWORD, usesBiometrics: false });
  await phone.sync.run();
  const serverText = JSON.stringify(await phone.api.call('listChanges', { cursor: 0 }));
  expect(serverText).toContain(NOTE_ID);
  expect(serverText).not.toContain('Lisbon');
});

test('on a second phone the password opens a biometric note and enables biometrics (N4)', async () => {
  const [, phoneB] = await createPhonePair((phone) =>
    saveLockedNote(phone, NOTE_ID, { body: 'Door 2741' }, { usesBiometrics: true }),
  );
  const [note] = listNotes(phoneB);
  expect(await phoneB.noteLocks.unlockWithBiometrics(note)).toEqual({ status: 'unavailable' });
  expect(await readLockedText(phoneB, note)).toBe('Door 2741');
  expect((await phoneB.noteLocks.unlockWithBiometrics(note)).status).toBe('unlocked');
});

test('a password change and an offline edit leave two notes, each with its password (X2)', async () => {
  const [phoneA, phoneB] = await createPhonePair((phone) =>
    saveLockedNote(phone, NOTE_ID, { body: 'Door 2741' }),
  );
  phoneB.device.setOnline(false);
  await appendText(await openUnlockedEditor(phoneB, NOTE_ID), 'shed 0518');
  const editorA = await openUnlockedEditor(phoneA, NOTE_ID);
  await editorA.setLock({ password: 'new password', usesBiometrics: false });

  await syncInOrder(phoneA, phoneB, phoneB, phoneA);

  for (const phone of [phoneA, phoneB]) {
    const original = phone.recordStore.getRecord('note', NOTE_ID);
    const copy = listNotes(phone).find(({ conflictOf }) => conflictOf === NOTE_ID);
    expect(listNotes(phone)).toHaveLength(2);
    expect(await readLockedText(phone, original, 'new password')).toBe('Door 2741');
    expect(await readLockedText(phone, copy, NOTE_PASSWORD)).toBe('Door 2741 shed 0518');
  }
});

test('a plaintext edit of a note locked elsewhere syncs only once it is locked too', async () => {
  const [phoneA, phoneB] = await createPhonePair(savePlainNote);
  const lockOptions = { password: NOTE_PASSWORD, usesBiometrics: false };
  phoneB.device.setOnline(false);
  const editor = openEditor(phoneB, NOTE_ID);
  await appendText(editor, 'seat 22C');
  await openEditor(phoneA, NOTE_ID).setLock(lockOptions);

  await syncInOrder(phoneA, phoneB, phoneB, phoneA);
  expect(listNotes(phoneA)).toHaveLength(1);
  expect(joinRequests(phoneB)).not.toContain('seat 22C');

  await editor.setLock(lockOptions);
  await syncInOrder(phoneB, phoneA);
  expect(listNotes(phoneA).map(({ locked }) => locked)).toEqual([true, true]);
  expect(joinRequests(phoneB)).not.toContain('seat 22C');
});
