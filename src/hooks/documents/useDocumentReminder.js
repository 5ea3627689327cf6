import { getDocumentReminderMs, getDocumentReminderWallClock } from '../../domain/reminderTimes';
import { useCurrentTime } from '../useNow';

/** Returns `{ wallClock, isPast }` for the expiry reminder of `fields`, or null without one. */
export function useDocumentReminder(fields) {
  const { nowMs, timeZone } = useCurrentTime();
  const wallClock = getDocumentReminderWallClock(fields);
  return wallClock && { wallClock, isPast: getDocumentReminderMs(fields, timeZone) <= nowMs };
}
