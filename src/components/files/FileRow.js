import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { sizes, spacing } from '../../theme';
import Text from '../common/Text';
import { describeFile } from './describeFile';
import FileThumbnail from './FileThumbnail';

/** One file or page in the file field. `children` are its buttons. */
export default function FileRow({ file, title, isPage = false, children }) {
  const format = useFormat();
  return (
    <View style={styles.row}>
      <FileThumbnail thumbnailKey={file.thumbnailKey} icon="document-outline" />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {isPage ? format.formatFileSize(file.sizeBytes) : describeFile(file, format)}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.listRowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1, marginLeft: spacing.md },
  actions: { flexDirection: 'row' },
});
