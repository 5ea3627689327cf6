import debounce from 'lodash/debounce';
import find from 'lodash/find';
import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../domain/errors';
import { parseInput } from '../../domain/recordTypes';
import { noteTextSchema } from '../../domain/schemas/note';
import {
  EMPTY_METADATA,
  getChangedMetadata,
  getTextError,
  getTitleError,
  mergeMetadata,
  pickMetadata,
} from '../../domain/noteDraft';
import { reportUnexpectedError } from '../errorReporting';

const AUTOSAVE_DELAY_MS = 600;
const AUTOSAVE_MAX_DELAY_MS = 5000;

/**
 * Holds the draft of one note (`noteId` is null for a new one), saves it after a pause in typing,
 * and follows the stored record while the draft has no unsaved text.
 */
export function createNoteEditor(
  { cipher, crypto, errorReporter, noteLocks, recordStore, records },
  noteId,
) {
  const store = createStore(() => ({
    noteId,
    metadata: EMPTY_METADATA,
    text: '',
    isEncrypted: false,
    isConcealed: false,
    isDirty: false,
    saveError: null,
  }));
  const runExclusively = pLimit(1);
  /** The stored content that the draft's text derives from. */
  let base = { text: '', body: null };
  let savedMetadata = EMPTY_METADATA;
  /** The lock that the draft's text is saved under; null for plaintext and once the key is dropped. */
  let lock = null;
  let isWriting = false;
  let isDiscarded = false;

  const getNote = () => recordStore.getRecord('note', store.getState().noteId);
  const hasUnsavedText = () => store.getState().text !== base.text;

  function updateState(changes) {
    const { text, metadata, isConcealed } = { ...store.getState(), ...changes };
    const isDirty = text !== base.text || !isEmpty(getChangedMetadata(metadata, savedMetadata));
    store.setState({ ...changes, isDirty, isEncrypted: lock !== null || isConcealed });
  }

  function showContent(note, key) {
    const canDecrypt = note.locked && key !== null;
    const decryptedText = canDecrypt ? cipher.decryptBody(note, key) : null;
    const text = note.locked ? decryptedText : note.body;
    lock = decryptedText === null ? null : { ...pick(note, ['lockType', 'salt', 'kdf']), key };
    base = { text: text ?? '', body: note.body };
    updateState({ text: base.text, isConcealed: text === null });
  }

  function followRecord() {
    const note = getNote();
    if (!note || isWriting) {
      return;
    }
    const metadata = mergeMetadata(store.getState().metadata, savedMetadata, pickMetadata(note));
    savedMetadata = pickMetadata(note);
    updateState({ metadata });
    if (note.body !== base.body && !hasUnsavedText()) {
      showContent(note, store.getState().isConcealed ? null : (lock?.key ?? null));
    }
  }

  /** Continues in the copy that sync made of this device's version after a conflict. */
  function continueInCopy({ originalId, copyId }) {
    const copy = recordStore.getRecord('note', copyId);
    if (originalId === store.getState().noteId && copy) {
      base = { ...base, body: copy.body };
      store.setState({ noteId: copyId });
      followRecord();
      scheduleSave();
    }
  }

  async function saveAsNewNote(text, targetLock, metadata, options) {
    const fields = { ...EMPTY_METADATA, ...metadata, ...cipher.createContent(text, targetLock) };
    const note = await records.saveRecord('note', crypto.createId(), fields, options);
    base = { text, body: note.body };
    savedMetadata = pickMetadata(note);
    const { conflictOf } = note;
    store.setState((state) => ({ noteId: note.id, metadata: { ...state.metadata, conflictOf } }));
  }

  /** Resolves with false when sync changed, deleted or moved the note while the write was queued. */
  async function saveChanges({ id, body, locked }, text, targetLock, metadata) {
    const hasNewContent = text !== base.text || targetLock !== lock;
    if (hasNewContent && body !== base.body) {
      // An editor that opens while sync moves its text misses the announcement of the copy.
      const copy = find(recordStore.listRecords('note'), { conflictOf: id, body: base.body });
      if (copy) {
        continueInCopy({ originalId: id, copyId: copy.id });
        return false;
      }
      // Another version arrived while this text was unsaved, so the conflict is already known.
      const isHeld = locked && targetLock === null;
      await saveAsNewNote(text, targetLock, { ...metadata, conflictOf: id }, { isHeld });
      return true;
    }
    const content = hasNewContent ? cipher.createContent(text, targetLock) : {};
    const metadataChanges = getChangedMetadata({ ...savedMetadata, ...metadata }, savedMetadata);
    const changes = { ...metadataChanges, ...content };
    try {
      await records.saveRecord('note', id, changes, {
        expectedFields: hasNewContent ? { body } : {},
      });
    } catch (error) {
      if (error.code === 'conflict' || error.code === 'not-found') {
        return false;
      }
      throw error;
    }
    if (store.getState().noteId !== id) {
      return false;
    }
    base = hasNewContent ? { text, body: content.body } : base;
    savedMetadata = { ...savedMetadata, ...metadataChanges };
    return true;
  }

  /** Stores the valid parts of the draft; an overlong title or text stays in the editor. */
  async function writeDraft(targetLock) {
    const draft = store.getState();
    const text = getTextError(draft.text) ? base.text : draft.text;
    const metadata = getTitleError(draft.metadata.title)
      ? omit(draft.metadata, 'title')
      : draft.metadata;
    isWriting = true;
    try {
      let isSaved = false;
      while (!isSaved && getNote()) {
        isSaved = await saveChanges(getNote(), text, targetLock, metadata);
      }
      // A new note, or a conflict copy of one deleted on another device. Concealed content has no
      // text to keep.
      if (!getNote() && !(draft.isConcealed && lock === null)) {
        await saveAsNewNote(text, targetLock, { ...metadata, conflictOf: store.getState().noteId });
      }
      lock = targetLock;
    } finally {
      isWriting = false;
      updateState({});
      followRecord();
    }
  }

  function clearConcealedText() {
    if (store.getState().isConcealed && !hasUnsavedText()) {
      lock = null;
      base = { ...base, text: '' };
      updateState({ text: '' });
    }
  }

  /** Saves now. Resolves with whether storage accepted the draft, and never rejects. */
  function flush() {
    scheduleSave.cancel();
    return runExclusively(async () => {
      try {
        if (store.getState().isDirty && !isDiscarded) {
          await writeDraft(lock);
        }
        store.setState({ saveError: null });
        clearConcealedText();
        return true;
      } catch (error) {
        store.setState({ saveError: error });
        reportUnexpectedError(errorReporter, error);
        return false;
      }
    });
  }

  const scheduleSave = debounce(flush, AUTOSAVE_DELAY_MS, { maxWait: AUTOSAVE_MAX_DELAY_MS });

  function editDraft(changes) {
    updateState(changes);
    scheduleSave();
  }

  function replaceLock(createLock) {
    return runExclusively(async () => {
      if (store.getState().isConcealed) {
        throw new AppError('note-locked', 'The lock of a concealed note cannot be changed');
      }
      parseInput(noteTextSchema, store.getState().text);
      const nextLock = await createLock();
      const previousLock = lock;
      // Another device can lock the note while the key is being derived.
      if (previousLock === null && store.getState().isConcealed) {
        throw new AppError('note-locked', 'The note was locked on another device');
      }
      await writeDraft(nextLock);
      if (nextLock === null) {
        updateState({ isConcealed: false });
      }
      if (previousLock !== null) {
        await noteLocks.releaseLock(previousLock);
      }
    });
  }

  followRecord();

  return {
    store,
    flush,
    followRecord,
    continueInCopy,
    setText: (text) => editDraft({ text }),
    setMetadata: (changes) => editDraft({ metadata: { ...store.getState().metadata, ...changes } }),
    /** Sets or changes the lock. `options` is `{ password, usesBiometrics }`. */
    setLock: (options) => replaceLock(() => noteLocks.createLock(options)),
    removeLock: () => replaceLock(() => null),

    /** Stops saving, so that closing neither stores the draft nor revives a deleted note. */
    discard() {
      isDiscarded = true;
      scheduleSave.cancel();
    },

    /** Shows the text of a concealed note. Text that could not be saved is kept. */
    reveal(key) {
      const note = getNote();
      if (hasUnsavedText()) {
        store.setState({ isConcealed: false });
      } else if (note) {
        showContent(note, key);
      }
    },

    /** Hides a locked note at once, saves, then drops its text and key. Resolves like `flush`. */
    async suspend() {
      const conceal = () => lock !== null && store.setState({ isConcealed: true });
      conceal();
      // A lock that is still being set applies only when its turn in the queue ends.
      runExclusively(conceal);
      return flush();
    },
  };
}
