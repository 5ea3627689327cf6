import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTags } from '../../domain/tags';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useNowMs } from '../../hooks/useNow';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import Text from '../common/Text';
import ItemHero from './ItemHero';
import { STATUS_BADGES, getHeroIcon } from './itemStyles';

/** The hero of the detail screen: countdown, repeat rule, title, time, status and tags. */
export default function ItemSummary({ item, occurrence, status, document }) {
  const { t } = useTranslation();
  const labels = useItemLabels();
  const nowMs = useNowMs();
  const overline = [
    status === 'open' && occurrence !== null && labels.formatCountdown(item, occurrence, nowMs),
    item.repeat !== 'none' && t(`tasks.repeat.${item.repeat}`),
    item.allDay && item.kind === 'event' && t('tasks.allDay'),
  ]
    .filter(Boolean)
    .join(' · ');
  const footer = (status !== 'open' || item.tags.length > 0) && (
    <View style={styles.footer}>
      {status !== 'open' && (
        <Badge {...STATUS_BADGES[status]} label={t(`tasks.status.${status}`)} />
      )}
      <Text variant="bodySmall" color="onGradientMuted" style={styles.tags}>
        {formatTags(item.tags)}
      </Text>
    </View>
  );

  return (
    <ItemHero icon={getHeroIcon(item, document)} footer={footer}>
      <View style={styles.summary}>
        {overline !== '' && (
          <Text variant="overline" color="heroLabel">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" color="onGradient" selectable>
          {item.title}
        </Text>
        <Text color="onGradientMuted">{labels.formatStart(item, occurrence)}</Text>
      </View>
    </ItemHero>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  tags: { flexShrink: 1 },
});
