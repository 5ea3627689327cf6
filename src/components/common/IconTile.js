import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, TONE_TOKENS } from '../../theme';
import Icon from './Icon';

export default function IconTile({
  icon,
  tone = 'accent',
  isSmall = false,
  isRound = false,
  style,
}) {
  const { tones } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        isSmall && styles.small,
        isRound && styles.round,
        { backgroundColor: tones[tone].tint },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={isSmall ? sizes.iconMedium : sizes.iconLarge}
        color={TONE_TOKENS[tone].color}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.tileSize,
    height: sizes.tileSize,
    borderRadius: radii.field,
  },
  small: { width: sizes.smallTileSize, height: sizes.smallTileSize, borderRadius: radii.tileSmall },
  round: { borderRadius: radii.pill },
});
