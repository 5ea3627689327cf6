import { createFakeBackgroundTasks } from './backgroundTasks';
import { createFakeDeliverySettings } from './deliverySettings';
import { createFakeNotifications } from './notifications';
import { createFakePushService } from './pushService';

export function createFakeReminderAdapters(core) {
  const backgroundTasks = createFakeBackgroundTasks(core);
  return {
    notifications: createFakeNotifications({ ...core, backgroundTasks }),
    deliverySettings: createFakeDeliverySettings(core),
    backgroundTasks,
    pushService: createFakePushService(),
  };
}
