import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing, TONE_TOKENS } from '../../theme';
import Icon from './Icon';
import Text from './Text';

export default function Badge({ label, icon, tone = 'neutral', style }) {
  const { tones } = useTheme();
  const { color } = TONE_TOKENS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }, style]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.badgeHeight,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
