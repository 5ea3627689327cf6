import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLinkedDocumentWarning } from '../../domain/linkedDocument';
import { searchDocuments } from '../../domain/search';
import { useDocumentSearchIndex } from '../../hooks/documents/useDocumentSearchIndex';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { spacing } from '../../theme';
import Badge from '../common/Badge';
import EmptyState from '../common/EmptyState';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import DocumentTile from '../documents/DocumentTile';
import { getDocumentWarningBadge } from './itemStyles';
import SearchableList from './SearchableList';

/** The user's documents, each with the warning it would get if linked to `draft`. */
export default function DocumentPickerList({ draft, occurrence, onSelect }) {
  const { t } = useTranslation();
  const format = useFormat();

  const documents = useRecords('document');
  const [query, setQuery] = useState('');
  const debouncedQuery = useDebouncedValue(query);

  const searchIndex = useDocumentSearchIndex(documents);
  const results = useMemo(
    () => searchDocuments(searchIndex, { query: debouncedQuery }),
    [searchIndex, debouncedQuery],
  );
  const emptyPrefix = `tasks.document.${documents.length === 0 ? 'empty' : 'noResults'}`;

  function renderDocument(document) {
    const isSelected = document.id === draft.linkedDocumentId;
    const warning = getLinkedDocumentWarning(document, draft, occurrence);
    const type = t(`documents.types.${document.type}`);
    const details = document.expiryDate
      ? t('tasks.document.expires', { type, date: format.formatDate(document.expiryDate) })
      : type;
    const warningBadge = getDocumentWarningBadge(warning, t);
    return (
      <ListRow
        isLarge
        role="radio"
        aria-checked={isSelected}
        aria-label={[document.title, details, warningBadge?.label].filter(Boolean).join(', ')}
        title={document.title}
        subtitle={
          <View style={styles.subtitle}>
            <Text variant="bodySmall" color="textSecondary">
              {details}
            </Text>
            {warningBadge && <Badge {...warningBadge} />}
          </View>
        }
        leading={<DocumentTile document={document} />}
        trailing={isSelected ? <Icon name="checkmark-circle" color="accent" /> : null}
        onPress={() => onSelect(document.id)}
      />
    );
  }

  return (
    <SearchableList
      query={query}
      onQueryChange={setQuery}
      placeholder={t('tasks.document.search')}
      results={results}
      getKey={(document) => document.id}
      renderResult={renderDocument}
      emptyState={
        <EmptyState
          icon="wallet-outline"
          title={t(`${emptyPrefix}Title`)}
          message={t(`${emptyPrefix}Message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  subtitle: { alignItems: 'flex-start', gap: spacing.xs },
});
