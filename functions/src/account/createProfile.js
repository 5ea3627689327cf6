import pick from 'lodash/pick';
import { SYSTEM_FOLDERS } from '../../../src/domain/schemas/folder';
import { toTimestamp } from '../../../src/domain/time';
import { getDeletionMarkerRef, getProfileRef, getRecordRef } from '../common/references';
import { FORMAT_VERSION, readAll } from '../common/storedFormat';
import { createEntry, createRecord } from '../records/entries';
import { findAuthUser } from './authUsers';
import { createAccountDeletedError } from './profiles';

const USER_FIELDS = ['id', 'accountSubject', 'email', 'displayName', 'createdAt'];

function getIdentityFields({ uid, email = '', displayName, providerData }) {
  return {
    accountSubject: providerData?.[0]?.uid ?? uid,
    email,
    displayName: displayName || email,
  };
}

function createSystemFolders(transaction, { firestore, userId: ownerId, nowMs }) {
  SYSTEM_FOLDERS.forEach(({ id, name }, index) => {
    const address = { ownerId, type: 'folder', id };
    transaction.create(getRecordRef(firestore, address), {
      ...createEntry(address),
      sequence: index + 1,
      record: { ...createRecord(address, nowMs), name, system: true, revision: 1 },
    });
  });
}

/** Creates the profile and the system folders once. Later calls refresh the name and e-mail. */
export async function createProfile(input, context) {
  const { firestore, auth, userId, nowMs } = context;
  const authUser = await findAuthUser(auth.getUser(userId));
  const profileRef = getProfileRef(firestore, userId);

  return firestore.runTransaction(async (transaction) => {
    const [storedProfile, marker] = await readAll(transaction, [
      profileRef,
      getDeletionMarkerRef(firestore, userId),
    ]);
    if (marker || !authUser) {
      throw createAccountDeletedError(userId);
    }
    const profile = {
      formatVersion: FORMAT_VERSION,
      id: userId,
      createdAt: toTimestamp(nowMs),
      pushToken: null,
      timeZone: null,
      deletionRequestedAt: null,
      sequence: SYSTEM_FOLDERS.length,
      recordCount: 0,
      fileBytes: 0,
      ...storedProfile,
      ...getIdentityFields(authUser),
    };
    transaction.set(profileRef, profile);
    if (!storedProfile) {
      createSystemFolders(transaction, context);
    }
    return { user: pick(profile, USER_FIELDS) };
  });
}
