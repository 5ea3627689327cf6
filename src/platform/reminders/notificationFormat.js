import * as Notifications from 'expo-notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = Notifications;

/**
 * Android channels cannot be changed once created, so other options need a new version in the id.
 * Omitting `sound` selects the default sound; the string 'default' would be read as a file name.
 */
export const CHANNELS = {
  gentle: { id: 'gentle-v1', options: { importance: AndroidImportance.DEFAULT } },
  quiet: {
    id: 'quiet-v1',
    options: { importance: AndroidImportance.DEFAULT, sound: null, enableVibrate: false },
  },
  urgent: {
    id: 'urgent-v1',
    options: {
      importance: AndroidImportance.HIGH,
      enableVibrate: true,
      vibrationPattern: [0, 400, 200, 400, 200, 400],
    },
  },
};

// On iOS a DATE trigger becomes a time interval, which ignores later corrections of the clock.
function createCalendarTrigger(fireAt) {
  // A snooze that fired before its `fireAt` would look undelivered and be presented again.
  const date = new Date(Math.ceil(fireAt / 1000) * 1000);
  return {
    type: SchedulableTriggerInputTypes.CALENDAR,
    timezone: 'UTC',
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
    hour: date.getUTCHours(),
    minute: date.getUTCMinutes(),
    second: date.getUTCSeconds(),
    repeats: false,
  };
}

/** Returns the expo-notifications request that delivers `notification`, at once if `isImmediate`. */
export function toRequest(notification, { platformName, isImmediate }) {
  const { id, title, body, ...data } = notification;
  const { category, channel, fireAt } = data;
  const isUrgent = channel === 'urgent';
  const content = {
    title,
    body,
    data,
    sound: channel !== 'quiet',
    ...(category && { categoryIdentifier: category }),
  };
  if (platformName === 'ios') {
    return {
      identifier: id,
      content: { ...content, interruptionLevel: isUrgent ? 'timeSensitive' : 'active' },
      trigger: isImmediate ? null : createCalendarTrigger(fireAt),
    };
  }
  const channelId = CHANNELS[channel].id;
  return {
    identifier: id,
    // Android 7 has no channels and uses `priority` instead.
    content: { ...content, priority: isUrgent ? 'max' : 'default' },
    trigger: isImmediate
      ? { channelId }
      : { type: SchedulableTriggerInputTypes.DATE, date: fireAt, channelId },
  };
}

/** Returns the notification that `request` was made from. */
export function fromRequest({ identifier, content }) {
  // Android passes a background task the unmapped content, which has `dataString` and no `data`.
  const data = content.data ?? JSON.parse(content.dataString ?? '{}');
  return { ...data, id: identifier, title: content.title, body: content.body };
}

/** Returns `{ action, notification }`, where a tap on the notification is the action 'open'. */
export function fromResponse({ actionIdentifier, notification }) {
  return {
    action:
      actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER ? 'open' : actionIdentifier,
    notification: fromRequest(notification.request),
  };
}
