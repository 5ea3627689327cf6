import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme';
import ThemeScope from './ThemeScope';

export default function Card({ isPadded = false, style, children, ...viewProps }) {
  const { colors } = useTheme();
  const isSurface = colors.card === colors.surface;
  return (
    <View
      style={[
        styles.card,
        isSurface && shadows.card,
        isPadded && styles.padded,
        { backgroundColor: colors.card },
        style,
      ]}
      {...viewProps}
    >
      <ThemeScope isOnSurface={isSurface}>{children}</ThemeScope>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
});
