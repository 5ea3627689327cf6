import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';
import { getErrorText } from '../../i18n/getErrorText';
import Notice from '../common/Notice';

/** Says why the list may be incomplete. Being offline after a first sync needs no notice. */
export default function DocumentListNotice() {
  const { t } = useTranslation();
  const { sync } = useServices();
  const isFirstSyncOffline = useSync((state) => !state.hasSyncedOnce && state.status === 'offline');
  const isSyncing = useSync((state) => state.status === 'syncing');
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
  if (!syncError) {
    return null;
  }
  // The notice stays during a retry, so that rows do not move at every backoff attempt.
  return (
    <Notice
      tone="danger"
      title={t('documents.sync.failedTitle')}
      message={getErrorText(syncError)}
      actionLabel={t(isSyncing ? 'documents.sync.retrying' : 'common.retry')}
      onAction={sync.retry}
    />
  );
}
