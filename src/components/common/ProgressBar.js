import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';

/** A determinate progress bar; `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, tone = 'accent', style }) {
  const { color } = useTheme().tones[tone];
  const percent = Math.round(clamp(progress ?? 0, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, style]}
    >
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: color }]} />
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // Translucent, so that it shows on a tinted notice as well as on a card.
  track: { opacity: 0.2 },
  bar: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
