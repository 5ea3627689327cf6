import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme';

/** The outline of a text or date field. */
export default function FieldFrame({ hasError = false, isFocused = false, children }) {
  const { colors } = useTheme();
  const emphasisColor = hasError ? colors.danger : colors.accent;
  const isEmphasized = hasError || isFocused;
  return (
    <View
      style={[
        styles.frame,
        isEmphasized && styles.emphasized,
        {
          backgroundColor: colors.surface,
          borderColor: isEmphasized ? emphasisColor : colors.outline,
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // Border and padding add up to the same width in both states, so the content does not shift.
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.fieldHeight,
    padding: 1,
    borderWidth: 1,
    borderRadius: radii.field,
  },
  emphasized: { padding: 0, borderWidth: 2 },
});
