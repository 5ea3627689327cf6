import { HOUR_MS, toTimestamp } from '../../../src/domain/time';
import { deleteResults, runForEachResult } from '../common/paging';
import {
  getDocumentRef,
  getFilesRef,
  getProfileRef,
  getRateLimitsRef,
  getRecordsRef,
  getSharedVersionRef,
} from '../common/references';
import { parseSnapshot, readAll } from '../common/storedFormat';
import { deleteAllChunks } from '../files/chunkStore';
import { discardUpload } from '../files/storedFiles';
import { isEntryLive, writeEntry } from '../records/entries';
import { finishDeletion } from './deletion';
import { isProfileActive } from './profiles';

/** An ID token lasts one hour, and only the marker refuses it once the Auth user is deleted. */
export const MARKER_RETENTION_MS = 2 * HOUR_MS;

// A note can take 530 KB, and 16 of them fit in one commit.
const RECORD_BATCH_SIZE = 16;

const USER_ID_FIELDS = [
  ['shareLinks', 'ownerId'],
  ['grants', 'ownerId'],
  ['grants', 'recipientUserId'],
  ['comments', 'ownerId'],
  ['fileTickets', 'ownerId'],
  ['fileTickets', 'userId'],
  ['outbox', 'userId'],
];

async function purgeOwnData(firestore, userId) {
  for (const [collectionId, field] of USER_ID_FIELDS) {
    await deleteResults(firestore, firestore.collection(collectionId).where(field, '==', userId));
  }
  // A file is deleted after its chunks, so an interrupted run finds the rest of them again.
  await runForEachResult(getFilesRef(firestore, userId), async (snapshot) => {
    await deleteAllChunks(firestore, snapshot.data().fileKey);
    await snapshot.ref.delete();
  });
  await deleteResults(firestore, getRecordsRef(firestore, userId), RECORD_BATCH_SIZE);
  await deleteResults(firestore, getRateLimitsRef(firestore, userId));
  await getSharedVersionRef(firestore, userId).delete();
  await getProfileRef(firestore, userId).delete();
}

function deleteComment(firestore, snapshot) {
  const entryRef = getDocumentRef(firestore, snapshot.data());

  return firestore.runTransaction(async (transaction) => {
    const [comment, entry] = await readAll(transaction, [snapshot.ref, entryRef]);
    transaction.delete(snapshot.ref);
    if (comment && isEntryLive(entry)) {
      transaction.update(entryRef, { commentCount: entry.commentCount - 1 });
    }
  });
}

function removeEditorName(firestore, snapshot, userId) {
  const profileRef = getProfileRef(firestore, snapshot.data().ownerId);

  return firestore.runTransaction(async (transaction) => {
    const [profile, entry] = await readAll(transaction, [profileRef, snapshot.ref]);
    if (isProfileActive(profile) && entry.replacedById === userId) {
      const previousFile = { ...entry.record.previousFile, replacedByName: null };
      writeEntry(transaction, firestore, {
        profile,
        entry: { ...entry, replacedById: null, record: { ...entry.record, previousFile } },
      });
    }
  });
}

// A file that the user attached as an editor belongs to the document's owner and stays.
async function purgeContributions(firestore, userId) {
  await runForEachResult(
    firestore.collection('comments').where('authorId', '==', userId),
    (snapshot) => deleteComment(firestore, snapshot),
  );
  await runForEachResult(
    firestore.collectionGroup('files').where('uploaderId', '==', userId),
    (snapshot) => discardUpload(firestore, snapshot.data().fileKey, userId),
  );
  await runForEachResult(
    firestore.collectionGroup('records').where('replacedById', '==', userId),
    (snapshot) => removeEditorName(firestore, snapshot, userId),
  );
}

async function purgeAccount(context, markerSnapshot) {
  const { firestore, nowMs } = context;
  const userId = markerSnapshot.id;
  const { authDeletedAt } = parseSnapshot(markerSnapshot);
  if (authDeletedAt === null) {
    await finishDeletion(context, userId);
  }
  await purgeOwnData(firestore, userId);
  await purgeContributions(firestore, userId);
  if (authDeletedAt !== null && authDeletedAt <= toTimestamp(nowMs - MARKER_RETENTION_MS)) {
    await markerSnapshot.ref.delete();
  }
}

/** Removes the data of each account that has a deletion marker, and the marker last. */
export function purgeDeletedAccounts(context) {
  const markers = context.firestore.collection('deletionMarkers').orderBy('requestedAt');
  return runForEachResult(markers, (snapshot) => purgeAccount(context, snapshot));
}
