import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';
import { spacing } from '../../theme';
import ButtonRow from './ButtonRow';
import ThemeScope from './ThemeScope';

/** The bar of buttons at the bottom of a screen. */
export default function Footer({ children }) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.divider,
    paddingBottom: bottom + spacing.sm,
  };
  return (
    <View style={[styles.footer, themedStyle]}>
      <ThemeScope isOnSurface>
        <ButtonRow>{children}</ButtonRow>
      </ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screenGutter, paddingTop: spacing.sm, borderTopWidth: 1 },
});
