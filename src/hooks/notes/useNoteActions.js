import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toTimestamp } from '../../domain/time';
import { useDeleteWithUndo } from '../useDeleteWithUndo';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns the stable `actions` of list rows, and `unlockSheetProps` for the note being opened. */
export function useNoteActions() {
  const { t } = useTranslation();
  const { clock, haptics, noteEditors, records } = useServices();
  const { showErrorToast } = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const [lockedNoteId, setLockedNoteId] = useState(null);

  const actions = useMemo(
    () => ({
      openNote: ({ id, locked }) => (locked ? setLockedNoteId(id) : router.navigate(`/note/${id}`)),
      deleteNote: ({ id }) => deleteWithUndo('note', id, t('notes.deleted')),
      togglePin(note) {
        haptics.playSelection();
        const pinnedAt = note.pinnedAt ? null : toTimestamp(clock.getNowMs());
        records.saveRecord('note', note.id, { pinnedAt }).catch(showErrorToast);
      },
    }),
    [clock, deleteWithUndo, haptics, records, showErrorToast, t],
  );

  function openUnlockedNote(key) {
    noteEditors.setPendingKey(lockedNoteId, key);
    setLockedNoteId(null);
    router.navigate(`/note/${lockedNoteId}`);
  }

  const onClose = () => setLockedNoteId(null);
  return {
    actions,
    unlockSheetProps: { noteId: lockedNoteId, onUnlock: openUnlockedNote, onClose },
  };
}
