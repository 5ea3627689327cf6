import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';

/** The row at the top of a screen that holds its title and buttons. */
export default function HeaderBar({ style, children }) {
  return <View style={[styles.bar, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.headerHeight,
    paddingHorizontal: spacing.screenGutter,
    paddingVertical: spacing.xs,
  },
});
