import union from 'lodash/union';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EXPIRING_WINDOW_DAYS, EXPIRY_STATUSES } from '../../domain/expiry';
import { DOCUMENT_TYPES } from '../../domain/schemas/document';
import { collectTags } from '../../domain/tags';
import { useFilterLabel } from '../../hooks/documents/useFilterLabel';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRecords } from '../../hooks/useRecords';
import ChipRow from '../common/ChipRow';
import Field from '../common/Field';
import { DOCUMENT_TYPE_STYLES, EXPIRY_STATUS_STYLES } from './documentTypes';

// Rarer tags are found by typing them in the search bar.
const MAX_TAG_COUNT = 40;
const COLUMN_COUNT = 3;
const STATUS_DOT_SIZE = 10;

/** The four groups of the filter sheet. */
export default function FilterFields({ search, folderNames }) {
  const { t } = useTranslation();
  const documents = useRecords('document');
  const frequentTags = useMemo(() => collectTags(documents).slice(0, MAX_TAG_COUNT), [documents]);
  const isCompact = useIsNarrow();
  const getFilterLabel = useFilterLabel(folderNames);

  const groups = [
    {
      name: 'types',
      columns: isCompact ? 2 : COLUMN_COUNT,
      options: DOCUMENT_TYPES.map((value) => ({ value, icon: DOCUMENT_TYPE_STYLES[value].icon })),
    },
    { name: 'tags', options: union(frequentTags, search.filters.tags).map((value) => ({ value })) },
    {
      name: 'folderIds',
      columns: folderNames.size === COLUMN_COUNT ? COLUMN_COUNT : undefined,
      options: [...folderNames.keys()].map((value) => ({ value })),
    },
    {
      name: 'expiryStatuses',
      columns: isCompact ? 2 : EXPIRY_STATUSES.length,
      hint: t('documents.filter.expiryHint', { count: EXPIRING_WINDOW_DAYS }),
      options: EXPIRY_STATUSES.map((value) => ({
        value,
        icon: 'ellipse',
        iconSize: STATUS_DOT_SIZE,
        iconColor: EXPIRY_STATUS_STYLES[value]?.tone ?? 'outline',
      })),
    },
  ];

  return groups
    .filter(({ options }) => options.length > 0)
    .map(({ name, hint, columns, options }) => (
      <Field key={name} label={t(`documents.filter.${name}`)} hint={hint}>
        <ChipRow
          isMultiple
          label={t(`documents.filter.${name}`)}
          columns={columns}
          options={options.map((option) => ({
            ...option,
            label: getFilterLabel(name, option.value),
          }))}
          value={search.filters[name]}
          onChange={(values) => search.setFilter(name, values)}
        />
      </Field>
    ));
}
