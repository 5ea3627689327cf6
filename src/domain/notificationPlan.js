import sortBy from 'lodash/sortBy';
import { getRecordFireMs, isDelivered } from './reminderLog';
import { recreateReminder } from './reminders';
import { hasReminderSound } from './reminderTimes';
import { HOUR_MS, addDays, getLocalDate, toEpochMs } from './time';
import {
  getReminderSortKey,
  listUpcomingDocumentReminders,
  listUpcomingItemReminders,
} from './upcomingReminders';

/** iOS keeps 64 pending notifications, and Android throws past 500 alarms. */
export const MAX_PENDING_COUNTS = { ios: 60, android: 200 };

const RESERVED_DOCUMENT_COUNT = 10;
const WARNING_TIME = '12:00';
const WARNING_LEAD_MS = 6 * HOUR_MS;

/**
 * Returns the notifications that only the log knows of: snoozes, and undelivered reminders whose
 * time has passed, because the OS held them back or the device moved east. Those are due at once.
 */
function listLoggedReminders({ items, documents, reminderLog, timeZone, nowMs }) {
  const openRecords = reminderLog.filter(
    (record) =>
      record.state === 'overdue' ||
      (record.state === 'scheduled' && getRecordFireMs(record) > nowMs),
  );
  const sourceIds = new Set(openRecords.map((record) => record.sourceId));
  const indexSources = (sources) =>
    new Map(sources.filter(({ id }) => sourceIds.has(id)).map((source) => [source.id, source]));
  const sources = { item: indexSources(items), document: indexSources(documents) };

  return openRecords
    .map((record) =>
      recreateReminder(record, sources[record.sourceType]?.get(record.sourceId), timeZone),
    )
    .filter((reminder) => reminder && (reminder.kind === 'snooze' || reminder.fireAt <= nowMs))
    .map((reminder) => ({ ...reminder, fireAt: Math.max(reminder.fireAt, nowMs) }));
}

/**
 * Returns when to ask the user to open the app. That helps only after earlier reminders have fired
 * and freed their slots, so midday is used only if at least half of them have by then.
 */
function getWarningMs(selectedReminders, firstOmittedMs, timeZone) {
  const latestMs = firstOmittedMs - WARNING_LEAD_MS;
  const latestDate = getLocalDate(latestMs, timeZone);
  const middayMs = [latestDate, addDays(latestDate, -1)]
    .map((date) => toEpochMs(`${date}T${WARNING_TIME}`, timeZone))
    .find((epochMs) => epochMs <= latestMs);
  const earlierReminders = selectedReminders.filter(({ fireAt }) => fireAt < firstOmittedMs);
  if (middayMs >= earlierReminders[Math.floor(earlierReminders.length / 2)]?.fireAt) {
    return middayMs;
  }
  return earlierReminders.at(-1)?.fireAt ?? firstOmittedMs;
}

/** Returns `maxPendingCount` notifications: the reserved and soonest reminders and a warning. */
function truncatePlan(reminders, { maxPendingCount, timeZone }) {
  const capacity = maxPendingCount - 1;
  const selection = new Set(
    reminders
      .filter(({ sourceType, kind }) => sourceType === 'document' && kind === 'reminder')
      .slice(0, Math.min(RESERVED_DOCUMENT_COUNT, capacity)),
  );
  for (let index = 0; selection.size < capacity; index += 1) {
    selection.add(reminders[index]);
  }
  const selectedReminders = reminders.filter((reminder) => selection.has(reminder));
  const firstOmittedMs = reminders.find((reminder) => !selection.has(reminder)).fireAt;
  const warning = {
    id: 'scheduleLimitWarning',
    kind: 'scheduleLimitWarning',
    sourceType: null,
    sourceId: null,
    fireAt: getWarningMs(selectedReminders, firstOmittedMs, timeZone),
    style: 'gentle',
  };
  return sortBy([...selectedReminders, warning], getReminderSortKey);
}

/**
 * Returns the notifications that should be pending, soonest first and at most `maxPendingCount`:
 * `{ id, kind, sourceType, sourceId, fireAt, style, hasSound }`, plus `occurrence` and `offsetMin`
 * where they apply. `fireAt` is in epoch milliseconds.
 */
export function planNotifications({
  items = [],
  documents = [],
  reminderLog = [],
  settings,
  timeZone,
  nowMs,
  maxPendingCount = MAX_PENDING_COUNTS.ios,
}) {
  if (maxPendingCount < 1) {
    return [];
  }
  const deliveredIds = new Set(
    reminderLog.filter((record) => isDelivered(record, nowMs)).map((record) => record.id),
  );
  // One reminder more than fits shows that the plan is truncated.
  const options = { maxCount: maxPendingCount + 1, nowMs, timeZone, deliveredIds };
  const itemReminders = listUpcomingItemReminders(items, options);
  const documentReminders = listUpcomingDocumentReminders(documents, {
    ...options,
    reservedCount: RESERVED_DOCUMENT_COUNT,
    horizonMs: itemReminders[maxPendingCount]?.fireAt ?? Infinity,
  });
  const reminders = sortBy(
    [
      ...listLoggedReminders({ items, documents, reminderLog, timeZone, nowMs }),
      ...itemReminders,
      ...documentReminders,
    ],
    getReminderSortKey,
  );
  const plan =
    reminders.length > maxPendingCount
      ? truncatePlan(reminders, { maxPendingCount, timeZone })
      : reminders;

  return plan.map((entry) => ({
    ...entry,
    hasSound: hasReminderSound(entry, settings ?? {}, timeZone),
  }));
}
