import { StyleSheet, View } from 'react-native';
import { MIN_TWO_COLUMN_WIDTH, useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import RadioIndicator from './RadioIndicator';
import Text from './Text';
import Touchable from './Touchable';

/** A single choice among side-by-side cards, each with a description. */
export default function OptionCards({ options, value, onChange, label }) {
  const { colors } = useTheme();
  const isStacked = useIsNarrow(MIN_TWO_COLUMN_WIDTH);
  const selectedColors = { backgroundColor: colors.accentTint, borderColor: colors.accent };
  const unselectedColors = { backgroundColor: colors.surface, borderColor: colors.divider };
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !isStacked && styles.row]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[
              styles.card,
              !isStacked && styles.column,
              isSelected ? [styles.selectedCard, selectedColors] : unselectedColors,
            ]}
          >
            <View style={styles.heading}>
              <Icon name={option.icon} size={sizes.iconMedium} color="accent" />
              <Text variant="bodyStrong" style={styles.label}>
                {option.label}
              </Text>
              <RadioIndicator isSelected={isSelected} />
            </View>
            <Text variant="caption" color="textSecondary">
              {option.description}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  card: {
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radii.pinnedCard,
  },
  selectedCard: { paddingHorizontal: spacing.md - 1, paddingVertical: 9, borderWidth: 2 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
