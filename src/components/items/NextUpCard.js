import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getViewerPath } from '../../domain/appLinks';
import { getLinkedDocumentWarning } from '../../domain/linkedDocument';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useNowMs } from '../../hooks/useNow';
import { useRecord } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import ItemHero from './ItemHero';
import { getDocumentWarningBadge, getHeroIcon } from './itemStyles';

export default function NextUpCard({ item, occurrence }) {
  const { t } = useTranslation();
  const labels = useItemLabels();
  const nowMs = useNowMs();
  const document = useRecord('document', item.linkedDocumentId);
  const warning = getLinkedDocumentWarning(document, item, occurrence);
  const overline = t('tasks.nextUp.label', {
    when: labels.formatCountdown(item, occurrence, nowMs),
  });
  const [firstDescriptionLine] = item.description.split('\n', 1);
  const details = [labels.formatStart(item, occurrence), firstDescriptionLine]
    .filter(Boolean)
    .join(' · ');
  const openItem = () => router.navigate(`/item/${item.id}`);

  const footer = (
    <View style={styles.footer}>
      <Button
        isSmall
        variant="light"
        icon={document ? 'qr-code-outline' : 'arrow-forward'}
        label={
          document ? t('tasks.openDocument', { title: document.title }) : t('tasks.nextUp.details')
        }
        onPress={document ? () => router.navigate(getViewerPath(document.id)) : openItem}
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
