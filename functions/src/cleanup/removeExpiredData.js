import { toTimestamp } from '../../../src/domain/time';
import { isProfileActive } from '../account/profiles';
import { deleteResults, runForEach, runForEachResult } from '../common/paging';
import { getProfileRef, queryByDocument } from '../common/references';
import { parseSnapshot, readAll } from '../common/storedFormat';
import { getRestorableFile, writeFileChanges } from '../files/attachments';
import { removeStoredFile } from '../files/storedFiles';
import { OUTBOX_RETENTION_MS } from '../push/sendExpiryBackups';
import { isEntryLive } from '../records/entries';

function releaseExpiredPreviousFile(context, entryRef, ownerId) {
  const { firestore, nowMs } = context;

  return firestore.runTransaction(async (transaction) => {
    const [ownerProfile, entry] = await readAll(transaction, [
      getProfileRef(firestore, ownerId),
      entryRef,
    ]);
    const hasPreviousFile = isProfileActive(ownerProfile) && entry.record.previousFile;
    if (hasPreviousFile && !getRestorableFile(entry.record, nowMs)) {
      const changes = { previousFile: null };
      await writeFileChanges(transaction, context, { ownerProfile, entry, changes });
    }
  });
}

// `cleanUpAt` is when a document's previous file expires, or when the document was deleted.
async function cleanUpDocument(context, snapshot) {
  const { firestore } = context;
  const entry = parseSnapshot(snapshot);
  if (isEntryLive(entry)) {
    await releaseExpiredPreviousFile(context, snapshot.ref, entry.ownerId);
    return;
  }
  const address = { ownerId: entry.ownerId, documentId: entry.record.id };
  for (const collectionId of ['grants', 'shareLinks', 'comments']) {
    await deleteResults(firestore, queryByDocument(firestore, collectionId, address));
  }
  await snapshot.ref.update({ cleanUpAt: null });
}

/**
 * Removes expired previous files, the remains of deleted documents, abandoned and released files,
 * and expired links, file URLs and outbox messages.
 */
export function removeExpiredData(context) {
  const { firestore, nowMs } = context;
  const now = toTimestamp(nowMs);
  const isFileDue = (file) => file.removeAt !== null && file.removeAt <= now;
  const queryDue = (source, field, dueAt = now) => source.where(field, '<=', dueAt).orderBy(field);
  const outboxDueAt = toTimestamp(nowMs - OUTBOX_RETENTION_MS);

  const steps = [
    () =>
      runForEachResult(queryDue(firestore.collectionGroup('records'), 'cleanUpAt'), (snapshot) =>
        cleanUpDocument(context, snapshot),
      ),
    () =>
      runForEachResult(queryDue(firestore.collectionGroup('files'), 'removeAt'), (snapshot) =>
        removeStoredFile(firestore, snapshot.data().fileKey, isFileDue),
      ),
    () => deleteResults(firestore, queryDue(firestore.collection('shareLinks'), 'expiresAt')),
    () => deleteResults(firestore, queryDue(firestore.collection('fileTickets'), 'expiresAt')),
    () =>
      deleteResults(firestore, queryDue(firestore.collection('outbox'), 'createdAt', outboxDueAt)),
  ];
  return runForEach(steps, (runStep) => runStep());
}
