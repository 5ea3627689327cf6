import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** Says why the list may be incomplete. Being offline after a first sync needs no notice. */
export default function DocumentListNotice() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isFirstSyncOffline = useSync((state) => !state.hasSyncedOnce && state.status === 'offline');
  const syncError = useSync((state) => (state.error?.code === 'offline' ? null : state.error));

  if (isFirstSyncOffline) {
    return (
      <Notice
        tone="info"
        icon="cloud-offline-outline"
        title={t('documents.sync.offlineTitle')}
        message={t('documents.sync.firstSyncOfflineMessage')}
        actionLabel={t('common.retry')}
        onAction={sync.retry}
      />
    );
  }
  return (
    <ErrorNotice title={t('documents.sync.failedTitle')} error={syncError} onRetry={sync.retry} />
  );
}
