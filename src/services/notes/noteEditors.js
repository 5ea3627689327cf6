import { createNoteEditor } from './noteEditor';

/** Creates note editors and connects the open ones to the store, sync and the app's state. */
export function createNoteEditors(context) {
  const { appState, recordStore, records, systemPrompts } = context;
  const openEditors = new Set();
  let subscriptions = [];
  /** A key on its way from the list's unlock prompt to the editor that opens next. */
  let handedKey = null;

  const isInBackground = () => appState.getState() === 'background' && !systemPrompts.isOpen();

  function handleAppStateChange(state) {
    if (isInBackground()) {
      handedKey = null;
      openEditors.forEach((editor) => editor.suspend());
    } else if (state !== 'active') {
      openEditors.forEach((editor) => editor.flush());
    }
  }

  function handleStoreChange(state, previousState) {
    if (state.records.note !== previousState.records.note) {
      openEditors.forEach((editor) => editor.followRecord());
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
    create: (noteId) => createNoteEditor(context, noteId),

    handKey(noteId, key) {
      handedKey = isInBackground() ? null : { noteId, key };
    },

    open(editor) {
      openEditors.add(editor);
      editor.followRecord();
      if (handedKey?.noteId === editor.store.getState().noteId) {
        reveal(editor, handedKey.key);
      }
      handedKey = null;
    },

    /** Saves and locks the editor's note. Resolves with whether the draft was stored. */
    async close(editor) {
      // After `stop`, the account's store no longer accepts writes.
      if (!openEditors.delete(editor)) {
        return true;
      }
      return editor.suspend();
    },

    start() {
      subscriptions = [
        appState.subscribe(handleAppStateChange),
        recordStore.state.subscribe(handleStoreChange),
        records.subscribeToConflicts((conflict) =>
          openEditors.forEach((editor) => editor.continueInCopy(conflict)),
        ),
      ];
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      openEditors.forEach((editor) => editor.cancelAutosave());
      openEditors.clear();
      handedKey = null;
    },
  };
}
