import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordState } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';

/** Says when the device's records, or some of them, could not be read. */
export default function StorageNotice() {
  const { t } = useTranslation();
  const { recordStore } = useServices();
  const loadError = useRecordState((state) => state.loadError);
  const unreadableCount = useRecordState((state) =>
    sumBy(Object.values(state.unreadableIds), 'size'),
  );
  const [isDismissed, setIsDismissed] = useState(false);

  if (loadError) {
    return (
      <ErrorNotice
        error={loadError}
        title={t('shell.storage.loadFailed')}
        onRetry={recordStore.load}
        style={styles.notice}
      />
    );
  }
  if (unreadableCount === 0 || isDismissed) {
    return null;
  }
  return (
    <Notice
      title={t('shell.storage.unreadable', { count: unreadableCount })}
      message={t('shell.storage.advice')}
      actionLabel={t('common.ok')}
      onAction={() => setIsDismissed(true)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.screenGutter, marginVertical: spacing.sm },
});
