import * as Notifications from 'expo-notifications';
import { BACKGROUND_ACTIONS, NOTIFICATION_CATEGORIES } from '../../domain/reminders';
import { CHANNELS, fromRequest, fromResponse, toRequest } from './notificationFormat';

function toPermission({ status, granted, canAskAgain }) {
  // Android 13+ reports `granted` with the status 'denied' when notifications are switched off.
  return { isGranted: status === 'granted', canAskAgain: canAskAgain && !granted };
}

async function getForegroundBehavior({ request }) {
  return {
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: fromRequest(request).channel !== 'quiet',
    shouldSetBadge: false,
  };
}

/**
 * Local notifications. A notification is `{ id, title, body, fireAt, channel, category }` plus
 * string or number fields, all of which come back from the pending list and in responses.
 */
export function createNotifications({ platformName }) {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  async function configure({ channelTexts, actionLabels }) {
    if (platformName === 'android') {
      for (const [channel, { id, options }] of Object.entries(CHANNELS)) {
        await Notifications.setNotificationChannelAsync(id, {
          ...channelTexts[channel],
          ...options,
        });
      }
    }
    for (const [category, actions] of Object.entries(NOTIFICATION_CATEGORIES)) {
      await Notifications.setNotificationCategoryAsync(
        category,
        actions.map((action) => ({
          identifier: action,
          buttonTitle: actionLabels[action],
          // Only Android runs a task for an action while the app is terminated.
          options: {
            opensAppToForeground: platformName === 'ios' || !BACKGROUND_ACTIONS.includes(action),
          },
        })),
      );
    }
  }

  async function submitRequest(notification, isImmediate) {
    await Notifications.scheduleNotificationAsync(
      toRequest(notification, { platformName, isImmediate }),
    );
  }

  return {
    configure,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      toPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true, allowBadge: false },
          android: {},
        }),
      ),
    listPending: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(fromRequest),
    /** Replaces a pending notification that has the same id. */
    schedule: (notification) => submitRequest(notification, false),
    present: (notification) => submitRequest(notification, true),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),

    async clearAll() {
      Notifications.clearLastNotificationResponse();
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /** Returns the response that arrived while nothing was subscribed, once, or null. */
    takeLastResponse() {
      const response = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      return response ? fromResponse(response) : null;
    },

    subscribeToResponses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
        Notifications.clearLastNotificationResponse();
        listener(fromResponse(response));
      });
      return () => subscription.remove();
    },

    /** `listener` runs only for deliveries in the foreground. */
    subscribeToDeliveries(listener) {
      const subscription = Notifications.addNotificationReceivedListener(() => listener());
      return () => subscription.remove();
    },
  };
}
