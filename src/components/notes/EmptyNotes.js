import { useTranslation } from 'react-i18next';
import EmptyState from '../common/EmptyState';

export default function EmptyNotes({ hasNotes, onAdd, onClear }) {
  const { t } = useTranslation();

  return hasNotes ? (
    <EmptyState
      isCard
      icon="search-outline"
      title={t('notes.empty.noResultsTitle')}
      message={t('notes.empty.noResultsMessage')}
      actionLabel={t('notes.empty.clear')}
      onAction={onClear}
    />
  ) : (
    <EmptyState
      isCard
      icon="reader-outline"
      title={t('notes.empty.title')}
      message={t('notes.empty.message')}
      actionLabel={t('notes.add')}
      actionIcon="add"
      onAction={onAdd}
    />
  );
}
