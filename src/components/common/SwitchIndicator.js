import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, TRANSITION_DURATION_MS } from '../../theme';

const TRACK_PADDING = 3;
const THUMB_SIZE = sizes.switchHeight - 2 * TRACK_PADDING;
const THUMB_TRAVEL = sizes.switchWidth - sizes.switchHeight;

/** The track and thumb of a switch. The enclosing row is the control. */
export default function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_DURATION_MS }) },
      ],
    }),
    [isOn],
  );
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.outline }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.onGradient },
          thumbStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: sizes.switchWidth, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
