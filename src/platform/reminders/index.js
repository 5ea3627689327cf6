import { createBackgroundTasks } from './backgroundTasks';
import { createDeliverySettings } from './deliverySettings';
import { createNotifications } from './notifications';
import { createPushService } from './pushService';

export function createReminderAdapters({ platformName }) {
  return {
    notifications: createNotifications({ platformName }),
    deliverySettings: createDeliverySettings({ platformName }),
    backgroundTasks: createBackgroundTasks({ platformName }),
    pushService: createPushService(),
  };
}
