import sortBy from 'lodash/sortBy';
import { NOTE_PASSWORDS, readNote } from '../oracle/decryption';
import { listMarkers } from '../oracle/notes';

/** Opens the editor as its screen does, and tells the oracle whenever it shows "Saved". */
export function openEditor({ world, phone }, noteId) {
  const { noteEditors } = phone.services;
  const editor = noteEditors.getEditor(noteId);
  const unsavedMarkers = [];
  editor.store.subscribe(({ isDirty }) => {
    if (!isDirty) {
      world.oracle.notes.markSaved(unsavedMarkers.splice(0));
    }
  });
  noteEditors.open(editor);
  phone.openNote = { editor, unsavedMarkers };
  world.log(() => `${phone.name} opens note ${noteId}`);
}

export async function closeNote({ world, phone }) {
  const { openNote, services } = phone;
  if (openNote) {
    phone.openNote = null;
    world.log(() => `${phone.name} closes its note`);
    await phone.runAction(() => services.noteEditors.close(openNote.editor));
  }
}

/** Returns the open editor once it shows its text, or null. */
async function prepareEditor(context) {
  const { world, phone } = context;
  const { noteEditors, noteLocks, recordStore } = phone.services;
  if (phone.openNote?.editor.store.getState().metadata.conflictOf && world.random.isChosen(0.3)) {
    await closeNote(context);
  }
  if (!phone.isRunning()) {
    return null;
  }
  if (!phone.openNote) {
    const notes = sortBy(phone.listRecords('note'), 'id').slice(0, world.maxRecordCount);
    const isNew = notes.length === 0 || world.random.isChosen(0.05);
    openEditor(context, isNew ? null : world.random.pickValue([notes[0], ...notes]).id);
  }
  const { editor } = phone.openNote;
  const { noteId, isConcealed } = editor.store.getState();
  const note = recordStore.getRecord('note', noteId);
  if (isConcealed && note?.locked) {
    await phone.runAction(async () => {
      const { key } = await noteLocks.unlockWithPassword(note, readNote(note).password);
      noteEditors.reveal(editor, key);
    });
  }
  return phone.isRunning() && !editor.store.getState().isConcealed ? editor : null;
}

export async function typeText(context) {
  const { world, phone } = context;
  const editor = await prepareEditor(context);
  if (editor) {
    const marker = `<${world.createSerial()}>`;
    const { noteId, text, isEncrypted } = editor.store.getState();
    world.log(() => `${phone.name} types ${marker} after "${text}" in ${noteId}`);
    world.oracle.notes.markSecret(isEncrypted ? [marker] : []);
    editor.setText(text + marker);
    phone.openNote.unsavedMarkers.push(marker);
    if (world.random.isChosen(0.4)) {
      phone.runAction(editor.flush);
    }
  }
}

export async function renameNote(context) {
  const editor = await prepareEditor(context);
  editor?.setMetadata({ title: `title-${context.world.createSerial()}` });
}

export async function lockNote(context) {
  if (await prepareEditor(context)) {
    await lockOpenNote(context);
  }
}

export async function lockOpenNote({ world, phone }) {
  const { editor } = phone.openNote;
  // Text that another plaintext note already has stays readable there.
  const otherText = phone
    .listRecords('note')
    .filter(({ id }) => id !== editor.store.getState().noteId)
    .map(({ body }) => body)
    .join();
  const markers = listMarkers(editor.store.getState().text);
  const password = world.random.pickValue(NOTE_PASSWORDS);
  const options = { password, usesBiometrics: world.random.isChosen(0.3) };
  const { status } = await phone.runAction(() => editor.setLock(options));
  world.log(() => `${phone.name} locks note ${editor.store.getState().noteId}: ${status}`);
  if (status === 'succeeded') {
    world.oracle.notes.markSaved(markers);
    world.oracle.notes.markSecret(markers.filter((marker) => !otherText.includes(marker)));
  }
}

export async function removeNoteLock(context) {
  const { world, phone } = context;
  const editor = await prepareEditor(context);
  if (editor?.store.getState().isEncrypted) {
    world.log(() => `${phone.name} removes the lock of ${editor.store.getState().noteId}`);
    world.oracle.notes.markPublic(listMarkers(editor.store.getState().text));
    await phone.runAction(() => editor.removeLock());
  }
}
