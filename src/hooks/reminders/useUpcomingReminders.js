import { useNowMs } from '../useNow';
import { useReminderStatus } from './useReminderStatus';

/**
 * Returns the reminders that the OS holds, soonest first. `scheduledThroughMs` is null without any,
 * and `isLimited` says that later reminders do not fit yet.
 */
export function useUpcomingReminders() {
  const nowMs = useNowMs();
  const notifications = useReminderStatus((state) => state.pendingNotifications);
  const upcomingReminders = notifications.filter(
    ({ sourceId, fireAt }) => sourceId && fireAt > nowMs,
  );
  const warning = notifications.find(({ kind }) => kind === 'scheduleLimitWarning');
  return {
    upcomingReminders,
    isLimited: warning !== undefined,
    scheduledThroughMs: (warning ?? upcomingReminders.at(-1))?.fireAt ?? null,
  };
}
