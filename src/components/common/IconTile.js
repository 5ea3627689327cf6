import { StyleSheet } from 'react-native';
import { radii, sizes, TONE_TOKENS } from '../../theme';
import Icon from './Icon';
import Tile from './Tile';

export default function IconTile({
  icon,
  tone = 'accent',
  isSmall = false,
  isRound = false,
  style,
}) {
  return (
    <Tile tone={tone} style={[isSmall && styles.small, isRound && styles.round, style]}>
      <Icon
        name={icon}
        size={isSmall ? sizes.iconMedium : sizes.iconLarge}
        color={TONE_TOKENS[tone].color}
      />
    </Tile>
  );
}

const styles = StyleSheet.create({
  small: { width: sizes.smallTileSize, height: sizes.smallTileSize, borderRadius: radii.tileSmall },
  round: { borderRadius: radii.pill },
});
