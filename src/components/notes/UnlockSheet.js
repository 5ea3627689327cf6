import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import Sheet from '../common/Sheet';
import UnlockForm from './UnlockForm';

/** Asks for the key of the note with `noteId` (null when closed) and calls `onUnlock(key)`. */
export default function UnlockSheet({ noteId, onUnlock, onClose }) {
  const { t } = useTranslation();
  const note = useRecord('note', noteId);

  return (
    <Sheet isOpen={Boolean(note?.locked)} label={t('notes.biometrics.prompt')} onClose={onClose}>
      <UnlockForm note={note} onUnlock={onUnlock} onCancel={onClose} />
    </Sheet>
  );
}
