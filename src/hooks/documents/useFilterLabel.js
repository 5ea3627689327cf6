import { useTranslation } from 'react-i18next';
import { formatTags } from '../../domain/tags';

/** Returns `getFilterLabel(name, value)`, the displayed text of one value of a search filter. */
export function useFilterLabel(folderNames) {
  const { t } = useTranslation();
  const labelGetters = {
    types: (type) => t(`documents.types.${type}`),
    tags: (tag) => formatTags([tag]),
    folderIds: (folderId) => folderNames.get(folderId),
    expiryStatuses: (status) => t(`documents.filter.statuses.${status}`),
  };
  return (name, value) => labelGetters[name](value);
}
