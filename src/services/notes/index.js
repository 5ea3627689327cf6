import { createNoteCipher } from './noteCipher';
import { createNoteEditors } from './noteEditors';
import { createNoteLocks } from './noteLocks';

export function createNoteServices(context) {
  const cipher = createNoteCipher(context);
  const noteLocks = createNoteLocks(context, cipher);
  return { noteLocks, noteEditors: createNoteEditors({ ...context, cipher, noteLocks }) };
}
