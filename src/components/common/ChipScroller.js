import { StyleSheet } from 'react-native';
// This ScrollView also scrolls inside a bottom sheet, whose pan gesture blocks React Native's.
import { ScrollView } from 'react-native-gesture-handler';
import { spacing } from '../../theme';
import { CHIP_TARGET_PADDING } from './Chip';

/** A horizontally scrolling row of chips that extends over the screen gutter. */
export default function ChipScroller({ style, ...scrollProps }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.screenGutter,
    marginVertical: -CHIP_TARGET_PADDING,
  },
  content: { gap: spacing.chipGap, paddingHorizontal: spacing.screenGutter },
});
