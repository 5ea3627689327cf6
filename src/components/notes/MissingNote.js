import { useTranslation } from 'react-i18next';
import MissingRecord from '../common/MissingRecord';

export default function MissingNote({ id }) {
  const { t } = useTranslation();
  return (
    <MissingRecord
      types={['note']}
      id={id}
      title={t('notes.editor.notFoundTitle')}
      message={t('notes.editor.notFoundMessage')}
    />
  );
}
