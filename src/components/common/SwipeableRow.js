import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useTheme } from '../../hooks/useTheme';
import { spacing, TONE_TOKENS } from '../../theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const ACTION_WIDTH = 80;

/**
 * Reveals `actions` on a swipe to the left. `children` is a function that receives the props which
 * offer the same actions to screen readers. A new `recyclingKey` closes a recycled row.
 */
export default function SwipeableRow({ recyclingKey, actions, children }) {
  const { colors, tones } = useTheme();
  const swipeableRef = useRef(null);
  // Buttons are mounted only for the row being swiped, which keeps long lists light.
  const [swipedKey, setSwipedKey] = useState(null);
  const isSwiped = swipedKey === recyclingKey;
  if (swipedKey !== null && !isSwiped) {
    setSwipedKey(null);
  }

  useEffect(() => {
    if (!isSwiped) {
      return undefined;
    }
    const swipeable = swipeableRef.current;
    return () => swipeable.reset();
  }, [isSwiped]);

  function runAction(action) {
    swipeableRef.current?.close();
    action.onPress();
  }

  function renderActions() {
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map(({ tone = 'accent', ...action }) => (
            <Touchable
              key={action.name}
              onPress={() => runAction(action)}
              style={[styles.action, { backgroundColor: tones[tone].tint }]}
            >
              <Icon name={action.icon} size={20} color={TONE_TOKENS[tone].color} />
              <Text variant="badge" color={TONE_TOKENS[tone].color} maxFontSizeMultiplier={1.3}>
                {action.label}
              </Text>
            </Touchable>
          ))}
      </View>
    );
  }

  const rowProps = {
    // Releasing a swipe must not also press the row.
    disabled: isSwiped,
    accessibilityActions: actions.map(({ name, label }) => ({ name, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ name }) => name === nativeEvent.actionName)?.onPress(),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwipedKey(recyclingKey)}
      onSwipeableClose={() => setSwipedKey(null)}
      childrenContainerStyle={{ backgroundColor: colors.card }}
    >
      {children(rowProps)}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
