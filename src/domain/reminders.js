import { getNextOccurrence, isOccurrenceCompleted } from './recurrence';
import { getRecordFireMs } from './reminderLog';
import { getDocumentReminderMs, getItemReminderMs } from './reminderTimes';

// A reminder is `{ id, kind, sourceType, sourceId, occurrence, offsetMin, fireAt, style }`. Its id
// does not depend on the device's zone, so the log recognises a delivered reminder after travel.

export const SNOOZE_MINUTES = 10;

/** The action buttons of each notification category. */
export const NOTIFICATION_CATEGORIES = {
  task: ['done', 'snooze'],
  taskWithDocument: ['done', 'snooze', 'openDocument'],
  event: ['snooze'],
  eventWithDocument: ['snooze', 'openDocument'],
  document: ['snooze'],
};

/** Actions that need no screen. */
export const BACKGROUND_ACTIONS = ['done', 'snooze'];

/** Returns the reminder that is `offsetMin` before `occurrence` of `item`. */
export function createItemReminder(item, occurrence, offsetMin, timeZone) {
  return {
    id: `item_${item.id}_${occurrence}_${item.startTimeZone ?? 'local'}_${offsetMin}`,
    kind: 'reminder',
    sourceType: 'item',
    sourceId: item.id,
    occurrence,
    offsetMin,
    fireAt: getItemReminderMs(item, occurrence, offsetMin, timeZone),
    style: item.reminderStyle ?? 'gentle',
  };
}

/** Returns the expiry reminder of `document`, or null. Its `occurrence` is the expiry date. */
export function createDocumentReminder(document, timeZone) {
  const fireAt = getDocumentReminderMs(document, timeZone);
  if (fireAt === null) {
    return null;
  }
  return {
    id: `document_${document.id}_${document.expiryDate}_${document.expiryReminderDays}`,
    kind: 'reminder',
    sourceType: 'document',
    sourceId: document.id,
    occurrence: document.expiryDate,
    fireAt,
    style: document.reminderStyle ?? 'gentle',
  };
}

/** Returns the snooze of a delivered `notification`. */
export function createSnooze({ sourceType, sourceId, occurrence, fireAt }, snoozeUntilMs) {
  return {
    id: `snooze_${sourceId}_${occurrence}_${fireAt}`,
    kind: 'snooze',
    sourceType,
    sourceId,
    occurrence,
    fireAt: snoozeUntilMs,
  };
}

/** Returns whether `source` (possibly undefined) still has the occurrence, not checked off. */
export function isOccurrenceOpen({ sourceType, occurrence }, source) {
  if (!source || !occurrence) {
    return false;
  }
  if (sourceType === 'document') {
    return source.expiryDate === occurrence;
  }
  return (
    getNextOccurrence(source, occurrence) === occurrence &&
    !isOccurrenceCompleted(source, occurrence)
  );
}

/** Returns the reminder of a log `record` as `source` defines it now, or null if it has none. */
export function recreateReminder(record, source, timeZone) {
  if (!isOccurrenceOpen(record, source)) {
    return null;
  }
  if (record.kind === 'snooze') {
    const { id, kind, sourceType, sourceId, occurrence } = record;
    const fireAt = getRecordFireMs(record);
    const style = source.reminderStyle ?? 'gentle';
    return { id, kind, sourceType, sourceId, occurrence, fireAt, style };
  }
  if (record.sourceType === 'item' && !source.reminderOffsetsMin?.includes(record.offsetMin)) {
    return null;
  }
  const reminder =
    record.sourceType === 'item'
      ? createItemReminder(source, record.occurrence, record.offsetMin, timeZone)
      : createDocumentReminder(source, timeZone);
  return reminder?.id === record.id ? reminder : null;
}
