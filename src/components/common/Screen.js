import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../hooks/useTheme';

/** The background of a screen. The tab bar or a `Footer` handles the bottom inset. */
export default function Screen({ children, style }) {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const themedStyle = {
    backgroundColor: colors.background,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return <View style={[styles.screen, themedStyle, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
