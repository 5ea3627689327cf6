import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import GroupedRow from '../common/GroupedRow';
import SearchBar from '../common/SearchBar';
import VirtualList from '../common/VirtualList';

/** A search bar over grouped rows, for the content of a list sheet. */
export default function SearchableList({
  query,
  onQueryChange,
  placeholder,
  results,
  getKey,
  renderResult,
  dividerInset,
  emptyState,
}) {
  const ScrollComponent = useBottomSheetScrollableCreator();

  return (
    <>
      <View style={styles.search}>
        <SearchBar value={query} onChangeText={onQueryChange} placeholder={placeholder} />
      </View>
      <VirtualList
        data={results}
        keyExtractor={getKey}
        renderItem={({ item, index }) => (
          <GroupedRow
            isFirst={index === 0}
            isLast={index === results.length - 1}
            dividerInset={dividerInset}
          >
            {renderResult(item)}
          </GroupedRow>
        )}
        renderScrollComponent={ScrollComponent}
        ListEmptyComponent={emptyState}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenGutter, paddingBottom: spacing.sectionGap },
});
