import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { getViewerPath } from '../../domain/appLinks';
import { removeSeparators } from '../../domain/searchText';
import { countDaysBetween } from '../../domain/time';
import { useExpiryLabel } from '../../hooks/documents/useExpiryLabel';
import { useLinkedOccurrences } from '../../hooks/documents/useLinkedOccurrences';
import { usePreloadedPreview } from '../../hooks/files/usePreloadedPreview';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentDate } from '../../hooks/useNow';
import { radii, sizes, spacing } from '../../theme';
import GradientCard from '../common/GradientCard';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FileStateLabel from '../files/FileStateLabel';
import { DOCUMENT_TYPE_STYLES } from './documentTypes';

const VISIBLE_NUMBER_LENGTH = 4;
const EVENT_HORIZON_DAYS = 7;

function PinnedCard({ document, onShowActions }) {
  const { t } = useTranslation();
  const format = useFormat();
  const currentDate = useCurrentDate();
  const { fontScale } = useWindowDimensions();
  const expiry = useExpiryLabel(document.expiryDate);
  const nextEvent = useLinkedOccurrences(document.id).find(({ item }) => item.kind === 'event');
  const { icon, cardIcon = icon, gradient } = DOCUMENT_TYPE_STYLES[document.type];
  usePreloadedPreview(document);

  function getCaption() {
    if (expiry.status === 'expired') {
      return expiry.label;
    }
    if (nextEvent && countDaysBetween(currentDate, nextEvent.occurrence) <= EVENT_HORIZON_DAYS) {
      return format.formatDateTime(nextEvent.occurrence);
    }
    if (document.docNumber) {
      const lastCharacters = removeSeparators(document.docNumber).slice(-VISIBLE_NUMBER_LENGTH);
      return t('documents.pinned.maskedNumber', { lastCharacters });
    }
    return t(`documents.types.${document.type}`);
  }

  // Without an aria-label, screen readers also announce the file state inside the card.
  return (
    <Touchable
      accessibilityHint={t('documents.pinned.hint')}
      onPress={() => router.navigate(getViewerPath(document.id))}
      onLongPress={() => onShowActions(document)}
    >
      <GradientCard
        gradient={gradient}
        rings="bottomRight"
        radius={radii.pinnedCard}
        style={[styles.card, { width: sizes.pinnedCardWidth * Math.max(1, fontScale) }]}
      >
        <View style={styles.top}>
          <Icon name={cardIcon} color="onGradient" />
          <FileStateLabel document={document} variant="card" />
        </View>
        <View>
          <Text variant="bodyStrong" color="onGradient" numberOfLines={1}>
            {document.title}
          </Text>
          <Text variant="bodySmall" color="onGradientMuted" numberOfLines={1}>
            {getCaption()}
          </Text>
        </View>
      </GradientCard>
    </Touchable>
  );
}

export default memo(PinnedCard);

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.pinnedCardHeight,
    padding: spacing.md,
    gap: spacing.sm,
    justifyContent: 'space-between',
  },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
