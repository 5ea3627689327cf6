import { useTranslation } from 'react-i18next';
import { DOCUMENT_RECORD_TYPES } from '../../hooks/useRecords';
import MissingRecord from '../common/MissingRecord';

export default function MissingDocument({ id }) {
  const { t } = useTranslation();
  return (
    <MissingRecord
      types={DOCUMENT_RECORD_TYPES}
      id={id}
      headerTitle={t('documents.detail.title')}
      title={t('documents.detail.notFoundTitle')}
      message={t('documents.detail.notFoundMessage')}
    />
  );
}
