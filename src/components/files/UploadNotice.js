import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUploadState } from '../../hooks/files/useUploadState';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';

/** The upload of `document` from this phone: waiting, in progress, or failed with Retry. */
export default function UploadNotice({ document }) {
  const { t } = useTranslation();
  const { uploads } = useServices();
  const { showErrorToast } = useToast();
  const isOnline = useIsOnline();
  const { progress, error } = useUploadState(document);
  if (!document.local.upload) {
    return null;
  }
  if (error) {
    return (
      <View>
        <ErrorNotice
          error={error}
          title={t('files.upload.failed')}
          onRetry={() => uploads.retry(document).catch(showErrorToast)}
        />
        {Boolean(document.fileKey) && (
          <Button
            isSmall
            variant="text"
            label={t('files.upload.keepCurrentFile')}
            onPress={() => uploads.cancel(document).catch(showErrorToast)}
          />
        )}
      </View>
    );
  }
  if (!isOnline) {
    return (
      <Notice
        tone="info"
        icon="cloud-offline-outline"
        title={t('files.upload.waiting')}
        message={t('files.upload.waitingMessage')}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="cloud-upload-outline"
      title={t('files.upload.uploading', { percent: Math.round(progress * 100) })}
    >
      <ProgressBar
        progress={progress}
        tone="info"
        label={t('files.upload.progress')}
        style={styles.progress}
      />
    </Notice>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: spacing.chipGap, marginBottom: spacing.xs },
});
