import { FALLBACK_FOLDER_ID, SYSTEM_FOLDERS } from './schemas/folder';
import { normalizeSearchText } from './searchText';

const DEFAULT_FOLDER_IDS = {
  passport: 'identity',
  national_id: 'identity',
  visa: 'travel',
  itinerary: 'travel',
};

export function isSystemFolderId(folderId) {
  return SYSTEM_FOLDERS.some((folder) => folder.id === folderId);
}

/** Returns the system folder that suits a new document of `type`. */
export function getDefaultFolderId(type) {
  return DEFAULT_FOLDER_IDS[type] ?? FALLBACK_FOLDER_ID;
}

/** Returns `folderId`, or the fallback folder when the Map `folderNames` does not contain it. */
export function resolveFolderId(folderId, folderNames) {
  return folderNames.has(folderId) ? folderId : FALLBACK_FOLDER_ID;
}

/** Returns a Map from resolved folder id to the number of `documents` in that folder. */
export function countDocumentsByFolder(documents, folderNames) {
  const counts = new Map();
  for (const document of documents) {
    const folderId = resolveFolderId(document.folderId, folderNames);
    counts.set(folderId, (counts.get(folderId) ?? 0) + 1);
  }
  return counts;
}

/** Returns whether a folder other than `folderId` is called `name`, ignoring case and accents. */
export function isFolderNameTaken(name, folderId, folderNames) {
  const normalizedName = normalizeSearchText(name);
  return [...folderNames].some(
    ([id, existingName]) => id !== folderId && normalizeSearchText(existingName) === normalizedName,
  );
}
