import { buildNoteFields } from '../../dev/recordFields';

export const NOTE_PASSWORD = 'correct horse';

/** Opens an editor as its screen does. `noteId` is null for a new note. */
export function openEditor({ noteEditors }, noteId) {
  const editor = noteEditors.getEditor(noteId);
  noteEditors.open(editor);
  return editor;
}

/** Saves a note with `fields`, locks it through an editor and resolves with the stored record. */
export async function saveLockedNote(services, id, fields, { usesBiometrics = false } = {}) {
  await services.records.saveRecord('note', id, buildNoteFields(fields));
  const editor = openEditor(services, id);
  await editor.setLock({ password: NOTE_PASSWORD, usesBiometrics });
  await services.noteEditors.close(editor);
  return services.recordStore.getRecord('note', id);
}

/** Resolves with an open editor of the locked note `id`. */
export async function openUnlockedEditor(services, id, password = NOTE_PASSWORD) {
  const note = services.recordStore.getRecord('note', id);
  const { key } = await services.noteLocks.unlockWithPassword(note, password);
  services.noteEditors.setPendingKey(id, key);
  return openEditor(services, id);
}

/** Resolves with the text of the locked `note`, or null when `password` does not open it. */
export async function readLockedText({ crypto, noteLocks }, note, password = NOTE_PASSWORD) {
  const { key } = await noteLocks.unlockWithPassword(note, password);
  return key ? crypto.decryptText(key, note.body) : null;
}
