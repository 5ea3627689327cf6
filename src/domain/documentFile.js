import { isSharedDocument } from './documentList';

/**
 * Returns the file that this device shows for an own or shared `document`, or null when it has
 * none yet. A file that is waiting for upload takes precedence over the server's.
 */
export function getDisplayedFile(document) {
  const { fileKey, mimeType, sizeBytes, sha256, previewKey, thumbnailKey, pageCount } =
    document.local?.upload ?? document;
  return fileKey
    ? { fileKey, mimeType, sizeBytes, sha256, previewKey, thumbnailKey, pageCount }
    : null;
}

/** Returns 'uploading', 'failed' or 'ready'. A failure is known only to the uploading device. */
export function getUploadStatus(document) {
  const upload = document.local?.upload;
  if (upload) {
    return upload.error ? 'failed' : 'uploading';
  }
  return document.fileKey ? 'ready' : 'uploading';
}

/** Returns the keys of the thumbnail, preview and content of `file`, smallest first. */
export function listFileKeys(file) {
  return file ? [file.thumbnailKey, file.previewKey, file.fileKey].filter(Boolean) : [];
}

/** Returns the record type of an own or shared `document`. */
export function getDocumentRecordType(document) {
  return isSharedDocument(document) ? 'sharedDocument' : 'document';
}

export function parseFileKey(fileKey) {
  const [ownerId, documentId, fileId] = fileKey.split('/');
  return { ownerId, documentId, fileId };
}

/** Returns the record id that a document has on its recipients' devices. */
export function getSharedDocumentId(ownerId, documentId) {
  return `${ownerId}_${documentId}`;
}

/** Returns the type and id of the record that `fileKey` belongs to on a device of `userId`. */
export function getRecordReference(fileKey, userId) {
  const { ownerId, documentId } = parseFileKey(fileKey);
  return ownerId === userId
    ? { type: 'document', id: documentId }
    : { type: 'sharedDocument', id: getSharedDocumentId(ownerId, documentId) };
}
