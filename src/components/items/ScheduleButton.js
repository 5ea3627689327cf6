import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../theme';
import Touchable from '../common/Touchable';

/** One tappable value of the schedule card. Screen readers announce "`label`: `value`". */
export default function ScheduleButton({ label, value, onPress, style, children }) {
  const { t } = useTranslation();
  return (
    <Touchable
      feedback="highlight"
      aria-label={t('tasks.form.valueLabel', { label, value })}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.minTouchTargetSize,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
