import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { getViewerPath } from '../../domain/appLinks';
import { formatTags } from '../../domain/tags';
import { spacing } from '../../theme';
import Text from '../common/Text';
import DocumentPreview from '../files/DocumentPreview';
import ExpiryBadge from './ExpiryBadge';

/** The preview of the file, with its validity and tags beneath it. */
export default function DocumentSummary({ document }) {
  const tagsText = formatTags(document.tags ?? []);
  const openViewer = () => router.navigate(getViewerPath(document.id));

  return (
    <View style={styles.summary}>
      <DocumentPreview document={document} onPress={openViewer} />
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
  summary: { gap: spacing.sectionGap },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  tags: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
