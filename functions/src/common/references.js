import { parseFileKey } from '../../../src/domain/documentFile';

// The Firestore layout. Ids contain no underscore, so ids joined by one are unambiguous.

export function getProfileRef(firestore, userId) {
  return firestore.collection('users').doc(userId);
}

/** The marker is outside `users`, so it outlasts the purge of the account's documents. */
export function getDeletionMarkerRef(firestore, userId) {
  return firestore.collection('deletionMarkers').doc(userId);
}

export function getRecordsRef(firestore, ownerId) {
  return getProfileRef(firestore, ownerId).collection('records');
}

export function getRecordRef(firestore, { ownerId, type, id }) {
  return getRecordsRef(firestore, ownerId).doc(`${type}_${id}`);
}

export function getDocumentRef(firestore, { ownerId, documentId }) {
  return getRecordRef(firestore, { ownerId, type: 'document', id: documentId });
}

export function getRateLimitsRef(firestore, userId) {
  return getProfileRef(firestore, userId).collection('rateLimits');
}

export function getFilesRef(firestore, ownerId) {
  return getProfileRef(firestore, ownerId).collection('files');
}

export function getFileRef(firestore, fileKey) {
  const { ownerId, documentId, fileId } = parseFileKey(fileKey);
  return getFilesRef(firestore, ownerId).doc(`${documentId}_${fileId}`);
}

export function getFileTicketRef(firestore, token) {
  return firestore.collection('fileTickets').doc(token);
}

export function getGrantRef(firestore, { ownerId, documentId, recipientUserId }) {
  return firestore.collection('grants').doc(`${ownerId}_${documentId}_${recipientUserId}`);
}

export function getSharedVersionRef(firestore, userId) {
  return firestore.collection('sharedVersions').doc(userId);
}

export function getShareLinkRef(firestore, { ownerId, documentId, linkId }) {
  return firestore.collection('shareLinks').doc(`${ownerId}_${documentId}_${linkId}`);
}

export function getCommentRef(firestore, { ownerId, documentId, commentId }) {
  return firestore.collection('comments').doc(`${ownerId}_${documentId}_${commentId}`);
}

/** Returns the query for one document's `grants`, `shareLinks` or `comments`. */
export function queryByDocument(firestore, collectionId, { ownerId, documentId }) {
  return firestore
    .collection(collectionId)
    .where('ownerId', '==', ownerId)
    .where('documentId', '==', documentId);
}
