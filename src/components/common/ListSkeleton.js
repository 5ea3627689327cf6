import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Card from './Card';

const TITLE_WIDTHS = ['55%', '70%', '45%'];

/** Placeholder rows for a list that is loading. */
export default function ListSkeleton({ rowCount = 6 }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.surfaceMuted };
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {range(rowCount).map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <View style={[styles.tile, fill]} />
          <View style={styles.lines}>
            <View
              style={[styles.line, fill, { width: TITLE_WIDTHS[rowIndex % TITLE_WIDTHS.length] }]}
            />
            <View style={[styles.line, styles.subtitle, fill]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.listRowHeight,
    paddingHorizontal: spacing.rowPadding,
  },
  tile: { width: sizes.tileSize, height: sizes.tileSize, borderRadius: radii.field },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 12, borderRadius: radii.pill },
  subtitle: { width: '32%', height: 10 },
});
