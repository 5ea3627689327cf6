import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

export default function TaskCheckbox({ label, isChecked, isOverdue, onPress, style }) {
  const { colors } = useTheme();
  const circleStyle = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: isOverdue ? colors.danger : colors.outline };

  return (
    <Touchable
      testID="task-checkbox"
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.target, style]}
    >
      <View style={[styles.circle, circleStyle]}>
        {isChecked && <Icon name="checkmark" size={sizes.iconSmall + 2} color="onPrimary" />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.minTouchTargetSize,
    minHeight: sizes.minTouchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: sizes.checkboxSize,
    height: sizes.checkboxSize,
    borderRadius: radii.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
