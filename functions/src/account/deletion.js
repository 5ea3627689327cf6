import { toTimestamp } from '../../../src/domain/time';
import { getDeletionMarkerRef, getProfileRef } from '../common/references';
import { FORMAT_VERSION } from '../common/storedFormat';
import { renewRecipientVersions } from '../sharing/sharedVersions';
import { findAuthUser } from './authUsers';

export async function hasDeletionMarker(firestore, userId) {
  return (await getDeletionMarkerRef(firestore, userId).get()).exists;
}

/**
 * Runs the steps that cannot share the marker's transaction, and sets `authDeletedAt` last. Deleting
 * the Auth user makes the next sign-in create an account with a new id.
 */
export async function finishDeletion({ firestore, auth, nowMs }, userId) {
  await renewRecipientVersions(firestore, userId);
  await findAuthUser(auth.deleteUser(userId));
  await firestore.runTransaction(async (transaction) => {
    const marker = await transaction.get(getDeletionMarkerRef(firestore, userId));
    if (marker.exists && marker.data().authDeletedAt === null) {
      transaction.update(marker.ref, { authDeletedAt: toTimestamp(nowMs) });
    }
  });
}

/** Ends the account, its links and its grants at once. `purgeDeletedAccounts` removes the data. */
export async function deleteAccount(input, context) {
  const { firestore, userId, nowMs } = context;
  const requestedAt = toTimestamp(nowMs);

  await firestore.runTransaction(async (transaction) => {
    const [marker, profile] = await transaction.getAll(
      getDeletionMarkerRef(firestore, userId),
      getProfileRef(firestore, userId),
    );
    if (marker.exists) {
      return;
    }
    transaction.create(marker.ref, {
      formatVersion: FORMAT_VERSION,
      requestedAt,
      authDeletedAt: null,
    });
    if (profile.exists) {
      transaction.update(profile.ref, { deletionRequestedAt: requestedAt, pushToken: null });
    }
  });
  await finishDeletion(context, userId);
  return {};
}

export async function getAccountStatus({ userId }, { firestore, auth }) {
  const isDeleted =
    (await hasDeletionMarker(firestore, userId)) || !(await findAuthUser(auth.getUser(userId)));
  return { status: isDeleted ? 'deleted' : 'active' };
}
