import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';

/** A determinate progress bar; `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, tone = 'accent', style }) {
  const { colors, tones } = useTheme();
  const percent = Math.round(clamp(progress ?? 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
