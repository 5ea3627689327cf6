import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { toTimestamp } from '../../domain/time';
import { useServices } from '../../hooks/useServices';
import IconButton from '../common/IconButton';
import StackHeader from '../common/StackHeader';
import LockControl from './LockControl';

export default function NoteHeader({ editor, note, isConcealed, onDelete }) {
  const { t } = useTranslation();
  const { clock, haptics } = useServices();
  const isPinned = useStore(editor.store, (state) => state.metadata.pinnedAt !== null);

  function togglePin() {
    haptics.playSelection();
    editor.setMetadata({ pinnedAt: isPinned ? null : toTimestamp(clock.getNowMs()) });
  }

  return (
    <StackHeader>
      <IconButton
        icon={isPinned ? 'bookmark' : 'bookmark-outline'}
        variant={isPinned ? 'tinted' : 'card'}
        label={t(isPinned ? 'common.unpin' : 'common.pin')}
        onPress={togglePin}
      />
      {!isConcealed && <LockControl editor={editor} lockType={note?.lockType ?? 'none'} />}
      {note && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('notes.editor.delete')}
          onPress={onDelete}
        />
      )}
    </StackHeader>
  );
}
