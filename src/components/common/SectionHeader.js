import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Text from './Text';

export default function SectionHeader({ title, detail, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.text}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color="textSecondary" align="right" style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  text: { flexShrink: 1 },
});
