import { useIsFocused } from 'expo-router';
import { useEffect, useId, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useRecord } from '../useRecords';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/**
 * Returns the `editor` of the note with `initialId` (null for a new one) and the stored `note`.
 * The note is saved and locked again whenever its screen loses focus.
 */
export function useNoteEditor(initialId) {
  const { noteEditors, screenPrivacy } = useServices();
  const { showErrorToast } = useToast();
  const isFocused = useIsFocused();
  const privacyReason = useId();
  const [editor] = useState(() => noteEditors.getEditor(initialId));
  const noteId = useStore(editor.store, (state) => state.noteId);
  const note = useRecord('note', noteId);
  const hasSecretText = useStore(editor.store, (state) => state.isEncrypted);

  // A layout effect applies the key from the list's prompt before the first paint.
  useLayoutEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    noteEditors.open(editor);
    return () => {
      noteEditors.close(editor).catch(showErrorToast);
    };
  }, [editor, isFocused, noteEditors, showErrorToast]);

  useEffect(() => {
    if (!hasSecretText) {
      return undefined;
    }
    screenPrivacy.enable(privacyReason);
    return () => {
      screenPrivacy.disable(privacyReason);
    };
  }, [hasSecretText, privacyReason, screenPrivacy]);

  return { editor, note, isNew: noteId === null };
}
