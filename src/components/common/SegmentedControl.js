import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TRACK_PADDING = 3;
const MAX_FONT_SCALE = 1.3;

export default function SegmentedControl({ options, value, onChange, label, isCompact = false }) {
  const { colors } = useTheme();
  const hasEqualWidths = !isCompact && options.length === 2;
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onPrimary' : 'textPrimary';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalSegment]}
          >
            <View
              style={[
                styles.pill,
                isCompact && styles.compactPill,
                isSelected && { backgroundColor: colors.primary },
              ]}
            >
              {option.icon && <Icon name={option.icon} size={15} color={foreground} />}
              <Text variant="label" color={foreground} maxFontSizeMultiplier={MAX_FONT_SCALE}>
                {option.label}
              </Text>
              {option.count !== undefined && option.count !== null && (
                <Text
                  variant="bodySmall"
                  color={isSelected ? foreground : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {option.count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: TRACK_PADDING,
    borderRadius: sizes.segmentHeight / 2,
  },
  segment: { flexGrow: 1, minHeight: sizes.segmentHeight, paddingVertical: TRACK_PADDING },
  equalSegment: { minWidth: '48%' },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  compactPill: { paddingHorizontal: spacing.md - 2 },
});
