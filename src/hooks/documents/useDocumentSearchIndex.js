import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { sortDocuments } from '../../domain/documentList';
import { createSearchIndex } from '../../domain/search';
import { useCurrentDate } from '../useNow';

/** Returns an index of `documents`, in list order, that also matches type and folder names. */
export function useDocumentSearchIndex(documents, folderNames) {
  const { t } = useTranslation();
  const currentDate = useCurrentDate();
  return useMemo(() => {
    const typeLabels = t('documents.types', { returnObjects: true });
    return createSearchIndex(sortDocuments(documents, currentDate), { folderNames, typeLabels });
  }, [documents, currentDate, folderNames, t]);
}
