import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  card: { background: 'card', foreground: 'textPrimary' },
  plain: { background: 'transparent', foreground: 'textPrimary' },
  primary: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'accentTint', foreground: 'accent' },
  muted: { background: 'surfaceMuted', foreground: 'textPrimary' },
};

export default function IconButton({
  icon,
  label,
  variant = 'card',
  color,
  iconSize,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.iconButtonSize,
    height: sizes.iconButtonSize,
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.4 },
});
