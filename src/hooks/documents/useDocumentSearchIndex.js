import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchIndex } from '../../domain/search';

/** Returns a search index of `documents` that also matches the displayed type and folder names. */
export function useDocumentSearchIndex(documents, folderNames) {
  const { t } = useTranslation();
  return useMemo(() => {
    const typeLabels = t('documents.types', { returnObjects: true });
    return createSearchIndex(documents, { folderNames, typeLabels });
  }, [documents, folderNames, t]);
}
