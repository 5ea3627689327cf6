import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNoteSummary } from '../../hooks/notes/useNoteSummary';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import BadgeRow from '../common/BadgeRow';
import Card from '../common/Card';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import Rings from '../common/Rings';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const RING_DIAMETERS = [60, 76];
const MIN_CARD_HEIGHT = 136;

function PinnedNoteCard({ note, actions }) {
  const { colors } = useTheme();
  const { title, preview, date, tagsText, badges, label } = useNoteSummary(note);

  const lockedCard = (
    <GradientCard rings={null} radius={radii.card} style={styles.card}>
      <Text variant="bodyStrong" color="onGradient" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.padlockArea}>
        <Rings diameters={RING_DIAMETERS} style={styles.rings}>
          <View style={[styles.padlock, { backgroundColor: colors.gradientOverlay }]}>
            <Icon name="lock-closed" size={sizes.iconMedium} color="onGradient" />
          </View>
        </Rings>
      </View>
      <BadgeRow badges={badges} />
      <View style={styles.footer}>
        <Text variant="label" color="onGradient" numberOfLines={1} style={styles.footerLabel}>
          {preview}
        </Text>
        <Text variant="caption" color="onGradientMuted">
          {date}
        </Text>
      </View>
    </GradientCard>
  );
  const openCard = (
    <Card style={styles.card}>
      <Text variant="bodyStrong" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="bodySmall" color="textSecondary" numberOfLines={3} style={styles.preview}>
        {preview}
      </Text>
      <BadgeRow badges={badges} />
      <View style={styles.footer}>
        <Text variant="bodySmall" color="accent" numberOfLines={1} style={styles.footerLabel}>
          {tagsText}
        </Text>
        <Text variant="caption" color="textSecondary">
          {date}
        </Text>
      </View>
    </Card>
  );

  return (
    <Touchable aria-label={label} onPress={() => actions.openNote(note)} style={styles.target}>
      {note.locked ? lockedCard : openCard}
    </Touchable>
  );
}

export default memo(PinnedNoteCard);

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: {
    flexGrow: 1,
    minHeight: MIN_CARD_HEIGHT,
    padding: spacing.lg,
    paddingVertical: spacing.rowPadding,
  },
  title: { zIndex: 1 },
  preview: { marginVertical: spacing.xs },
  padlockArea: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  rings: { marginVertical: -spacing.xs },
  padlock: {
    width: sizes.minTouchTargetSize,
    height: sizes.minTouchTargetSize,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginTop: 'auto' },
  footerLabel: { flex: 1 },
});
