import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { createFakeDependencies } from '../../../dev/fakes';
import { createAccountServices } from '../../../src/services/createAccountServices';
import { createFileServices } from '../../../src/services/files';
import { createReminderServices } from '../../../src/services/reminders';
import { registerBackgroundTasks } from '../../../src/services/reminders/backgroundTasks';
import { createSharingServices } from '../../../src/services/sharing';
import { createSystemPrompts } from '../../../src/services/systemPrompts';
import { createSettingsStore } from '../../../src/store/settingsStore';
import { InvariantViolation, createOracle } from './oracle';

const USER = { id: 'user-1', email: 'user-1@example.com', displayName: 'Test User' };

/** One phone: the real services on the fake OS, observed by an oracle. */
export function createDevice({ platformName, nowMs, timeZone, server }) {
  const dependencies = createFakeDependencies({ platformName, nowMs, timeZone });
  const { notifications, appState, clock, errorReporter } = dependencies;
  const oracle = createOracle(platformName);
  const state = { isPermitted: true, isForceStopped: false, isPoweredOff: false };
  let app = null;
  let checkedDeliveryCount = 0;
  Object.assign(dependencies.api.handlers, server.handlers);
  notifications.setPermission('granted');
  appState.setState('background');

  function takeDeliveries() {
    const deliveries = notifications.listDelivered().slice(checkedDeliveryCount);
    checkedDeliveryCount += deliveries.length;
    return deliveries;
  }

  async function launch() {
    const settings = createSettingsStore(dependencies);
    await settings.load();
    const context = { ...dependencies, settings, systemPrompts: createSystemPrompts() };
    const account = { user: USER, deviceId: platformName };
    const { services, stop } = createAccountServices(context, account, [
      createFileServices,
      createReminderServices,
      createSharingServices,
    ]);
    registerBackgroundTasks({ ...context, session: { waitForAccount: async () => services } });
    app = { services: { ...context, ...services }, stop };
  }

  async function kill() {
    await app?.stop();
    app = null;
  }

  function createSnapshot(records) {
    const { quietStart, quietEnd } = app.services.settings.store.getState();
    const quietHours = { quietStart, quietEnd };
    return { records, quietHours, timeZone: clock.getTimeZone(), isPermitted: state.isPermitted };
  }

  const takeSnapshot = () => createSnapshot(app.services.recordStore.state.getState().records);

  /** Starts or resumes the app, runs `task(services)`, suspends the app and checks the result. */
  async function runApp({ isForeground, isOnline }, task) {
    const isColdStart = app === null;
    const knownRecords = [];
    if (isColdStart) {
      dependencies.network.setOnline(isOnline);
      appState.setState(isForeground ? 'active' : 'background');
      await launch();
    }
    const { services } = app;
    const recordSnapshot = () =>
      services.recordStore.state.getState().isLoaded && knownRecords.push(takeSnapshot());
    const unsubscribe = services.recordStore.state.subscribe(recordSnapshot);
    recordSnapshot();
    dependencies.network.setOnline(isOnline);
    appState.setState(isForeground ? 'active' : 'background');
    state.isForceStopped = false;
    await flushMicrotasks();
    await task(services);
    await flushMicrotasks();
    notifications.failNextCalls('schedule', 0);
    notifications.failNextCalls('cancel', 0);
    appState.setState('background');
    await flushMicrotasks();
    unsubscribe();
    recordSnapshot();

    const error = errorReporter.errors.splice(0).find(({ message }) => !/^Injected/.test(message));
    if (error) {
      throw new InvariantViolation('unexpected-error', error.stack);
    }
    oracle.checkRun({
      snapshots: knownRecords,
      deliveries: takeDeliveries(),
      armedNotifications: notifications.listArmed(),
      missedReminders: services.reminders.store.getState().missedReminders,
      nowMs: clock.getNowMs(),
    });
  }

  function getOsState() {
    if (state.isForceStopped) {
      return 'forceStopped';
    }
    return state.isPermitted && !state.isPoweredOff ? 'normal' : 'refusing';
  }

  function advanceTime(durationMs) {
    const fromMs = clock.getNowMs();
    clock.advance(durationMs);
    const osState = getOsState();
    if (state.isPoweredOff) {
      notifications.powerOn();
      state.isPoweredOff = false;
    }
    oracle.checkIdlePeriod({
      fromMs,
      toMs: clock.getNowMs(),
      deliveries: takeDeliveries(),
      osState,
    });
  }

  return { platformName, dependencies, oracle, state, runApp, advanceTime, kill, takeSnapshot };
}
