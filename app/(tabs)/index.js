import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../src/components/common/Screen';
import SearchBar from '../../src/components/common/SearchBar';
import TabHeader from '../../src/components/common/TabHeader';
import AccountButton from '../../src/components/documents/AccountButton';
import DocumentList from '../../src/components/documents/DocumentList';
import FilterSheet from '../../src/components/documents/FilterSheet';
import { useDocumentSearch } from '../../src/hooks/documents/useDocumentSearch';
import { useDraftRecovery } from '../../src/hooks/documents/useDraftRecovery';
import { useFolderNames } from '../../src/hooks/documents/useFolderNames';
import { useRecords } from '../../src/hooks/useRecords';
import { spacing } from '../../src/theme';

export default function DocumentsScreen() {
  const { t } = useTranslation();
  const documents = useRecords('document');
  const folderNames = useFolderNames();
  const search = useDocumentSearch(documents, folderNames);
  const [isFiltering, setIsFiltering] = useState(false);
  useDraftRecovery();

  return (
    <Screen>
      <TabHeader title={t('documents.title')}>
        <AccountButton />
      </TabHeader>
      {(documents.length > 0 || search.isNarrowed) && (
        <View style={styles.search}>
          <SearchBar
            value={search.text}
            onChangeText={search.setText}
            placeholder={t('documents.searchPlaceholder')}
            filterCount={search.activeFilters.length}
            onFilterPress={() => setIsFiltering(true)}
          />
        </View>
      )}
      <DocumentList documents={documents} folderNames={folderNames} search={search} />
      <FilterSheet
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
        search={search}
        folderNames={folderNames}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenGutter, paddingBottom: spacing.sectionGap },
});
