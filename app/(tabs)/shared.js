import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../src/components/common/Screen';
import SearchBar from '../../src/components/common/SearchBar';
import TabHeader from '../../src/components/common/TabHeader';
import SharedList from '../../src/components/sharing/SharedList';
import { useSharedSearch } from '../../src/hooks/sharing/useSharedSearch';
import { useRecords } from '../../src/hooks/useRecords';
import { useServices } from '../../src/hooks/useServices';
import { spacing } from '../../src/theme';

export default function SharedScreen() {
  const { t } = useTranslation();
  const { sharedDocuments } = useServices();
  const documents = useRecords('sharedDocument');
  const { text, setText, entries } = useSharedSearch(documents);
  const hasDocuments = documents.length > 0;

  useFocusEffect(
    useCallback(() => {
      sharedDocuments.refresh();
    }, [sharedDocuments]),
  );

  return (
    <Screen>
      <TabHeader title={t('sharing.title')} />
      {hasDocuments && (
        <View style={styles.search}>
          <SearchBar
            value={text}
            onChangeText={setText}
            placeholder={t('sharing.searchPlaceholder')}
          />
        </View>
      )}
      <SharedList entries={entries} hasDocuments={hasDocuments} onClearSearch={() => setText('')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenGutter, paddingBottom: spacing.sectionGap },
});
