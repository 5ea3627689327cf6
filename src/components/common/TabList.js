import { StyleSheet, View } from 'react-native';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../theme';
import VirtualList from './VirtualList';

const getRowKey = (row) => row.key;
const getRowType = (row) => row.type;

/**
 * The list of a tab, which syncs when pulled and ends clear of the floating button. Each of `rows`
 * has a `key` and a `type`; `placeholder` shows when there are none.
 */
export default function TabList({ rows, renderRow, header, placeholder }) {
  const refreshProps = useSyncRefresh();
  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={styles.placeholder}>{placeholder}</View>}
      contentContainerStyle={styles.content}
      {...refreshProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.listBottomPadding },
  placeholder: { paddingHorizontal: spacing.screenGutter },
});
