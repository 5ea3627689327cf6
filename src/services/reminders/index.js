import { createStore } from 'zustand/vanilla';
import { createBackupPush } from './backupPush';
import { createDeliveryStatus } from './deliveryStatus';
import { createNotificationActions } from './notificationActions';
import { createReminders } from './reminders';
import { createScheduler } from './scheduler';

export function createReminderServices(context) {
  const store = createStore(() => ({
    isReady: false,
    permission: null,
    deliverySettings: null,
    hasFailure: false,
    hasPlannedReminders: false,
    pendingNotifications: [],
    missedReminders: [],
  }));
  const deliveryStatus = createDeliveryStatus(context, store);
  const scheduler = createScheduler(context, { store, deliveryStatus });
  const reminders = createReminders(context, { store, scheduler, deliveryStatus });
  return {
    reminders,
    notificationActions: createNotificationActions(context, { scheduler, reminders }),
    backupPush: createBackupPush(context, { scheduler, reminders }),
  };
}
