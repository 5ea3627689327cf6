import { useTranslation } from 'react-i18next';
import { useRecordState } from '../../hooks/useRecords';
import ListSkeleton from '../common/ListSkeleton';
import NotFoundState from '../common/NotFoundState';
import ScrollScreen from '../common/ScrollScreen';
import StackHeader from '../common/StackHeader';

/** The screen for an id without a document: loading until the store has answered. */
export default function MissingDocument() {
  const { t } = useTranslation();
  const isLoading = useRecordState(({ isLoaded, loadError }) => !isLoaded && !loadError);

  return (
    <ScrollScreen header={<StackHeader title={t('documents.detail.title')} />}>
      {isLoading ? (
        <ListSkeleton />
      ) : (
        <NotFoundState
          title={t('documents.detail.notFoundTitle')}
          message={t('documents.detail.notFoundMessage')}
        />
      )}
    </ScrollScreen>
  );
}
