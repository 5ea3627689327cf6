import * as BackgroundTask from 'expo-background-task';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { parseTrigger } from 'expo-notifications/build/scheduleNotificationAsync';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { createReminderAdapters } from '.';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'expo.modules.notifications.actions.DEFAULT',
  ...Object.fromEntries(
    [
      'cancelAllScheduledNotificationsAsync',
      'clearLastNotificationResponse',
      'dismissAllNotificationsAsync',
      'getAllScheduledNotificationsAsync',
      'getLastNotificationResponse',
      'getNotificationChannelsAsync',
      'getPermissionsAsync',
      'registerTaskAsync',
      'scheduleNotificationAsync',
      'setNotificationCategoryAsync',
      'setNotificationChannelAsync',
      'setNotificationHandler',
    ].map((name) => [name, jest.fn()]),
  ),
}));
jest.mock('expo-application', () => ({ applicationId: 'com.example.valise' }));
jest.mock('expo-battery', () => ({ isBatteryOptimizationEnabledAsync: async () => true }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: {
    CHANNEL_NOTIFICATION_SETTINGS: 'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
  },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task/build/BackgroundTask.types'),
  registerTaskAsync: jest.fn(),
}));

const FIRE_AT = Date.parse('2027-12-31T23:05:09Z');
const DATA = { kind: 'reminder', fireAt: FIRE_AT, channel: 'urgent', category: 'task' };
const NOTIFICATION = { id: 'item-1', title: 'Pack', body: 'Due now', ...DATA };

let adapters;

function getLastRequest() {
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function configure() {
  const channelTexts = { gentle: { name: 'G' }, quiet: { name: 'Q' }, urgent: { name: 'U' } };
  const actionLabels = { done: 'Done', snooze: 'Snooze', openDocument: 'Open' };
  return adapters.notifications.configure({ channelTexts, actionLabels });
}

beforeEach(() => {
  jest.clearAllMocks();
  adapters = createReminderAdapters({ platformName: Platform.OS });
});

describe('notifications', () => {
  it('schedules an urgent reminder at an absolute instant', async () => {
    await adapters.notifications.schedule(NOTIFICATION);

    const { identifier, content, trigger } = getLastRequest();
    expect(identifier).toBe('item-1');
    expect(content).toEqual({
      title: 'Pack',
      body: 'Due now',
      data: DATA,
      sound: true,
      categoryIdentifier: 'task',
      ...Platform.select({
        ios: { interruptionLevel: 'timeSensitive' },
        android: { priority: 'max' },
      }),
    });
    expect(parseTrigger(trigger)).toEqual(
      Platform.select({
        ios: {
          type: 'calendar',
          timezone: 'UTC',
          repeats: false,
          year: 2027,
          month: 12,
          day: 31,
          hour: 23,
          minute: 5,
          second: 9,
        },
        android: { type: 'date', timestamp: FIRE_AT, channelId: 'urgent-v1' },
      }),
    );
  });

  it('rounds a calendar trigger up, so that it never fires before fireAt', async () => {
    const { notifications } = createReminderAdapters({ platformName: 'ios' });

    await notifications.schedule({ ...NOTIFICATION, fireAt: FIRE_AT + 900 });

    expect(getLastRequest().trigger).toMatchObject({ minute: 5, second: 10 });
  });

  it('presents a quiet reminder at once and without sound', async () => {
    await adapters.notifications.present({ ...NOTIFICATION, channel: 'quiet' });

    const { content, trigger } = getLastRequest();
    expect(content).toMatchObject({
      sound: false,
      ...Platform.select({
        ios: { interruptionLevel: 'active' },
        android: { priority: 'default' },
      }),
    });
    expect(parseTrigger(trigger)).toEqual(
      Platform.select({ ios: null, android: { type: 'channel', channelId: 'quiet-v1' } }),
    );
  });

  it('lists a notification exactly as it was scheduled', async () => {
    await adapters.notifications.schedule(NOTIFICATION);
    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([getLastRequest()]);

    expect(await adapters.notifications.listPending()).toEqual([NOTIFICATION]);
  });

  it('creates three channels on Android only', async () => {
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    const vibrationPattern = [0, 400, 200, 400, 200, 400];

    await configure();

    expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
      Platform.select({
        ios: [],
        android: [
          ['gentle-v1', { name: 'G', importance: DEFAULT }],
          ['quiet-v1', { name: 'Q', importance: DEFAULT, sound: null, enableVibrate: false }],
          ['urgent-v1', { name: 'U', importance: HIGH, enableVibrate: true, vibrationPattern }],
        ],
      }),
    );
  });

  it('opens the app for Done and Snooze on iOS only', async () => {
    const options = { opensAppToForeground: Platform.OS === 'ios' };

    await configure();

    expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith('taskWithDocument', [
      { identifier: 'done', buttonTitle: 'Done', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
      { identifier: 'openDocument', buttonTitle: 'Open', options: { opensAppToForeground: true } },
    ]);
  });

  it.each([
    ['gentle', true],
    ['quiet', false],
  ])('shows a %s reminder in the foreground with sound %p', async (channel, shouldPlaySound) => {
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification({ request: { content: { data: { channel } } } })).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound,
      shouldSetBadge: false,
    });
  });

  it.each([
    [{ status: 'denied', granted: false, canAskAgain: true }, false, true],
    [{ status: 'denied', granted: true, canAskAgain: true }, false, false],
    [{ status: 'granted', granted: true, canAskAgain: true }, true, false],
  ])('reads the permission %j', async (response, isGranted, canAskAgain) => {
    Notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await adapters.notifications.getPermission()).toEqual({ isGranted, canAskAgain });
  });

  it('reads and clears the tap that launched the app', () => {
    const content = { title: 'Pack', body: 'Due now', data: DATA };
    Notifications.getLastNotificationResponse.mockReturnValue({
      actionIdentifier: Notifications.DEFAULT_ACTION_IDENTIFIER,
      notification: { request: { identifier: 'item-1', content } },
    });

    const response = adapters.notifications.takeLastResponse();

    expect(response).toEqual({ action: 'open', notification: NOTIFICATION });
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });

  it('clears pending and shown notifications', async () => {
    await adapters.notifications.clearAll();

    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('delivery settings', () => {
  it('reads only what the platform reports', async () => {
    const { NONE, LOW } = Notifications.AndroidImportance;
    Notifications.getPermissionsAsync.mockResolvedValue({
      ios: { allowsAlert: true, allowsSound: false },
    });
    Notifications.getNotificationChannelsAsync.mockResolvedValue([
      { id: 'gentle-v1', importance: NONE, sound: 'default' },
      { id: 'urgent-v1', importance: LOW, sound: 'default' },
    ]);

    expect(await adapters.deliverySettings.read()).toEqual({
      hasUrgentSound: false,
      ...Platform.select({
        ios: { blockedChannels: null, hasBanners: true, isBatteryUnrestricted: null },
        android: { blockedChannels: ['gentle'], hasBanners: null, isBatteryUnrestricted: false },
      }),
    });
  });

  it('opens the system page of a channel', async () => {
    await adapters.deliverySettings.openChannelSettings('urgent');

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      {
        extra: {
          'android.provider.extra.APP_PACKAGE': 'com.example.valise',
          'android.provider.extra.CHANNEL_ID': 'urgent-v1',
        },
      },
    );
  });
});

describe('background tasks', () => {
  const getTasks = () => Object.fromEntries(TaskManager.defineTask.mock.calls);

  it('defines the tasks synchronously and registers the sync task', async () => {
    const registration = adapters.backgroundTasks.register({ runSync: async () => false });
    const tasks = getTasks();
    await registration;

    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith('background-sync', {
      minimumInterval: 60,
    });
    expect(await tasks['background-sync']()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  it('passes on the unmapped action that Android gives a task', async () => {
    const handleResponse = jest.fn();
    const content = { title: 'Pack', body: 'Due now', dataString: JSON.stringify(DATA) };
    const notification = { request: { identifier: 'item-1', content } };
    await adapters.backgroundTasks.register({ handleResponse });

    await getTasks()['notification-response']?.({
      data: { actionIdentifier: 'done', notification },
    });

    expect(handleResponse.mock.calls).toEqual(
      Platform.select({ ios: [], android: [[{ action: 'done', notification: NOTIFICATION }]] }),
    );
    expect(Notifications.registerTaskAsync.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['notification-response']] }),
    );
  });
});

it('registers no push token', async () => {
  expect(await adapters.pushService.register()).toBeNull();
});
