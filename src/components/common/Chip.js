import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

/** The space above and below the pill that completes the touch target. */
export const CHIP_TARGET_PADDING = (sizes.minTouchTargetSize - sizes.chipHeight) / 2;

/** A button; a checkbox when `isSelected` is given; a removable value when `onRemove` is. */
export default function Chip({
  label,
  icon,
  iconColor,
  iconSize = label ? 15 : 20,
  count,
  isSelected,
  isDense = false,
  onRemove,
  role = isSelected === undefined || onRemove ? 'button' : 'checkbox',
  style,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isFilled = isSelected ?? Boolean(onRemove);
  const foreground = isFilled ? 'onPrimary' : 'textPrimary';
  const pillColors = isFilled
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.divider };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      aria-label={onRemove ? t('common.removeNamed', { name: label }) : undefined}
      onPress={onRemove}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.pill, (isDense || !label) && styles.dense, pillColors]}>
        {icon && (
          <Icon
            name={icon}
            size={iconSize}
            color={isFilled ? foreground : (iconColor ?? foreground)}
          />
        )}
        {Boolean(label) && (
          <Text variant="label" color={foreground} align="center" style={styles.label}>
            {label}
          </Text>
        )}
        {count !== undefined && count !== null && (
          <Text variant="bodySmall" color={isFilled ? foreground : 'textSecondary'}>
            {count}
          </Text>
        )}
        {onRemove && <Icon name="close" size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.minTouchTargetSize, paddingVertical: CHIP_TARGET_PADDING },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: sizes.chipHeight,
    paddingHorizontal: spacing.rowPadding - 1,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  dense: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
