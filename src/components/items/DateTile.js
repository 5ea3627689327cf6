import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Text from '../common/Text';

/** The month and day of `date`, as on a calendar page. */
export default function DateTile({ date, isMuted }) {
  const { tones } = useTheme();
  const format = useFormat();
  const backgroundColor = tones[isMuted ? 'neutral' : 'accent'].tint;

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="overline" color={isMuted ? 'textSecondary' : 'accent'}>
        {format.formatMonth(date)}
      </Text>
      <Text variant="heading" color={isMuted ? 'textSecondary' : 'textPrimary'}>
        {Number(date.slice(8, 10))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tileSize,
    minHeight: sizes.tileSize,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
