import { getFileExtension } from './fileType';
import { LIMITS } from './limits';
import { truncateText } from './text';

const SUPPORTED_EXTENSION_PATTERN = /\.(pdf|jpe?g|png|hei[cf])$/i;
// Names that a camera or the photo picker generated: IMG_0042, PXL_20270110_1, 1000012345, a UUID.
const GENERATED_NAME_PATTERN = /^((img|pxl|dscn?|image|photo)[\d\s_-]*|\d{7,}|[\da-f-]{36})$/i;
const RESERVED_CHARACTER_PATTERN = /[\p{Cc}/\\:*?"<>|]/gu;
// 60 characters of four UTF-8 bytes each stay below the 255-byte limit of a file name.
const MAX_BASE_NAME_LENGTH = 60;
const DEFAULT_BASE_NAME = 'Document';

/** Returns a document title for a picked file, or null when `fileName` says nothing about it. */
export function suggestTitle(fileName) {
  const baseName = (fileName ?? '').normalize('NFC').replace(SUPPORTED_EXTENSION_PATTERN, '');
  if (GENERATED_NAME_PATTERN.test(baseName)) {
    return null;
  }
  return truncateText(baseName.replace(/[\s_]+/g, ' ').trim(), LIMITS.documentTitleLength) || null;
}

/** Returns a file name for `title` that is valid on every file system. */
export function createFileName(title, mimeType) {
  const baseName = title
    .replace(RESERVED_CHARACTER_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  const truncatedName = truncateText(baseName, MAX_BASE_NAME_LENGTH) || DEFAULT_BASE_NAME;
  return `${truncatedName}.${getFileExtension(mimeType)}`;
}
