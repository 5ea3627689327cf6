import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDisplayedFile } from '../../domain/documentFile';
import { useFileState } from '../../hooks/files/useFileState';
import { usePreviewUri } from '../../hooks/files/usePreviewUri';
import { useIsOnline } from '../../hooks/useIsOnline';
import { sizes, spacing } from '../../theme';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Icon from '../common/Icon';
import Notice from '../common/Notice';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FileStateLabel from './FileStateLabel';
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
      <Card>
        <View>
          <Touchable
            aria-label={t('files.preview.open', { title: document.title })}
            onPress={onPress}
          >
            {uri ? <PreviewImage uri={uri} /> : <PreviewPlaceholder file={file} status={status} />}
          </Touchable>
          {status === 'downloading' && (
            <ProgressBar
              progress={progress}
              tone="info"
              label={t('files.preview.downloading')}
              style={styles.progress}
            />
          )}
        </View>
        <Divider />
        <View style={styles.caption}>
          <View style={styles.fileState}>
            <FileStateLabel document={document} variant="inline" />
          </View>
          <Touchable onPress={onPress} style={styles.fullScreenButton}>
            <Icon name="expand-outline" size={sizes.iconMedium} />
            <Text variant="label">{t('documents.actions.fullScreen')}</Text>
          </Touchable>
        </View>
      </Card>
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
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  fileState: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.minTouchTargetSize },
  fullScreenButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chipGap,
    minHeight: sizes.minTouchTargetSize,
  },
  progress: { position: 'absolute', left: spacing.xxl, right: spacing.xxl, bottom: spacing.md },
});
