import { createFakeReminderAdapters } from '../../fakes/reminders';
import { showNotificationBanner } from './notificationBanner';

const POLL_INTERVAL_MS = 1000;

/** The fake OS, with its deliveries drawn as banners over the page. */
export function createBrowserReminderAdapters(core) {
  const adapters = createFakeReminderAdapters(core);
  const { notifications } = adapters;
  let actionLabels = {};
  let shownCount = 0;

  // The fake's state does not survive a reload, so an unanswered prompt would return every time.
  notifications.setPermission('granted');

  setInterval(() => {
    const deliveries = notifications.listDelivered();
    deliveries.slice(shownCount).forEach((notification) =>
      showNotificationBanner(notification, {
        actionLabels,
        onAction: (action) => notifications.respond(notification, action),
      }),
    );
    shownCount = deliveries.length;
  }, POLL_INTERVAL_MS);

  function configure(texts) {
    actionLabels = texts.actionLabels;
    return notifications.configure(texts);
  }

  return { ...adapters, notifications: { ...notifications, configure } };
}
