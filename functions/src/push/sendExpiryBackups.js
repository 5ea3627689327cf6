import { getDocumentReminderMs } from '../../../src/domain/reminderTimes';
import { DAY_MS, getDatePart, toTimestamp } from '../../../src/domain/time';
import { isProfileActive } from '../account/profiles';
import { readPages, runForEach } from '../common/paging';
import { getProfileRef } from '../common/references';
import { FORMAT_VERSION, parseSnapshot, readAll } from '../common/storedFormat';

const SEND_WINDOW_MS = DAY_MS;

/** Longer than the send window in any zone: a message in the outbox is what prevents a second. */
export const OUTBOX_RETENTION_MS = 7 * DAY_MS;

// A document saved after its reminder time gets no backup, as it gets no local reminder.
function isBackupDue(record, profile, nowMs) {
  if (!isProfileActive(profile) || profile.pushToken === null) {
    return false;
  }
  const reminderMs = getDocumentReminderMs(record, profile.timeZone);
  return (
    reminderMs <= nowMs &&
    nowMs < reminderMs + SEND_WINDOW_MS &&
    record.updatedAt < toTimestamp(reminderMs)
  );
}

async function writeMessages({ firestore, nowMs }, messages) {
  const refs = messages.map(({ userId, data: { documentId, expiryDate, expiryReminderDays } }) =>
    firestore
      .collection('outbox')
      .doc(`${userId}_${documentId}_${expiryDate}_${expiryReminderDays}`),
  );
  const storedMessages = await readAll(firestore, refs);
  if (storedMessages.every(Boolean)) {
    return;
  }
  const batch = firestore.batch();
  messages.forEach((message, index) => {
    if (!storedMessages[index]) {
      const createdAt = toTimestamp(nowMs);
      batch.set(refs[index], { formatVersion: FORMAT_VERSION, ...message, createdAt });
    }
  });
  await batch.commit();
}

async function sendPage(context, snapshots) {
  const { firestore, nowMs } = context;
  const entries = snapshots.map(parseSnapshot);
  const profileRefs = entries.map(({ ownerId }) => getProfileRef(firestore, ownerId));
  const profiles = await readAll(firestore, profileRefs);
  const messages = entries.flatMap(({ ownerId, record }, index) => {
    if (!isBackupDue(record, profiles[index], nowMs)) {
      return [];
    }
    const { id: documentId, expiryDate, expiryReminderDays } = record;
    const data = { documentId, expiryDate, expiryReminderDays };
    return [{ userId: ownerId, token: profiles[index].pushToken, data }];
  });
  await writeMessages(context, messages);
}

/** Writes one data-only message to `outbox` for each expiry reminder that has come due. */
export function sendExpiryBackups(context) {
  const { firestore, nowMs } = context;
  // A local date is within one day of the UTC date.
  const query = firestore
    .collectionGroup('records')
    .where('reminderDate', '>=', getDatePart(toTimestamp(nowMs - SEND_WINDOW_MS - DAY_MS)))
    .where('reminderDate', '<=', getDatePart(toTimestamp(nowMs + DAY_MS)))
    .orderBy('reminderDate');
  return runForEach(readPages(query), (snapshots) => sendPage(context, snapshots));
}
