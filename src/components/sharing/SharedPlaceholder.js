import { useTranslation } from 'react-i18next';
import { useSharedListing } from '../../hooks/sharing/useSharedListing';
import { useLoadState } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/getErrorText';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';

/** What the Shared tab shows in place of rows. */
export default function SharedPlaceholder({ hasDocuments, onClearSearch }) {
  const { t } = useTranslation();
  const { user, sharedDocuments } = useServices();
  const isLoaded = useLoadState('sharedDocument') === 'loaded';
  const { data, error } = useSharedListing();

  if (hasDocuments) {
    return (
      <EmptyState
        isCard
        icon="search-outline"
        title={t('sharing.noResults.title')}
        message={t('sharing.noResults.message')}
        actionLabel={t('sharing.noResults.action')}
        onAction={onClearSearch}
      />
    );
  }
  if (error) {
    return (
      <EmptyState
        isCard
        icon="cloud-offline-outline"
        tone="info"
        title={t('sharing.list.unavailableTitle')}
        message={getErrorText(error)}
        actionLabel={t('common.retry')}
        onAction={sharedDocuments.refresh}
      />
    );
  }
  if (!isLoaded || data === undefined) {
    return <ListSkeleton />;
  }
  return (
    <EmptyState
      isCard
      icon="people-outline"
      title={t('sharing.empty.title')}
      message={t('sharing.empty.message', { email: user.email })}
    />
  );
}
