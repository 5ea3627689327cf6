import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import Rings from './Rings';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 1, y: 1 };
const RING_DIAMETERS = {
  bottomRight: [76, 112, 148],
  topRight: [100, 148, 196],
  center: [64, 84],
};

export default function GradientCard({
  gradient = 'hero',
  rings = 'bottomRight',
  radius = radii.hero,
  style,
  children,
  ...viewProps
}) {
  const { gradients } = useTheme();
  const colors = gradients[gradient];
  return (
    <View
      style={[styles.card, { borderRadius: radius, backgroundColor: colors[1] }, style]}
      {...viewProps}
    >
      <LinearGradient
        colors={colors}
        start={GRADIENT_START}
        end={GRADIENT_END}
        style={styles.backdrop}
      >
        {rings && <Rings diameters={RING_DIAMETERS[rings]} style={styles[rings]} />}
      </LinearGradient>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, overflow: 'hidden' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  bottomRight: { position: 'absolute', right: -84, bottom: -90 },
  topRight: { position: 'absolute', right: -94, top: -118 },
});
