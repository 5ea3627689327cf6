import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getSyncSummary } from '../../domain/syncSummary';
import { useUnsyncedCounts } from '../../hooks/settings/useUnsyncedCounts';
import { useFormat } from '../../hooks/useFormat';
import { useServices } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';
import { getErrorText } from '../../i18n/getErrorText';
import { sizes, spacing } from '../../theme';
import Button from '../common/Button';
import Icon from '../common/Icon';
import Text from '../common/Text';

const SUMMARIES = {
  synced: { icon: 'cloud-done-outline' },
  syncing: { icon: 'sync-outline' },
  waiting: { icon: 'cloud-upload-outline' },
  offline: { icon: 'cloud-offline-outline', isRetryable: true },
  failed: { icon: 'alert-circle-outline', isRetryable: true },
  rejected: { icon: 'alert-circle-outline', isRetryable: true },
};

/** The sync state, what is still waiting, and Retry. It sits on the hero gradient. */
export default function SyncStatus() {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const { sync } = useServices();
  const syncState = useSync((state) => state);
  const { changeCount, fileCount } = useUnsyncedCounts();
  const { error, lastSyncedAt, rejectedCount } = syncState;
  const summary = getSyncSummary(syncState, changeCount + fileCount);
  const { icon, isRetryable } = SUMMARIES[summary];
  const waitingCount = changeCount - (summary === 'rejected' ? rejectedCount : 0);
  const lastSyncedText = lastSyncedAt && formatInstant(lastSyncedAt);
  const details = [
    summary === 'failed' && getErrorText(error),
    waitingCount > 0 && t('settings.sync.pendingChanges', { count: waitingCount }),
    fileCount > 0 && t('settings.sync.pendingFiles', { count: fileCount }),
    summary === 'offline' &&
      lastSyncedText &&
      t('settings.sync.lastSynced', { time: lastSyncedText }),
  ].filter(Boolean);

  return (
    <View style={styles.row}>
      <Icon name={icon} size={sizes.iconMedium} color="onGradient" />
      <View style={styles.texts}>
        <Text variant="label" color="onGradient">
          {t(`settings.sync.${summary}`, { count: rejectedCount })}
        </Text>
        {details.map((detail) => (
          <Text key={detail} variant="caption" color="onGradientMuted">
            {detail}
          </Text>
        ))}
      </View>
      {summary === 'synced' && (
        <Text variant="bodySmall" color="onGradient" align="right" style={styles.time}>
          {lastSyncedText}
        </Text>
      )}
      {isRetryable && (
        <Button isSmall variant="light" label={t('common.retry')} onPress={() => sync.retry()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  time: { maxWidth: '45%' },
});
