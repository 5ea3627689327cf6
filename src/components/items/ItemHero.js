import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import Rings from '../common/Rings';

const RING_DIAMETERS = [92, 124, 156];
const EMBLEM_SIZE = 64;
const EMBLEM_INSET = 28;
const RING_OVERHANG = (RING_DIAMETERS[2] - EMBLEM_SIZE) / 2;

/** A gradient card with a ringed `icon` beside `children`, and `footer` across its full width. */
export default function ItemHero({ icon, children, footer }) {
  const { colors } = useTheme();
  const hasEmblem = !useIsNarrow();

  return (
    <GradientCard rings={hasEmblem ? null : 'topRight'} style={styles.card}>
      {hasEmblem && (
        <View style={styles.rings}>
          <Rings diameters={RING_DIAMETERS} color="gradientRing">
            <View style={[styles.emblem, { backgroundColor: colors.gradientOverlay }]}>
              <Icon name={icon} size={28} color="onGradient" />
            </View>
          </Rings>
        </View>
      )}
      <View style={hasEmblem && styles.besideEmblem}>{children}</View>
      {footer}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: EMBLEM_SIZE + 2 * EMBLEM_INSET, justifyContent: 'center', gap: spacing.md },
  rings: {
    position: 'absolute',
    top: EMBLEM_INSET - RING_OVERHANG,
    right: EMBLEM_INSET - RING_OVERHANG,
    pointerEvents: 'none',
  },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  besideEmblem: { marginRight: EMBLEM_SIZE + spacing.lg },
});
