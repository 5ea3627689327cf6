import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isSystemFolderId } from '../../domain/folders';
import { SYSTEM_FOLDERS } from '../../domain/schemas/folder';
import { normalizeSearchText } from '../../domain/searchText';
import { useRecords } from '../useRecords';

/** Returns a Map from folder id to displayed name: system folders, then the user's by name. */
export function useFolderNames() {
  const { t } = useTranslation();
  const folders = useRecords('folder');

  return useMemo(() => {
    const customFolders = sortBy(
      folders.filter((folder) => !isSystemFolderId(folder.id)),
      (folder) => normalizeSearchText(folder.name),
    );
    return new Map([
      ...SYSTEM_FOLDERS.map(({ id }) => [id, t(`documents.folders.names.${id}`)]),
      ...customFolders.map(({ id, name }) => [id, name]),
    ]);
  }, [folders, t]);
}
