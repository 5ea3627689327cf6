import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme';
import Avatar from '../common/Avatar';
import Text from '../common/Text';

function Comment({ comment }) {
  const format = useFormat();

  return (
    <View accessible style={styles.comment}>
      <Avatar name={comment.authorName} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text variant="label" numberOfLines={1} style={styles.author}>
            {comment.authorName}
          </Text>
          <Text variant="caption" color="textSecondary">
            {format.formatInstant(comment.createdAt)}
          </Text>
        </View>
        <Text variant="bodySmall" selectable>
          {comment.body}
        </Text>
      </View>
    </View>
  );
}

export default memo(Comment);

const styles = StyleSheet.create({
  comment: { flexDirection: 'row', gap: spacing.md },
  content: { flex: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  author: { flexGrow: 1, flexShrink: 1 },
});
