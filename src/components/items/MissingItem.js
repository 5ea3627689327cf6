import { useTranslation } from 'react-i18next';
import MissingRecord from '../common/MissingRecord';

export default function MissingItem() {
  const { t } = useTranslation();
  return (
    <MissingRecord
      type="item"
      title={t('tasks.detail.notFoundTitle')}
      message={t('tasks.detail.notFoundMessage')}
    />
  );
}
