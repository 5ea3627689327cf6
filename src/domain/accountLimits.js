import sumBy from 'lodash/sumBy';
import { getDisplayedFile } from './documentFile';
import { SYSTEM_FOLDERS } from './schemas/folder';
import { RECORD_TYPES } from './recordTypes';

/** Returns how many of `records` (a Map per type) count toward `LIMITS.accountRecordCount`. */
export function countRecords(records) {
  const systemFolderCount = SYSTEM_FOLDERS.filter(({ id }) => records.folder.has(id)).length;
  return sumBy(Object.keys(RECORD_TYPES), (type) => records[type].size) - systemFolderCount;
}

/** Returns a lower bound of the account's file bytes: the server also counts previews. */
export function sumFileBytes(documents) {
  return sumBy(documents, (document) => getDisplayedFile(document)?.sizeBytes ?? 0);
}
