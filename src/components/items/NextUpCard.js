import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLinkedDocumentWarning } from '../../domain/linkedDocument';
import { getItemTimeZone } from '../../domain/reminderTimes';
import { DAY_MS, MINUTE_MS, countDaysBetween, getLocalDate, toEpochMs } from '../../domain/time';
import { useCurrentTime } from '../../hooks/items/useCurrentTime';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { useRecord } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ItemHero from './ItemHero';
import { getDocumentWarningBadge, getHeroIcon } from './itemStyles';
import { openDocumentViewer } from './openDocumentViewer';

function useCountdownText(item, occurrence) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nowMs, timeZone } = useCurrentTime();
  const remainingMs = toEpochMs(occurrence, getItemTimeZone(item, timeZone)) - nowMs;
  if (!item.allDay && remainingMs < DAY_MS) {
    const duration = format.formatDuration(Math.max(1, Math.ceil(remainingMs / MINUTE_MS)));
    return remainingMs <= 0 ? t('tasks.nextUp.now') : t('tasks.nextUp.inDuration', { duration });
  }
  const count = countDaysBetween(getLocalDate(nowMs, timeZone), occurrence);
  return count <= 0 ? t('tasks.nextUp.today') : t('tasks.nextUp.inDays', { count });
}

export default function NextUpCard({ item, occurrence }) {
  const { t } = useTranslation();
  const labels = useItemLabels();
  const document = useRecord('document', item.linkedDocumentId);
  const warning = getLinkedDocumentWarning(document, item, occurrence);
  const overline = t('tasks.nextUp.label', { when: useCountdownText(item, occurrence) });
  const [firstDescriptionLine] = item.description.split('\n', 1);
  const details = [labels.formatStart(item, occurrence), firstDescriptionLine]
    .filter(Boolean)
    .join(' · ');
  const openItem = () => router.push(`/item/${item.id}`);

  const footer = (
    <View style={styles.footer}>
      <Button
        isSmall
        variant="light"
        icon={document ? 'qr-code-outline' : 'arrow-forward'}
        label={
          document ? t('tasks.openDocument', { title: document.title }) : t('tasks.nextUp.details')
        }
        onPress={document ? () => openDocumentViewer(document) : openItem}
        style={styles.button}
      />
      {warning && (
        <View>
          <Badge {...getDocumentWarningBadge(warning, t)} />
        </View>
      )}
    </View>
  );

  return (
    <ItemHero icon={getHeroIcon(item, document)} footer={footer}>
      <Touchable
        aria-label={[overline, item.title, details].join(', ')}
        onPress={openItem}
        style={styles.summary}
      >
        <Text variant="overline" color="heroLabel">
          {overline}
        </Text>
        <Text variant="title" color="onGradient" numberOfLines={2}>
          {item.title}
        </Text>
        <Text variant="bodySmall" color="onGradientMuted" numberOfLines={2}>
          {details}
        </Text>
      </Touchable>
    </ItemHero>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs / 2 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  button: { maxWidth: '100%' },
});
