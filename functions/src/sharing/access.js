import { AppError } from '../../../src/domain/errors';
import { assertOwnProfileActive, isProfileActive } from '../account/profiles';
import { getDocumentRef, getGrantRef, getProfileRef, queryByDocument } from '../common/references';
import { readAll } from '../common/storedFormat';
import { isEntryLive } from '../records/entries';

const ROLE_RANKS = { none: 0, view: 1, edit: 2, owner: 3 };

export function isGrantActive(grant) {
  return grant !== null && grant.revokedAt === null;
}

export function queryActiveGrants(firestore, address) {
  return queryByDocument(firestore, 'grants', address).where('revokedAt', '==', null);
}

/** Returns whether the document in `entry` exists for anyone: neither it nor its owner is deleted. */
export function isDocumentAvailable(ownerProfile, entry) {
  return isProfileActive(ownerProfile) && isEntryLive(entry);
}

/**
 * Returns `{ role, ownerProfile, callerProfile, entry }` if the caller has at least `minimumRole`
 * ('view', 'edit' or 'owner') on the document. A caller without that role is refused the same way
 * whether or not the document exists. `reader` is the Firestore instance or a transaction.
 */
export async function requireAccess(reader, { firestore, userId }, address, minimumRole) {
  const { ownerId, documentId } = address;
  const isOwner = ownerId === userId;
  const recipientRefs = [
    getProfileRef(firestore, userId),
    getGrantRef(firestore, { ownerId, documentId, recipientUserId: userId }),
  ];
  const [ownerProfile, entry, callerProfile = ownerProfile, grant = null] = await readAll(reader, [
    getProfileRef(firestore, ownerId),
    getDocumentRef(firestore, address),
    ...(isOwner ? [] : recipientRefs),
  ]);
  assertOwnProfileActive(callerProfile, userId);

  const grantedRole = isGrantActive(grant) ? grant.permission : 'none';
  const role = isOwner ? 'owner' : grantedRole;
  if (ROLE_RANKS[role] < ROLE_RANKS[minimumRole]) {
    throw new AppError(
      'permission-denied',
      `The role "${minimumRole}" is required on document ${ownerId}/${documentId}`,
    );
  }
  if (!isDocumentAvailable(ownerProfile, entry)) {
    throw new AppError('not-found', `Document ${ownerId}/${documentId} does not exist`);
  }
  return { role, ownerProfile, callerProfile, entry };
}

/** Like `requireAccess` for the owner, and the document must have its file. */
export async function requireShareableDocument(reader, context, address) {
  const access = await requireAccess(reader, context, address, 'owner');
  if (access.entry.record.status !== 'ready') {
    throw new AppError('document-not-ready', `Document ${address.documentId} has no file yet`);
  }
  return access;
}
