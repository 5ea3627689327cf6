import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSharedListing } from '../../hooks/sharing/useSharedListing';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** Says that the rows beneath it are the last known ones. */
export default function SharedListNotice() {
  const { t } = useTranslation();
  const { sharedDocuments } = useServices();
  const isOnline = useIsOnline();
  const { error, isFetching } = useSharedListing();

  if (isOnline && (!error || isFetching)) {
    return null;
  }
  return (
    <View style={styles.notice}>
      {isOnline ? (
        <ErrorNotice
          title={t('sharing.list.failedTitle')}
          error={error}
          onRetry={sharedDocuments.refresh}
        />
      ) : (
        <Notice
          tone="info"
          icon="cloud-offline-outline"
          title={t('sharing.list.offlineTitle')}
          message={t('sharing.list.offlineMessage')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screenGutter, paddingBottom: spacing.sectionGap },
});
