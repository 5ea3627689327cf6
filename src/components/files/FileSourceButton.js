import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function FileSourceButton({ icon, label, disabled, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.card }, disabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color="accent" />
      <Text variant="bodyStrong">{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    // Equal columns, which wrap only when large text no longer fits.
    flexGrow: 1,
    minWidth: '30%',
    minHeight: sizes.buttonHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.chipGap,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.45 },
});
