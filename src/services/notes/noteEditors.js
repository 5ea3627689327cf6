import { AppError } from '../../domain/errors';
import { subscribeToChanges } from '../subscribeToChanges';
import { createNoteEditor } from './noteEditor';

/** Creates note editors and connects the open ones to the store, sync and the app's state. */
export function createNoteEditors(context) {
  const { appState, recordStore, records, systemPrompts } = context;
  const openEditors = new Set();
  /** Closed editors whose draft storage refused. They stay connected, and resume when reopened. */
  const unsavedEditors = new Set();
  const listEditors = () => [...openEditors, ...unsavedEditors];
  let unsubscribers = [];
  /** The key that the list's unlock prompt obtained for the editor that opens next. */
  let pendingKey = null;

  const isInBackground = () => appState.getState() === 'background' && !systemPrompts.isOpen();

  function handleAppStateChange(state) {
    // A biometric prompt only makes the app inactive, so the user can leave while it is open.
    if (state === 'background') {
      pendingKey = null;
      listEditors().forEach((editor) => editor.suspend());
    } else if (state !== 'active') {
      listEditors().forEach((editor) => editor.flush());
    }
  }

  /** Shows a concealed note, unless the user left the app while its key was being derived. */
  function reveal(editor, key) {
    if (!isInBackground()) {
      editor.reveal(key);
    }
  }

  return {
    reveal,

    /** Returns an editor for `noteId` (null for a new note), with its unsaved draft if one exists. */
    getEditor(noteId) {
      const isResumable = ({ store }) =>
        store.getState().isDirty && store.getState().noteId === noteId;
      return [...unsavedEditors].find(isResumable) ?? createNoteEditor(context, noteId);
    },

    setPendingKey(noteId, key) {
      pendingKey = isInBackground() ? null : { noteId, key };
    },

    open(editor) {
      unsavedEditors.delete(editor);
      openEditors.add(editor);
      editor.followRecord();
      if (pendingKey?.noteId === editor.store.getState().noteId) {
        reveal(editor, pendingKey.key);
      }
      pendingKey = null;
    },

    /** Saves and locks the editor's note. Throws `note-unsaved` when storage refuses the draft. */
    async close(editor) {
      // After `stop`, the account's store no longer accepts writes.
      if (!openEditors.delete(editor)) {
        return;
      }
      unsavedEditors.add(editor);
      if (!(await editor.suspend())) {
        const cause = editor.store.getState().saveError;
        throw new AppError('note-unsaved', 'The draft of a closed note is not stored', { cause });
      }
      unsavedEditors.delete(editor);
    },

    start() {
      unsubscribers = [
        appState.subscribe(handleAppStateChange),
        subscribeToChanges(
          recordStore.state,
          (state) => [state.records.note],
          () => listEditors().forEach((editor) => editor.followRecord()),
        ),
        records.subscribeToConflicts((conflict) =>
          listEditors().forEach((editor) => editor.continueInCopy(conflict)),
        ),
      ];
    },

    stop() {
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      listEditors().forEach((editor) => editor.discard());
      openEditors.clear();
      unsavedEditors.clear();
      pendingKey = null;
    },
  };
}
