import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import HeaderBar from './HeaderBar';
import Text from './Text';

/** The large title of a tab screen, with `children` on its right. */
export default function TabHeader({ title, children }) {
  return (
    <HeaderBar style={styles.header}>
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
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: spacing.xs, paddingLeft: spacing.xl },
  title: { flexGrow: 1, flexShrink: 1 },
});
