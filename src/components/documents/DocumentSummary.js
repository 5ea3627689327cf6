import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getViewerPath } from '../../domain/appLinks';
import { formatTags } from '../../domain/tags';
import { sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import DocumentPreview from '../files/DocumentPreview';
import FileStateLabel from '../files/FileStateLabel';
import ExpiryBadge from './ExpiryBadge';

/** The preview of the file, with its validity, tags and availability beneath it. */
export default function DocumentSummary({ document }) {
  const { t } = useTranslation();
  const tagsText = formatTags(document.tags ?? []);
  const openViewer = () => router.navigate(getViewerPath(document.id));

  return (
    <View style={styles.summary}>
      <DocumentPreview document={document} onPress={openViewer} />
      <View style={styles.row}>
        <View style={styles.fileState}>
          <FileStateLabel document={document} variant="inline" />
        </View>
        <Touchable onPress={openViewer} style={styles.fullScreenButton}>
          <Icon name="expand-outline" size={sizes.iconMedium} />
          <Text variant="label">{t('documents.actions.fullScreen')}</Text>
        </Touchable>
      </View>
      {Boolean(document.expiryDate || tagsText) && (
        <View style={styles.labels}>
          <ExpiryBadge expiryDate={document.expiryDate} />
          <Text variant="bodySmall" color="accent" style={styles.tags}>
            {tagsText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -spacing.sectionGap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fileState: { flex: 1, paddingLeft: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.sectionGap,
  },
  tags: { flexShrink: 1, paddingHorizontal: spacing.xs },
  fullScreenButton: {
    minHeight: sizes.minTouchTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chipGap,
    paddingHorizontal: spacing.xs,
  },
});
