import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetTarget } from '../../hooks/documents/useSheetTarget';
import { useServices } from '../../hooks/useServices';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { spacing } from '../../theme';
import VirtualList from '../common/VirtualList';
import DocumentActionSheet from '../documents/DocumentActionSheet';
import OwnerHeader from './OwnerHeader';
import SharedListNotice from './SharedListNotice';
import SharedPlaceholder from './SharedPlaceholder';
import SharedRow from './SharedRow';

export default function SharedList({ entries, hasDocuments, onClearSearch }) {
  const { sharedDocuments } = useServices();
  const refreshProps = useSyncRefresh(sharedDocuments.refresh);
  const actionSheet = useSheetTarget();
  const showActions = actionSheet.open;

  const renderEntry = useCallback(
    ({ item: entry, index }) =>
      entry.kind === 'owner' ? (
        <OwnerHeader name={entry.ownerName} email={entry.ownerEmail} isFirst={index === 0} />
      ) : (
        <SharedRow
          document={entry.document}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
          onShowActions={showActions}
        />
      ),
    [showActions],
  );

  return (
    <>
      <VirtualList
        testID="shared-list"
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        contentContainerStyle={styles.content}
        ListHeaderComponent={hasDocuments ? <SharedListNotice /> : null}
        ListEmptyComponent={
          <View style={styles.placeholder}>
            <SharedPlaceholder hasDocuments={hasDocuments} onClearSearch={onClearSearch} />
          </View>
        }
        {...refreshProps}
      />
      {actionSheet.target && (
        <DocumentActionSheet
          document={actionSheet.target}
          isOpen={actionSheet.isOpen}
          onClose={actionSheet.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  placeholder: { paddingHorizontal: spacing.screenGutter },
});
