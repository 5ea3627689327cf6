import { Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

/** The base of every control. While pressed it fades, or with `feedback="highlight"` is tinted. */
export default function Touchable({
  role = 'button',
  feedback = 'opacity',
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const pressedStyle =
    feedback === 'highlight' ? { backgroundColor: colors.surfaceMuted } : styles.faded;
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.6 },
});
