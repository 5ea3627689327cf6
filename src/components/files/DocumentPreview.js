import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayedFile } from '../../domain/documentFile';
import { useFileState } from '../../hooks/files/useFileState';
import { usePreviewUri } from '../../hooks/files/usePreviewUri';
import { useIsOnline } from '../../hooks/useIsOnline';
import { spacing } from '../../theme';
import Card from '../common/Card';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Touchable from '../common/Touchable';
import { getMissingFileText } from './getMissingFileText';
import PreviewImage from './PreviewImage';
import PreviewPlaceholder from './PreviewPlaceholder';

/** Reasons that end without the user's help, so they offer no Retry. */
const WAITING_REASONS = ['offline', 'not-uploaded'];

/** The first page of `document`. Showing it downloads the whole file for offline use. */
export default function DocumentPreview({ document, onPress }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const file = getDisplayedFile(document);
  const uri = usePreviewUri(document);
  const { status, progress, reason, retry } = useFileState(document);
  const downloadFile = useEffectEvent(retry);

  useEffect(() => {
    downloadFile();
  }, [file?.fileKey, isOnline]);

  const isWaiting = WAITING_REASONS.includes(reason);
  return (
    <View style={styles.preview}>
      <Touchable aria-label={t('files.preview.open', { title: document.title })} onPress={onPress}>
        <Card>
          {uri ? <PreviewImage uri={uri} /> : <PreviewPlaceholder file={file} status={status} />}
        </Card>
      </Touchable>
      {status === 'downloading' && (
        <ProgressBar
          progress={progress}
          tone="info"
          label={t('files.preview.downloading')}
          style={styles.progress}
        />
      )}
      {reason && reason !== 'not-downloaded' && (
        <Notice
          tone={isWaiting ? 'neutral' : 'danger'}
          message={getMissingFileText(reason)}
          actionLabel={t('common.retry')}
          onAction={isWaiting || document.local.upload ? undefined : retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm },
  progress: { position: 'absolute', left: spacing.xxl, right: spacing.xxl, bottom: spacing.md },
});
