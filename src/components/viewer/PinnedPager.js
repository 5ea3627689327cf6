import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { radii, sizes, spacing } from '../../theme';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

const MAX_DOT_COUNT = 8;
const DOT_SIZE = 7;

/** Shows the position among the pinned documents. Pressing it is the alternative to swiping. */
export default function PinnedPager({ index, count, nextTitle, onNext }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = { position: index + 1, total: count };

  return (
    <Touchable
      aria-label={t('viewer.showNext', { title: nextTitle, ...position })}
      onPress={onNext}
      style={styles.pager}
    >
      {count > MAX_DOT_COUNT ? (
        <Text variant="badge">{t('viewer.position', position)}</Text>
      ) : (
        <View style={styles.dots}>
          {range(count).map((dotIndex) => (
            <View
              key={dotIndex}
              style={[
                styles.dot,
                dotIndex === index
                  ? [styles.currentDot, { backgroundColor: colors.textPrimary }]
                  : { backgroundColor: colors.outline },
              ]}
            />
          ))}
        </View>
      )}
      <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
        {t('viewer.swipeFor', { title: nextTitle })}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pager: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.minTouchTargetSize,
    paddingTop: spacing.sm,
  },
  dots: { flexDirection: 'row', gap: spacing.chipGap },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  currentDot: { width: 3 * DOT_SIZE },
});
