import { useTranslation } from 'react-i18next';
import MissingRecord from '../common/MissingRecord';

export default function MissingItem({ id }) {
  const { t } = useTranslation();
  return (
    <MissingRecord
      types={['item']}
      id={id}
      title={t('tasks.detail.notFoundTitle')}
      message={t('tasks.detail.notFoundMessage')}
    />
  );
}
