import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordState } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';
import { getErrorText } from '../../i18n/getErrorText';
import EmptyState from './EmptyState';
import NotFoundState from './NotFoundState';

/**
 * Says why the store has no record `id` of any of `types`: a read error, still loading (it then
 * renders `loadingIndicator`), or not found (with `title` and `message`).
 */
export default function MissingRecordState({ types, id, loadingIndicator, title, message }) {
  const { t } = useTranslation();
  const { recordStore } = useServices();
  const isLoaded = useRecordState(({ loadStates }) =>
    types.every((type) => loadStates[type] === 'loaded'),
  );
  const isUnreadable = useRecordState(({ unreadableIds }) =>
    types.some((type) => unreadableIds[type].has(id)),
  );
  const loadError = useRecordState((state) => state.loadError);

  if (isUnreadable || (loadError && !isLoaded)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('shell.storage.loadFailed')}
        message={loadError ? getErrorText(loadError) : t('shell.storage.advice')}
        actionLabel={t('common.retry')}
        onAction={() => recordStore.load()}
        style={styles.state}
      />
    );
  }
  return isLoaded ? <NotFoundState title={title} message={message} /> : loadingIndicator;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
});
