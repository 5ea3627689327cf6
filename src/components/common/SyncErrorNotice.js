import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import ErrorNotice from './ErrorNotice';

/** Explains why the server rejected the last change to `record`, if it did. */
export default function SyncErrorNotice({ record }) {
  const { t } = useTranslation();
  const { sync } = useServices();
  return (
    <ErrorNotice error={record.syncError} title={t('common.syncRejected')} onRetry={sync.retry} />
  );
}
