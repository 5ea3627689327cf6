import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export default function Divider({ inset = 0, isVertical = false, style }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        isVertical ? styles.vertical : styles.horizontal,
        { backgroundColor: colors.divider, marginLeft: inset },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  horizontal: { height: 1 },
  vertical: { width: 1, alignSelf: 'stretch' },
});
