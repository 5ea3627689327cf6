import { readPages } from '../common/paging';
import { getSharedVersionRef } from '../common/references';
import { FORMAT_VERSION, parseSnapshot, readOne } from '../common/storedFormat';
import { createToken } from '../common/tokens';
import { queryActiveGrants } from './access';

// A user's shared version is a token that changes whenever a document shared with them does. It is
// outside the profile and written without a read, so an owner's transaction locks no profile of a
// recipient.

/** Returns the shared version of `userId`, or null if nothing was ever shared with them. */
export async function readSharedVersion(firestore, userId) {
  return (await readOne(firestore, getSharedVersionRef(firestore, userId)))?.version ?? null;
}

/** `writer` is a transaction or a batch. */
export function renewSharedVersions(writer, firestore, recipientIds) {
  for (const recipientId of recipientIds) {
    writer.set(getSharedVersionRef(firestore, recipientId), {
      formatVersion: FORMAT_VERSION,
      version: createToken(),
    });
  }
}

function listRecipientIds(grantSnapshots) {
  return [...new Set(grantSnapshots.map((snapshot) => parseSnapshot(snapshot).recipientUserId))];
}

/** Returns the users with an active grant on `entry`. Only a document with a file can have any. */
export async function readRecipientIds(transaction, firestore, { ownerId, record }) {
  if (!record.fileKey) {
    return [];
  }
  const query = queryActiveGrants(firestore, { ownerId, documentId: record.id });
  return listRecipientIds((await transaction.get(query)).docs);
}

/** Renews the version of every recipient of `ownerId`. There can be too many for one commit. */
export async function renewRecipientVersions(firestore, ownerId) {
  const query = firestore
    .collection('grants')
    .where('ownerId', '==', ownerId)
    .where('revokedAt', '==', null);
  for await (const snapshots of readPages(query)) {
    const batch = firestore.batch();
    renewSharedVersions(batch, firestore, listRecipientIds(snapshots));
    await batch.commit();
  }
}
