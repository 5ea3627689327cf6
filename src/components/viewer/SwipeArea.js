import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MIN_SWIPE_DISTANCE } from '../../domain/viewerProtocol';

const ACTIVATION_OFFSETS = [-16, 16];

/** Calls `onSwipe(1)` for a swipe to the left and `onSwipe(-1)` for one to the right. */
export default function SwipeArea({ onSwipe, style, children }) {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(ACTIVATION_OFFSETS)
    .failOffsetY(ACTIVATION_OFFSETS)
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe(-Math.sign(translationX));
      }
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
