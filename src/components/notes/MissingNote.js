import { useTranslation } from 'react-i18next';
import MissingRecord from '../common/MissingRecord';

export default function MissingNote() {
  const { t } = useTranslation();
  return (
    <MissingRecord
      type="note"
      title={t('notes.editor.notFoundTitle')}
      message={t('notes.editor.notFoundMessage')}
    />
  );
}
