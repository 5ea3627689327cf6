import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';

/** Tells a `Button` that it shares a row and should grow to fill it. */
export const ButtonRowContext = createContext(false);

/** Buttons that fill one row, and wrap when their labels do not fit. */
export default function ButtonRow({ children, style }) {
  return (
    <ButtonRowContext value>
      <View style={[styles.row, style]}>{children}</View>
    </ButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
