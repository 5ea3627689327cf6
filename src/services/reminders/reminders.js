import isEqual from 'lodash/isEqual';
import { hasReminderSound } from '../../domain/reminderTimes';
import { subscribeToChanges } from '../subscribeToChanges';
import { TEST_NOTIFICATION_ID, buildNotification } from './notificationContent';

/** Planning waits this long after a change, so that the screen shows the change first. */
export const PLANNING_DELAY_MS = 300;
export const RETRY_DELAY_MS = 5000;
export const TEST_DELAY_SECONDS = 5;
const MAX_RETRY_COUNT = 3;

/** Decides when the scheduler runs, and offers the reminder operations that screens use. */
export function createReminders(context, { store, scheduler, deliveryStatus }) {
  const { notifications, recordStore, settings, appState, clock, errorReporter } = context;
  let unsubscribers = [];
  let timer = null;
  let retryCount = 0;
  let isStopped = false;

  function startTimer(delayMs) {
    clearTimeout(timer);
    timer = isStopped ? null : setTimeout(() => run({ readsSystemState: false }), delayMs);
  }

  async function run(options) {
    clearTimeout(timer);
    timer = null;
    await scheduler.run(options);
    retryCount = store.getState().hasFailure ? retryCount + 1 : 0;
    if (retryCount > 0 && retryCount <= MAX_RETRY_COUNT && timer === null) {
      startTimer(RETRY_DELAY_MS);
    }
  }

  /** Reads the OS's state and applies the plan. Never rejects. */
  function reconcile() {
    return run({ readsSystemState: true });
  }

  function handleChange() {
    // In the background timers do not run, and the permission may have changed unnoticed.
    if (appState.getState() === 'active') {
      startTimer(PLANNING_DELAY_MS);
    } else {
      reconcile();
    }
  }

  function handleAppStateChange(state) {
    if (state === 'active') {
      reconcile();
    } else if (timer !== null) {
      run({ readsSystemState: false });
    }
  }

  /** Prompts only when the system still allows it. Never rejects. */
  async function requestPermission() {
    const previousPermission = store.getState().permission;
    await deliveryStatus.promptForPermission().catch(errorReporter.report);
    if (!isEqual(store.getState().permission, previousPermission)) {
      await reconcile();
    }
  }

  /** Schedules a notification in the default style through the same path as a real reminder. */
  async function sendTestReminder() {
    const fireAt = clock.getNowMs() + TEST_DELAY_SECONDS * 1000;
    const { defaultStyle: style, ...quietHours } = settings.store.getState();
    const hasSound = hasReminderSound({ style, fireAt }, quietHours, clock.getTimeZone());
    await notifications.schedule(
      buildNotification({ id: TEST_NOTIFICATION_ID, kind: 'test', fireAt, style, hasSound }),
    );
  }

  async function acknowledgeMissedReminders() {
    await scheduler.updateLog((reminderLog) =>
      reminderLog.map((record) =>
        record.state === 'missed' ? { ...record, isAcknowledged: true } : record,
      ),
    );
    store.setState({ missedReminders: [] });
  }

  function start() {
    unsubscribers = [
      subscribeToChanges(
        recordStore.state,
        ({ isLoaded, records }) => (isLoaded ? [records.item, records.document] : []),
        handleChange,
      ),
      subscribeToChanges(
        settings.store,
        (state) => [state.quietStart, state.quietEnd],
        handleChange,
      ),
      notifications.subscribeToDeliveries(handleChange),
      appState.subscribe(handleAppStateChange),
    ];
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    return scheduler.stop();
  }

  return {
    store,
    reconcile,
    requestPermission,
    sendTestReminder,
    acknowledgeMissedReminders,
    start,
    stop,
  };
}
