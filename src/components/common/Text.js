import { Text as NativeText } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { typography } from '../../theme';

const MAX_FONT_SCALE = 2;

/** Text in a typography `variant` and the colour token `color`. */
export default function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
