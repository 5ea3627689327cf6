import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme';

/** A rounded square in the tint of `tone`, with `children` centred. */
export default function Tile({ tone, style, children }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].tint }, style]}>{children}</View>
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
});
