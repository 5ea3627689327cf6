import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import EmptyState from '../common/EmptyState';
import UnlockSheet from './UnlockSheet';

/** What the editor shows in place of the text of a locked note. */
export default function ConcealedNote({ editor, noteId }) {
  const { t } = useTranslation();
  const { noteEditors } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function revealNote(key) {
    setIsSheetOpen(false);
    noteEditors.reveal(editor, key);
  }

  return (
    <>
      <EmptyState
        icon="lock-closed-outline"
        title={t('notes.editor.concealedTitle')}
        message={t('notes.editor.concealedMessage')}
        actionLabel={t('notes.editor.unlock')}
        actionIcon="key-outline"
        onAction={() => setIsSheetOpen(true)}
      />
      <UnlockSheet
        noteId={isSheetOpen ? noteId : null}
        onUnlock={revealNote}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
