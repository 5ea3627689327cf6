import { useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import { ButtonRowContext } from './ButtonRow';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surfaceMuted', foreground: 'textPrimary' },
  danger: { background: 'dangerTint', foreground: 'danger' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  light: { background: 'onGradient', foreground: 'onLight' },
  text: { background: 'transparent', foreground: 'accent' },
  dangerText: { background: 'transparent', foreground: 'danger' },
};

function getColorTokens(variant, isDisabled) {
  const tokens = VARIANTS[variant];
  if (!isDisabled) {
    return tokens;
  }
  const background = tokens.background === 'transparent' ? 'transparent' : 'surfaceMuted';
  return { background, foreground: 'textSecondary' };
}

export default function Button({
  label,
  variant = 'primary',
  icon,
  isSmall = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const isInRow = useContext(ButtonRowContext);
  const { background, foreground } = getColorTokens(variant, disabled);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isSmall && styles.small,
        isInRow && styles.inRow,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {icon && !isLoading && (
        <Icon name={icon} size={isSmall ? sizes.iconMedium : 20} color={foreground} />
      )}
      <Text
        variant={isSmall ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={[styles.label, isSmall && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    minWidth: sizes.minTouchTargetSize,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  small: {
    minHeight: sizes.smallButtonHeight,
    paddingHorizontal: spacing.lg,
    gap: spacing.chipGap,
  },
  inRow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.rowPadding },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});
