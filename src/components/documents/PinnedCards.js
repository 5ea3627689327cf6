import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePinnedDocuments } from '../../hooks/documents/usePinnedDocuments';
import { useLoadState } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import Notice from '../common/Notice';
import PinnedCard from './PinnedCard';

/** The row of pinned documents, or a hint on how to pin while there is none. */
export default function PinnedCards({ onShowActions, isHintShown }) {
  const { t } = useTranslation();
  const pinnedDocuments = usePinnedDocuments();
  const isLoaded = useLoadState('document') === 'loaded';
  const renderCard = useCallback(
    ({ item }) => (
      <View style={styles.cell}>
        <PinnedCard document={item} onShowActions={onShowActions} />
      </View>
    ),
    [onShowActions],
  );

  if (pinnedDocuments.length === 0) {
    return isHintShown && isLoaded ? (
      <Notice
        tone="accent"
        icon="bookmark-outline"
        title={t('documents.pinned.hintTitle')}
        message={t('documents.pinned.hintMessage')}
      />
    ) : null;
  }
  return (
    <View style={styles.row}>
      <FlashList
        horizontal
        data={pinnedDocuments}
        renderItem={renderCard}
        keyExtractor={(document) => document.id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.screenGutter },
  content: { paddingHorizontal: spacing.screenGutter - spacing.xs },
  cell: { paddingHorizontal: spacing.xs },
});
