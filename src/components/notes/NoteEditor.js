import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { getTextError, getTitleError } from '../../domain/noteDraft';
import { useNoteEditor } from '../../hooks/notes/useNoteEditor';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useGoBack } from '../../hooks/useGoBack';
import { sizes, spacing, typography } from '../../theme';
import BareTextInput from '../common/BareTextInput';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Field from '../common/Field';
import FormScreen from '../common/FormScreen';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import ConcealedNote from './ConcealedNote';
import MissingNote from './MissingNote';
import NoteHeader from './NoteHeader';
import NoteMetadataRow from './NoteMetadataRow';
import NoteNotices from './NoteNotices';
import NoteTextInput from './NoteTextInput';

/** Edits the note with `initialId`, or a new note when it is null. */
export default function NoteEditor({ initialId }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const deleteWithUndo = useDeleteWithUndo();
  const textInputRef = useRef(null);
  const { editor, note: storedNote, isNew } = useNoteEditor(initialId);
  // Keeps the content on screen from the deletion until the screen has closed.
  const [deletedNote, setDeletedNote] = useState(null);
  const note = storedNote ?? deletedNote;
  const title = useStore(editor.store, (state) => state.metadata.title);
  const isConcealed = useStore(editor.store, (state) => state.isConcealed);
  const hasSaveError = useStore(editor.store, (state) => state.saveError !== null);
  const textError = useStore(editor.store, (state) => getTextError(state.text));
  const titleError = getTitleError(title);
  const hasError = hasSaveError || textError !== null || titleError !== null;
  const { discardPrompt, allowLeaving } = useDiscardPrompt(hasError, { onDiscard: editor.discard });

  async function deleteNote() {
    if (deletedNote) {
      return;
    }
    setDeletedNote(note);
    // Undo then restores the note with its last keystrokes.
    await editor.flush();
    if (await deleteWithUndo('note', editor.store.getState().noteId, t('notes.deleted'))) {
      editor.discard();
      allowLeaving();
      goBack();
    } else {
      setDeletedNote(null);
    }
  }

  if (isConcealed && !note) {
    return <MissingNote />;
  }
  return (
    <FormScreen
      header={
        <NoteHeader editor={editor} note={note} isConcealed={isConcealed} onDelete={deleteNote} />
      }
      footer={textError && <Field error={textError} />}
    >
      <NoteNotices editor={editor} note={note} isNew={isNew} />
      <Card style={styles.page}>
        <Field error={titleError}>
          <BareTextInput
            aria-label={t('notes.editor.titleLabel')}
            placeholder={t('notes.editor.titleLabel')}
            value={title}
            onChangeText={(nextTitle) => editor.setMetadata({ title: nextTitle })}
            autoFocus={initialId === null}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => textInputRef.current?.focus()}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          />
        </Field>
        <NoteMetadataRow editor={editor} note={note} hasError={hasError} />
        <Divider />
        {isConcealed ? (
          <ConcealedNote editor={editor} noteId={note.id} />
        ) : (
          <NoteTextInput editor={editor} ref={textInputRef} />
        )}
      </Card>
      {discardPrompt}
    </FormScreen>
  );
}

const { fontFamily, fontSize, letterSpacing } = typography.title;

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: spacing.xl, paddingTop: spacing.md },
  title: { fontFamily, fontSize, letterSpacing, minHeight: sizes.minTouchTargetSize },
});
