import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import IconTile from '../common/IconTile';
import Text from '../common/Text';
import { describeFile } from './describeFile';

function getAppearance(file, status) {
  if (status === 'missing') {
    return {
      icon: 'cloud-offline-outline',
      tone: 'neutral',
      titleKey: 'files.state.inline.missing',
    };
  }
  if (status === 'downloading') {
    return { icon: 'cloud-download-outline', tone: 'info', titleKey: 'files.preview.downloading' };
  }
  const titleKey = file.previewKey ? 'files.preview.tapToOpen' : 'files.preview.noPreview';
  return { icon: 'document-outline', titleKey };
}

/** Stands in for the preview of `file` (null before its upload), given its `useFileState` status. */
export default function PreviewPlaceholder({ file, status }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, titleKey } = getAppearance(file, status);
  return (
    <View style={styles.placeholder}>
      <IconTile icon={icon} tone={tone} style={styles.icon} />
      <Text variant="bodyStrong" align="center">
        {t(titleKey)}
      </Text>
      {file && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {describeFile(file, format)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    minHeight: sizes.previewHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.lg,
  },
  icon: { marginBottom: spacing.sm },
});
