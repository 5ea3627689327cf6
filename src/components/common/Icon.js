import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';

const MAX_INLINE_ICON_SIZE = 16;
const MAX_FONT_SCALE = 1.4;

/** A decorative Ionicons glyph in the colour token `color`. A small one grows with the text. */
export default function Icon({ name, size = sizes.iconLarge, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      allowFontScaling={size <= MAX_INLINE_ICON_SIZE}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={style}
    />
  );
}
