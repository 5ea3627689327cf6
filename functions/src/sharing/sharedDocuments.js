import pick from 'lodash/pick';
import { getSharedDocumentId } from '../../../src/domain/documentFile';
import { getDocumentRef, getProfileRef } from '../common/references';
import { parseSnapshot, readAll } from '../common/storedFormat';
import { FILE_FIELDS } from '../files/storedFiles';
import { isDocumentAvailable } from './access';

export const SHARED_PAGE_SIZE = 50;

const RECIPIENT_FIELDS = [
  'title',
  'type',
  'docNumber',
  'issueDate',
  'expiryDate',
  'notes',
  'status',
  'revision',
  'updatedAt',
  ...FILE_FIELDS,
];

/** Returns what a recipient may see of the document in `entry`. */
export function toSharedDocument(entry, ownerProfile, permission) {
  return {
    id: getSharedDocumentId(entry.ownerId, entry.record.id),
    documentId: entry.record.id,
    ownerId: entry.ownerId,
    ownerName: ownerProfile.displayName,
    ownerEmail: ownerProfile.email,
    permission,
    commentCount: entry.commentCount,
    ...pick(entry.record, RECIPIENT_FIELDS),
  };
}

/** Returns a page of the documents shared with the caller. A page may be empty and have more. */
export async function listShared({ cursor }, { firestore, userId }) {
  const { docs } = await firestore
    .collection('grants')
    .where('recipientUserId', '==', userId)
    .where('revokedAt', '==', null)
    .where('id', '>', cursor ?? '')
    .orderBy('id')
    .limit(SHARED_PAGE_SIZE + 1)
    .get();
  const grants = docs.slice(0, SHARED_PAGE_SIZE).map(parseSnapshot);
  const ownerIds = [...new Set(grants.map((grant) => grant.ownerId))];
  const entryRefs = grants.map((grant) => getDocumentRef(firestore, grant));
  const profileRefs = ownerIds.map((ownerId) => getProfileRef(firestore, ownerId));
  const [entries, profiles] = await Promise.all([
    readAll(firestore, entryRefs),
    readAll(firestore, profileRefs),
  ]);

  const documents = grants.flatMap(({ ownerId, permission }, index) => {
    const ownerProfile = profiles[ownerIds.indexOf(ownerId)];
    return isDocumentAvailable(ownerProfile, entries[index])
      ? [toSharedDocument(entries[index], ownerProfile, permission)]
      : [];
  });
  const hasMore = docs.length > SHARED_PAGE_SIZE;
  return { documents, cursor: hasMore ? grants.at(-1).id : null, hasMore };
}
