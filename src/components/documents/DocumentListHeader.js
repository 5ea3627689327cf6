import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDocumentsByFolder, isSystemFolderId } from '../../domain/folders';
import { useLoadState } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Text from '../common/Text';
import ActiveFilters from './ActiveFilters';
import DocumentListNotice from './DocumentListNotice';
import FolderChips from './FolderChips';
import PinnedCards from './PinnedCards';

/** Everything between the search bar and the first row. */
export default function DocumentListHeader({
  documents,
  folderNames,
  search,
  onShowActions,
  onEditFolder,
}) {
  const { t } = useTranslation();
  const isLoaded = useLoadState('document') === 'loaded';
  const folderCounts = useMemo(
    () => (isLoaded ? countDocumentsByFolder(documents, folderNames) : null),
    [isLoaded, documents, folderNames],
  );
  const { selectedFolderId, isNarrowed, results } = search;
  const isCustomFolder = selectedFolderId !== null && !isSystemFolderId(selectedFolderId);
  const hasDocuments = documents.length > 0;

  return (
    <View style={styles.header}>
      {!isNarrowed && <PinnedCards onShowActions={onShowActions} isHintShown={hasDocuments} />}
      <DocumentListNotice />
      {(hasDocuments || selectedFolderId !== null) && (
        <FolderChips
          folderNames={folderNames}
          folderCounts={folderCounts}
          search={search}
          onAdd={() => onEditFolder(null)}
          onEdit={onEditFolder}
        />
      )}
      <ActiveFilters search={search} folderNames={folderNames} />
      {isLoaded && (isCustomFolder || (isNarrowed && results.length > 0)) && (
        <View aria-live="polite" style={styles.summary}>
          <Text variant="overline" color="textSecondary" style={styles.count}>
            {t('documents.count', { count: results.length })}
          </Text>
          {isCustomFolder && (
            <Button
              isSmall
              variant="text"
              icon="create-outline"
              label={t('documents.folders.edit')}
              onPress={() => onEditFolder(selectedFolderId)}
              style={styles.editButton}
            />
          )}
        </View>
      )}
      {/* The gap before this view separates the header from the rows, unless it is empty. */}
      <View />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sectionGap, paddingHorizontal: spacing.screenGutter },
  summary: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  count: { flex: 1 },
  editButton: { marginVertical: -spacing.sm, paddingHorizontal: spacing.xs },
});
