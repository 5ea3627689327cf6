import pick from 'lodash/pick';
import { AppError } from '../../../src/domain/errors';
import { assertWithinLimit } from '../../../src/domain/limits';
import { toTimestamp } from '../../../src/domain/time';
import { findAuthUser } from '../account/authUsers';
import { isProfileActive } from '../account/profiles';
import { getGrantRef, getProfileRef } from '../common/references';
import { FORMAT_VERSION, readAll, readOne } from '../common/storedFormat';
import {
  isGrantActive,
  queryActiveGrants,
  requireAccess,
  requireShareableDocument,
} from './access';
import { countAttempt } from './rateLimits';
import { renewSharedVersions } from './sharedVersions';

/** Returns what the owner sees of `grant`. */
export function toGrantSummary(grant) {
  return pick(grant, [
    'id',
    'recipientUserId',
    'recipientEmail',
    'recipientName',
    'permission',
    'createdAt',
  ]);
}

function createRecipientNotFoundError() {
  return new AppError('recipient-not-found', 'No verified, active account has this email');
}

// The attempt is committed before the look-up, so that look-ups which find nobody count too.
async function findRecipientId(input, context) {
  const { firestore, auth, userId } = context;
  await firestore.runTransaction(async (transaction) => {
    await requireShareableDocument(transaction, context, input);
    await countAttempt(transaction, context, 'hourlyEmailLookupCount');
  });
  const authUser = await findAuthUser(auth.getUserByEmail(input.email));
  if (authUser?.uid === userId) {
    throw new AppError('recipient-is-owner', "email is the document owner's own address");
  }
  if (!authUser?.emailVerified || authUser.disabled) {
    throw createRecipientNotFoundError();
  }
  return authUser.uid;
}

function getRevocationCount(grant) {
  return grant?.revocationCount ?? 0;
}

/**
 * Grants `permission` to the account with `email`, or changes the permission of its grant. A request
 * with an outdated `expectedRevocationCount` may predate a revocation, so it is refused with the
 * current count; only a caller that is still waiting for the response can repeat it.
 */
export async function grantAccess(input, context) {
  const { firestore, nowMs } = context;
  const { ownerId, documentId, email, permission, expectedRevocationCount } = input;
  const recipientUserId = await findRecipientId(input, context);
  const grantRef = getGrantRef(firestore, { ownerId, documentId, recipientUserId });

  return firestore.runTransaction(async (transaction) => {
    await requireShareableDocument(transaction, context, input);
    const [recipientProfile, storedGrant] = await readAll(transaction, [
      getProfileRef(firestore, recipientUserId),
      grantRef,
    ]);
    if (!isProfileActive(recipientProfile)) {
      throw createRecipientNotFoundError();
    }
    if (!isGrantActive(storedGrant)) {
      const { docs } = await transaction.get(queryActiveGrants(firestore, input).select());
      assertWithinLimit('documentGrantCount', docs.length + 1);
    }
    const revocationCount = getRevocationCount(storedGrant);
    if (revocationCount !== expectedRevocationCount) {
      throw new AppError(
        'grant-revoked',
        `expectedRevocationCount is ${expectedRevocationCount}, but the grant has ${revocationCount}`,
        { details: { revocationCount } },
      );
    }
    const grant = {
      formatVersion: FORMAT_VERSION,
      id: grantRef.id,
      ownerId,
      documentId,
      recipientUserId,
      recipientEmail: email,
      recipientName: recipientProfile.displayName,
      permission,
      createdAt: isGrantActive(storedGrant) ? storedGrant.createdAt : toTimestamp(nowMs),
      revokedAt: null,
      revocationCount,
    };
    transaction.set(grantRef, grant);
    renewSharedVersions(transaction, firestore, [recipientUserId]);
    return { grant: toGrantSummary(grant) };
  });
}

export function revokeGrant(input, context) {
  const { firestore, nowMs } = context;
  const grantRef = getGrantRef(firestore, input);

  return firestore.runTransaction(async (transaction) => {
    await requireAccess(transaction, context, input, 'owner');
    const grant = await readOne(transaction, grantRef);
    // Also counted for a revoked grant, because a request to restore it may be in flight.
    if (grant !== null) {
      transaction.update(grantRef, {
        revokedAt: grant.revokedAt ?? toTimestamp(nowMs),
        revocationCount: getRevocationCount(grant) + 1,
      });
    }
    if (isGrantActive(grant)) {
      renewSharedVersions(transaction, firestore, [grant.recipientUserId]);
    }
    return {};
  });
}
