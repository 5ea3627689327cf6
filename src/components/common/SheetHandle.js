import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';

export default function SheetHandle() {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingTop: spacing.sm, paddingBottom: spacing.md },
  indicator: { width: 40, height: 5, borderRadius: radii.pill, opacity: 0.5 },
});
