import { useTranslation } from 'react-i18next';
import { isSystemFolderId } from '../../domain/folders';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';

// Not a valid record id, so it cannot collide with a folder.
const ALL_FOLDERS = '*';

/** `folderCounts` is null until every document has loaded. */
export default function FolderChips({ folderNames, folderCounts, search, onAdd, onEdit }) {
  const { t } = useTranslation();
  const options = [
    { value: ALL_FOLDERS, label: t('documents.folders.all') },
    ...[...folderNames].map(([value, label]) => ({
      value,
      label,
      count: folderCounts ? (folderCounts.get(value) ?? 0) : undefined,
    })),
  ];

  function editCustomFolder(folderId) {
    if (folderId !== ALL_FOLDERS && !isSystemFolderId(folderId)) {
      onEdit(folderId);
    }
  }

  return (
    <ChipRow
      label={t('documents.folders.heading')}
      options={options}
      value={search.filters.folderIds.length === 0 ? ALL_FOLDERS : search.selectedFolderId}
      onChange={(value) => search.setFilter('folderIds', value === ALL_FOLDERS ? [] : [value])}
      onLongPress={editCustomFolder}
    >
      <Chip icon="add" aria-label={t('documents.folders.add')} onPress={onAdd} />
    </ChipRow>
  );
}
