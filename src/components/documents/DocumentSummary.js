import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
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
  const openViewer = () => router.push(`/document/viewer?id=${document.id}`);

  return (
    <View>
      <DocumentPreview document={document} onPress={openViewer} />
      <View style={styles.row}>
        <View style={styles.labels}>
          <ExpiryBadge expiryDate={document.expiryDate} isValidShown />
          {document.tags?.length > 0 && (
            <Text variant="bodySmall" color="accent" style={styles.tags}>
              {formatTags(document.tags)}
            </Text>
          )}
          <FileStateLabel document={document} variant="inline" />
        </View>
        <Touchable onPress={openViewer} style={styles.fullScreenButton}>
          <Icon name="expand-outline" size={sizes.iconMedium} />
          <Text variant="label">{t('documents.actions.fullScreen')}</Text>
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  tags: { flexShrink: 1 },
  fullScreenButton: {
    minHeight: sizes.minTouchTargetSize,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.chipGap,
    marginTop: 2,
    paddingHorizontal: spacing.xs,
  },
});
