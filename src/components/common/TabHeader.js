import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import Text from './Text';

/** The large title of a tab screen, with `children` on its right. */
export default function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="display"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.headerHeight,
    marginBottom: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.screenGutter,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
