import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../hooks/useTheme';
import { sizes } from '../../theme';

/** A decorative Ionicons glyph in the colour token `color`. */
export default function Icon({ name, size = sizes.iconLarge, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
