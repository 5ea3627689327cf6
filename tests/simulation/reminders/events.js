import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { TIME_ZONES, applyRandomEdit } from './edits';

const DAY_MS = 86_400_000;
const answeredDeliveries = new WeakSet();

function openApp({ device, random }) {
  const { notifications } = device.dependencies;
  if (random.isChosen(0.1)) {
    notifications.failNextCalls(random.pickValue(['schedule', 'cancel']), 1);
  }
  return device.runApp({ isForeground: true, isOnline: random.isChosen(0.7) }, async (services) => {
    for (let count = random.getInteger(0, 3); count > 0; count -= 1) {
      await applyRandomEdit(services, random);
      await flushMicrotasks();
    }
  });
}

async function runBackgroundTask({ device }) {
  if (!device.state.isForceStopped) {
    await device.runApp({ isForeground: false, isOnline: true }, ({ backgroundTasks }) =>
      backgroundTasks.runSyncTask(),
    );
  }
}

/** Presses Done or Snooze on the latest notification, and delivers that response twice. */
async function pressAction({ device, random }) {
  const { notifications, clock } = device.dependencies;
  const delivery = notifications.listDelivered().at(-1);
  if (!delivery?.category || answeredDeliveries.has(delivery) || device.state.isForceStopped) {
    return;
  }
  answeredDeliveries.add(delivery);
  const action = delivery.category === 'task' ? random.pickValue(['done', 'snooze']) : 'snooze';
  const isForeground = device.platformName === 'ios';
  await device.runApp({ isForeground, isOnline: random.isChosen(0.7) }, async (services) => {
    if (action === 'snooze') {
      device.oracle.expectSnooze(delivery, clock.getNowMs());
    }
    await notifications.respond(delivery, action);
    const response = { action, notification: delivery };
    await services.notificationActions.handleResponse(response);
    await services.notificationActions.handleResponse(response);
    if (action === 'done') {
      device.oracle.checkCompletion(device.takeSnapshot(), delivery);
    }
  });
}

/** Sends the backups of the last few days, whether or not the device delivered their reminders. */
async function receiveBackupPushes({ device, server }) {
  const nowMs = device.dependencies.clock.getNowMs();
  const documents = server.listDocuments().filter(({ expiryDate, expiryReminderDays }) => {
    const ageMs = nowMs - Date.parse(expiryDate) + expiryReminderDays * DAY_MS;
    return expiryReminderDays !== null && ageMs > 0 && ageMs < 4 * DAY_MS;
  });
  if (documents.length > 0 && !device.state.isForceStopped) {
    await device.runApp({ isForeground: false, isOnline: true }, async ({ pushService }) => {
      for (const { id, expiryDate, expiryReminderDays } of documents) {
        await pushService.emit({ documentId: id, expiryDate, expiryReminderDays });
      }
    });
  }
}

async function changeTimeZone(context) {
  context.device.dependencies.clock.setTimeZone(context.random.pickValue(TIME_ZONES));
  if (context.random.isChosen(0.6)) {
    await openApp(context);
  }
}

function killApp({ device }) {
  return device.kill();
}

async function forceStopApp({ device }) {
  await device.kill();
  device.dependencies.notifications.forceStop();
  device.state.isForceStopped = device.platformName === 'android';
}

async function rebootDevice({ device }) {
  await device.kill();
  device.dependencies.notifications.powerOff();
  device.state.isPoweredOff = true;
}

function changePermission({ device, random }) {
  device.state.isPermitted = !device.state.isPermitted || random.isChosen(0.7);
  device.dependencies.notifications.setPermission(device.state.isPermitted ? 'granted' : 'denied');
}

const WEIGHTED_EVENTS = [
  [openApp, 10],
  [runBackgroundTask, 2],
  [pressAction, 4],
  [receiveBackupPushes, 3],
  [changeTimeZone, 3],
  [killApp, 1],
  [forceStopApp, 1],
  [rebootDevice, 1],
  [changePermission, 2],
];

/** Each event takes `{ device, server, random }`, and appears as often as its weight. */
export const EVENTS = WEIGHTED_EVENTS.flatMap(([event, weight]) => Array(weight).fill(event));
