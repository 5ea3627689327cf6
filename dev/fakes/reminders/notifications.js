import sortBy from 'lodash/sortBy';
import { BACKGROUND_ACTIONS, NOTIFICATION_CATEGORIES } from '../../../src/domain/reminders';
import { countCalls } from '../countCalls';
import { createEmitter } from '../createEmitter';

const PENDING_LIMITS = { ios: 64, android: 500 };

/**
 * The OS's notification service. Time passes on `clock`, and every method first delivers what has
 * become due. A delivery runs no app code unless the app is in the foreground.
 */
export function createFakeNotifications({ platformName, clock, appState, backgroundTasks }) {
  const isAndroid = platformName === 'android';
  const deliveryEmitter = createEmitter();
  const responseEmitter = createEmitter();
  const requests = new Map();
  const presentedIds = new Set();
  const deliveries = [];
  const failureCounts = { schedule: 0, cancel: 0 };
  let permission = 'undetermined';
  let promptAnswer = 'granted';
  let isConfigured = false;
  let isPoweredOn = true;
  let lastResponse = null;

  const getPermissionState = () => ({
    isGranted: permission === 'granted',
    canAskAgain: permission === 'undetermined',
  });

  function deliver(notification, deliveredAtMs) {
    if (permission === 'granted') {
      // Android uses a loud fallback channel when the requested one does not exist.
      const hasSound = notification.channel !== 'quiet' || (isAndroid && !isConfigured);
      deliveries.push({ ...notification, hasSound, deliveredAtMs });
      presentedIds.add(notification.id);
      if (appState.getState() === 'active') {
        deliveryEmitter.emit();
      }
    }
  }

  function deliverDue() {
    const dueRequests = [...requests.values()].filter(
      ({ notification, isArmed }) => isArmed && notification.fireAt <= clock.getNowMs(),
    );
    if (isPoweredOn) {
      dueRequests.forEach(({ notification }) => requests.delete(notification.id));
      sortBy(dueRequests, 'notification.fireAt').forEach(({ notification }) =>
        deliver(notification, notification.fireAt),
      );
    }
  }

  function throwInjectedFailure(method) {
    if (failureCounts[method] > 0) {
      failureCounts[method] -= 1;
      throw new Error(`Injected failure in notifications.${method}`);
    }
  }

  function serialize(notification) {
    const nullField = Object.keys(notification).find((field) => notification[field] == null);
    if (nullField) {
      throw new Error(`Notification field ${nullField} is not a property list value`);
    }
    return JSON.parse(JSON.stringify(notification));
  }

  async function schedule(notification) {
    throwInjectedFailure('schedule');
    const { id, fireAt } = notification;
    if (!isAndroid && permission !== 'granted') {
      throw new Error(`Cannot schedule ${id}: permission is ${permission}`);
    }
    if (fireAt <= clock.getNowMs()) {
      if (!isAndroid) {
        throw new Error(`Cannot schedule ${id}: fireAt ${fireAt} is in the past`);
      }
      requests.delete(id);
      return;
    }
    const isOverLimit = !requests.has(id) && requests.size >= PENDING_LIMITS[platformName];
    if (isOverLimit && isAndroid) {
      throw new Error(`Cannot schedule ${id}: ${requests.size} alarms are registered`);
    }
    // iOS drops a request past its limit without an error.
    if (!isOverLimit) {
      requests.set(id, { notification: serialize(notification), isArmed: true });
    }
  }

  const methods = {
    async configure() {
      isConfigured = true;
    },
    getPermission: async () => getPermissionState(),
    async requestPermission() {
      // Android 13+ shows no prompt until a channel exists.
      if (permission === 'undetermined' && (isConfigured || !isAndroid)) {
        permission = promptAnswer;
      }
      return getPermissionState();
    },
    listPending: async () =>
      [...requests.values()].map(({ notification }) => ({ ...notification })),
    schedule,
    present: async (notification) => deliver(serialize(notification), clock.getNowMs()),
    async cancel(id) {
      throwInjectedFailure('cancel');
      requests.delete(id);
    },
    async dismiss(id) {
      presentedIds.delete(id);
    },
    async clearAll() {
      requests.clear();
      presentedIds.clear();
      lastResponse = null;
    },
    takeLastResponse() {
      const response = lastResponse;
      lastResponse = null;
      return response;
    },
    subscribeToResponses: (listener) =>
      responseEmitter.subscribe((response) => {
        lastResponse = null;
        listener(response);
      }),
    subscribeToDeliveries: deliveryEmitter.subscribe,
  };

  const controls = {
    deliverDue,
    /** Returns the notifications that will fire, soonest first. */
    listArmed: () =>
      sortBy(
        [...requests.values()]
          .filter(({ isArmed }) => isArmed)
          .map(({ notification }) => notification),
        'fireAt',
      ),
    /** Returns every notification shown so far, with `hasSound` and `deliveredAtMs`. */
    listDelivered: () => [...deliveries],
    isPresented: (id) => presentedIds.has(id),
    /** `value` is 'undetermined', 'granted' or 'denied'. */
    setPermission(value) {
      permission = value;
    },
    setPromptAnswer(value) {
      promptAnswer = value;
    },
    /** `method` is 'schedule' or 'cancel'. */
    failNextCalls(method, count) {
      failureCounts[method] = count;
    },
    /** Android cancels the alarms and keeps listing them. iOS is unaffected. */
    forceStop() {
      requests.forEach((request) => Object.assign(request, { isArmed: !isAndroid }));
    },
    powerOff() {
      isPoweredOn = false;
    },
    /** Only future notifications are restored, and none of a force-stopped app. */
    powerOn() {
      isPoweredOn = true;
      [...requests.values()]
        .filter(({ notification, isArmed }) => isArmed && notification.fireAt <= clock.getNowMs())
        .forEach(({ notification }) => requests.delete(notification.id));
    },
    /** Taps a delivered notification ('open') or one of its action buttons. */
    async respond(notification, action = 'open') {
      if (action !== 'open' && !NOTIFICATION_CATEGORIES[notification.category]?.includes(action)) {
        throw new Error(`Category ${notification.category} has no action ${action}`);
      }
      // Android keeps a notification after a press on one of its buttons.
      if (!isAndroid || action === 'open') {
        presentedIds.delete(notification.id);
      }
      const isBackgroundAction = isAndroid && BACKGROUND_ACTIONS.includes(action);
      const runsTask = isAndroid && action !== 'open' && appState.getState() !== 'active';
      const response = { action, notification };
      lastResponse = response;
      if (!isBackgroundAction) {
        appState.setState('active');
      }
      responseEmitter.emit(response);
      if (runsTask) {
        await backgroundTasks.runResponseTask(response);
      }
    },
  };

  const withDelivery = (functions) =>
    Object.fromEntries(
      Object.entries(functions).map(([name, method]) => [
        name,
        (...args) => {
          deliverDue();
          return method(...args);
        },
      ]),
    );

  return { ...countCalls(withDelivery(methods)), ...withDelivery(controls) };
}
