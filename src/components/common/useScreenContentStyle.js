import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';

/** Returns the content style of a scrolling screen. A footer, if any, covers the bottom inset. */
export function useScreenContentStyle({ hasFooter }) {
  const { bottom } = useSafeAreaInsets();
  return [styles.content, { paddingBottom: spacing.lg + (hasFooter ? 0 : bottom) }];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sectionGap,
    paddingHorizontal: spacing.screenGutter,
  },
});
