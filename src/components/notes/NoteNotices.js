import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import SyncErrorNotice from '../common/SyncErrorNotice';

/** Explains a failed save, a conflict copy, or a deletion on another device. */
export default function NoteNotices({ editor, note, isNew }) {
  const { t } = useTranslation();
  const saveError = useStore(editor.store, (state) => state.saveError);
  const isConflictCopy = useStore(editor.store, (state) => state.metadata.conflictOf !== null);

  function renderStateNotice() {
    if (!note) {
      return (
        !isNew && (
          <Notice
            title={t('notes.editor.deletedTitle')}
            message={t('notes.editor.deletedMessage')}
          />
        )
      );
    }
    if (note.isHeld) {
      return (
        <Notice
          tone="info"
          icon="phone-portrait-outline"
          title={t('notes.held')}
          message={t('notes.editor.heldMessage')}
        />
      );
    }
    return (
      isConflictCopy && (
        <Notice
          icon="git-branch-outline"
          title={t('notes.conflictCopy')}
          message={t('notes.editor.conflictMessage')}
          actionLabel={t('notes.editor.conflictKeep')}
          onAction={() => editor.setMetadata({ conflictOf: null })}
        />
      )
    );
  }

  return (
    <>
      <ErrorNotice error={saveError} title={t('notes.editor.saveFailed')} onRetry={editor.flush} />
      {note && <SyncErrorNotice record={note} />}
      {renderStateNotice()}
    </>
  );
}
