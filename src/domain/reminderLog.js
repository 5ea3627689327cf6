import { DAY_MS, HOUR_MS, toTimestamp } from './time';

// The log holds this device's Reminder records. A record's `id` is also its notification's id, and
// its `state` is one of:
//   scheduled  registered with the OS
//   fired      delivered, and never delivered again
//   overdue    not delivered on time, to be delivered at once
//   missed     not delivered and too old for a notification, so the app lists it
// A cancelled reminder leaves the log.

/** Android lists a notification until shortly after delivering it. */
const DELIVERY_GRACE_MS = 10_000;
const MAX_LATENESS_MS = HOUR_MS;
const MAX_CLOCK_CORRECTION_MS = HOUR_MS;
const RETENTION_MS = 30 * DAY_MS;
/** A backup push can arrive until the document expires, up to 180 days after its reminder. */
const DOCUMENT_RETENTION_MS = 200 * DAY_MS;
/** Longer than any zone change can move a reminder. */
const FIRED_ITEM_RETENTION_MS = 3 * DAY_MS;

/** Returns the log record of a planned reminder or a notification. */
export function createLogRecord(reminder, state) {
  const { id, kind, sourceType, sourceId, occurrence, offsetMin = null } = reminder;
  const fireAt = toTimestamp(reminder.fireAt);
  return { id, kind, sourceType, sourceId, occurrence, offsetMin, fireAt, state };
}

/** Returns the epoch milliseconds of `record.fireAt`. */
export function getRecordFireMs(record) {
  return new Date(record.fireAt).getTime();
}

/** Returns whether the OS has delivered the reminder of `record`, or is delivering it now. */
export function isDelivered(record, nowMs) {
  return (
    record.state === 'fired' || (record.state === 'scheduled' && getRecordFireMs(record) <= nowMs)
  );
}

/** Returns whether a listed notification is due and the OS may be delivering it right now. */
export function isBeingDelivered({ fireAt }, nowMs) {
  return fireAt <= nowMs && nowMs - fireAt < DELIVERY_GRACE_MS;
}

/** Returns `reminderLog` with `records` added, replacing those with the same id. */
export function upsertRecords(reminderLog, records) {
  return [...new Map([...reminderLog, ...records].map((record) => [record.id, record])).values()];
}

function getCurrentState(record, isListed, nowMs) {
  const fireAt = getRecordFireMs(record);
  if (record.state !== 'scheduled' || fireAt > nowMs) {
    return record.state;
  }
  if (!isListed) {
    return 'fired';
  }
  if (isBeingDelivered({ fireAt }, nowMs)) {
    return 'scheduled';
  }
  // Still listed after its time: a force-stop cancelled the alarm, or Doze is delaying it.
  return nowMs - fireAt <= MAX_LATENESS_MS ? 'overdue' : 'missed';
}

function getRetentionMs({ sourceType, state }) {
  if (sourceType === 'document') {
    return DOCUMENT_RETENTION_MS;
  }
  return state === 'fired' ? FIRED_ITEM_RETENTION_MS : RETENTION_MS;
}

function isRetained(record, nowMs) {
  const ageMs = nowMs - getRecordFireMs(record);
  // A delivery in the future happened under a wrong clock, and must not suppress the real one.
  const isFromWrongClock = record.state === 'fired' && ageMs < -MAX_CLOCK_CORRECTION_MS;
  return !isFromWrongClock && ageMs <= getRetentionMs(record);
}

/**
 * Returns `reminderLog` as of `nowMs`, given the notifications that the OS lists as pending.
 * Listed reminders that the log lacks are added, and old records are removed.
 */
export function refreshLog(reminderLog, pendingNotifications, nowMs) {
  const loggedIds = new Set(reminderLog.map(({ id }) => id));
  const listedIds = new Set(pendingNotifications.map(({ id }) => id));
  const unloggedRecords = pendingNotifications
    .filter(({ id, sourceId }) => sourceId && !loggedIds.has(id))
    .map((notification) => createLogRecord(notification, 'scheduled'));
  return [...reminderLog, ...unloggedRecords]
    .map((record) => ({
      ...record,
      state: getCurrentState(record, listedIds.has(record.id), nowMs),
    }))
    .filter((record) => isRetained(record, nowMs));
}

/** Returns `reminderLog` after a reconciliation with the OS. */
export function applyOutcome(
  reminderLog,
  { plannedNotifications, pendingNotifications, presentedNotifications },
) {
  const plannedIds = new Set(plannedNotifications.map(({ id }) => id));
  const pendingIds = new Set(pendingNotifications.map(({ id }) => id));
  // Only the log knows of a snooze or an overdue reminder, so one that failed stays for a retry.
  const needsRetry = ({ id, kind, state }) =>
    plannedIds.has(id) && (kind === 'snooze' || state === 'overdue');
  const keptRecords = reminderLog.filter(
    (record) =>
      ['fired', 'missed'].includes(record.state) || pendingIds.has(record.id) || needsRetry(record),
  );
  const firedIds = new Set(
    reminderLog.filter(({ state }) => state === 'fired').map(({ id }) => id),
  );
  const createRecords = (notifications, state) =>
    notifications
      .filter(({ id, sourceId }) => sourceId && !firedIds.has(id))
      .map((notification) => createLogRecord(notification, state));
  return upsertRecords(keptRecords, [
    ...createRecords(
      pendingNotifications.filter(({ id }) => plannedIds.has(id)),
      'scheduled',
    ),
    ...createRecords(presentedNotifications, 'fired'),
  ]);
}
