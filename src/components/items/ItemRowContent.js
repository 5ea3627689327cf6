import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { sizes, spacing } from '../../theme';
import Badge from '../common/Badge';
import BadgeRow from '../common/BadgeRow';
import Icon from '../common/Icon';
import Text from '../common/Text';

/** The title, detail line and badges of an agenda row. `summary` is from `useItemRowSummary`. */
export default function ItemRowContent({ title, summary, isMuted, isStruck }) {
  const { timeText, indicators, documentTitle, overdueBadge, warningBadges } = summary;
  const isStacked = useIsNarrow() || warningBadges.length > 0;
  const stackedBadges =
    isStacked && overdueBadge ? [overdueBadge, ...warningBadges] : warningBadges;

  return (
    <>
      <View style={styles.body}>
        <Text
          variant="bodyStrong"
          color={isMuted ? 'textSecondary' : 'textPrimary'}
          numberOfLines={2}
          style={isStruck && styles.struck}
        >
          {title}
        </Text>
        <View style={styles.details}>
          {timeText !== null && (
            <Text variant="bodySmall" color={overdueBadge ? 'danger' : 'textSecondary'}>
              {timeText}
            </Text>
          )}
          {indicators.map(({ icon }) => (
            <Icon key={icon} name={icon} size={sizes.iconSmall} color="textSecondary" />
          ))}
          {documentTitle !== null && (
            <View style={styles.document}>
              <Icon name="attach" size={sizes.iconSmall} color="accent" />
              <Text variant="bodySmall" color="accent" numberOfLines={1} style={styles.shrinkable}>
                {documentTitle}
              </Text>
            </View>
          )}
        </View>
        <BadgeRow badges={stackedBadges} />
      </View>
      {overdueBadge && !isStacked && (
        <View>
          <Badge {...overdueBadge} />
        </View>
      )}
    </>
  );
}

const MIN_DOCUMENT_WIDTH = 100;

const styles = StyleSheet.create({
  body: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    flexGrow: 1,
    flexBasis: MIN_DOCUMENT_WIDTH,
    minWidth: 0,
    gap: spacing.xs / 2,
  },
  shrinkable: { flexShrink: 1 },
});
