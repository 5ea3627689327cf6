import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import Footer from './Footer';
import Screen from './Screen';

/** A screen whose content scrolls between a fixed `header` and the buttons in `footer`. */
export default function ScrollScreen({ header, footer, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <Footer>{footer}</Footer>}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sectionGap,
    paddingHorizontal: spacing.screenGutter,
  },
});
