import { router } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDocumentListState } from '../../hooks/documents/useDocumentListState';
import { useSheetTarget } from '../../hooks/documents/useSheetTarget';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../theme';
import Fab from '../common/Fab';
import VirtualList from '../common/VirtualList';
import DocumentActionSheet from './DocumentActionSheet';
import DocumentListHeader from './DocumentListHeader';
import DocumentListPlaceholder from './DocumentListPlaceholder';
import DocumentRow from './DocumentRow';
import FolderSheet from './FolderSheet';

export default function DocumentList({ documents, folderNames, search }) {
  const { t } = useTranslation();
  const listState = useDocumentListState();
  const refreshProps = useSyncRefresh();
  const actionSheet = useSheetTarget();
  const folderSheet = useSheetTarget();
  const listRef = useRef(null);
  const { results, query, filters, selectedFolderId } = search;
  const showActions = actionSheet.open;

  const searchKey = JSON.stringify([query, filters]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  const renderRow = useCallback(
    ({ item, index }) => (
      <DocumentRow
        document={item}
        isFirst={index === 0}
        isLast={index === results.length - 1}
        onShowActions={showActions}
      />
    ),
    [results.length, showActions],
  );

  function addDocument() {
    const params = selectedFolderId === null ? {} : { folderId: selectedFolderId };
    router.navigate({ pathname: '/document/form', params });
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        testID="document-list"
        data={results}
        renderItem={renderRow}
        keyExtractor={(document) => document.id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <DocumentListHeader
            documents={documents}
            folderNames={folderNames}
            search={search}
            onShowActions={showActions}
            onEditFolder={folderSheet.open}
          />
        }
        ListEmptyComponent={
          <DocumentListPlaceholder
            listState={listState}
            search={search}
            folderNames={folderNames}
            onAdd={addDocument}
          />
        }
        {...refreshProps}
      />
      {(results.length > 0 || search.isNarrowed || listState === 'loading') && (
        <Fab label={t('documents.add')} onPress={addDocument} />
      )}
      {actionSheet.target && (
        <DocumentActionSheet
          document={actionSheet.target}
          isOpen={actionSheet.isOpen}
          onClose={actionSheet.close}
        />
      )}
      <FolderSheet
        isOpen={folderSheet.isOpen}
        folderId={folderSheet.target}
        folderNames={folderNames}
        onSaved={(folderId) => search.setFilter('folderIds', [folderId])}
        onClose={folderSheet.close}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.listBottomPadding },
});
