import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii } from '../../theme';

/** Decorative concentric circles, with `children` at their centre. */
export default function Rings({ diameters, color = 'gradientRing', style, children }) {
  const { colors } = useTheme();
  const size = Math.max(...diameters);
  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }, style]}>
      {diameters.map((diameter) => (
        <View
          key={diameter}
          style={[styles.ring, { width: diameter, height: diameter, borderColor: colors[color] }]}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: radii.pill },
});
