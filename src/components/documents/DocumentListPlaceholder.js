import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import EmptyState from '../common/EmptyState';
import ListSkeleton from '../common/ListSkeleton';
import EmptyDocuments from './EmptyDocuments';

/** What the list shows in place of rows. */
export default function DocumentListPlaceholder({ listState, search, folderNames, onAdd }) {
  const { t } = useTranslation();

  function clearSearch() {
    search.setText('');
    search.resetFilters();
  }

  function renderContent() {
    if (listState === 'loading') {
      return <ListSkeleton />;
    }
    if (search.isNarrowed) {
      return (
        <EmptyState
          isCard
          icon="search-outline"
          title={t('documents.noResults.title')}
          message={t('documents.noResults.message')}
          actionLabel={t('documents.noResults.action')}
          onAction={clearSearch}
        />
      );
    }
    const addAction = { actionLabel: t('documents.add'), actionIcon: 'add', onAction: onAdd };
    if (search.selectedFolderId !== null) {
      const name = folderNames.get(search.selectedFolderId);
      return (
        <EmptyState
          isCard
          icon="folder-open-outline"
          title={t('documents.empty.folderTitle', { name })}
          message={t('documents.empty.folderMessage')}
          {...addAction}
        />
      );
    }
    if (listState === 'unavailable') {
      return (
        <EmptyState
          isCard
          icon="cloud-offline-outline"
          tone="info"
          title={t('documents.empty.unavailableTitle')}
          message={t('documents.empty.unavailableMessage')}
          {...addAction}
        />
      );
    }
    return (
      <EmptyDocuments
        folderNames={folderNames}
        onAdd={onAdd}
        onOpenFolder={(folderId) => search.setFilter('folderIds', [folderId])}
      />
    );
  }

  return <View style={styles.placeholder}>{renderContent()}</View>;
}

const styles = StyleSheet.create({
  placeholder: { gap: spacing.sectionGap, paddingHorizontal: spacing.screenGutter },
});
