import without from 'lodash/without';
import { useTranslation } from 'react-i18next';
import { useFilterLabel } from '../../hooks/documents/useFilterLabel';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

/** One removable chip per active filter. */
export default function ActiveFilters({ search, folderNames }) {
  const { t } = useTranslation();
  const getFilterLabel = useFilterLabel(folderNames);

  if (search.activeFilters.length === 0) {
    return null;
  }
  return (
    <ChipRow label={t('documents.filter.active')} options={[]} value={[]} isMultiple>
      {search.activeFilters.map(({ name, value }) => (
        <Chip
          key={`${name}/${value}`}
          label={getFilterLabel(name, value)}
          onRemove={() => search.setFilter(name, without(search.filters[name], value))}
        />
      ))}
    </ChipRow>
  );
}
