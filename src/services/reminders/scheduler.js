import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import pLimit from 'p-limit';
import { MAX_PENDING_COUNTS, planNotifications } from '../../domain/notificationPlan';
import { applyOutcome, getRecordFireMs, refreshLog } from '../../domain/reminderLog';
import { isOccurrenceOpen } from '../../domain/reminders';
import { TEST_NOTIFICATION_ID, createNotificationBuilder } from './notificationContent';
import { reconcileNotifications } from './reconcileNotifications';
import { createReminderLogStore } from './reminderLogStore';

/** Keeps the OS's pending notifications and the reminder log in step with the records. */
export function createScheduler(context, { store, deliveryStatus }) {
  const { notifications, recordStore, settings, clock, platformName, errorReporter } = context;
  const logStore = createReminderLogStore(context);
  const buildNotifications = createNotificationBuilder(context);
  const runExclusively = pLimit(1);
  const abortController = new AbortController();
  const { signal } = abortController;
  // What the OS lists, or null when it must be asked.
  let cachedNotifications = null;
  // A force-stop cancels alarms that Android still lists, and only a cold start follows one.
  let isAlarmStateUnknown = true;

  async function listNotifications(readsSystemState) {
    if (readsSystemState || cachedNotifications === null) {
      await deliveryStatus.refresh();
    } else if (cachedNotifications.every(({ fireAt }) => fireAt > clock.getNowMs())) {
      return cachedNotifications;
    }
    return (await notifications.listPending()).filter(({ id }) => id !== TEST_NOTIFICATION_ID);
  }

  function isSourceUnreadable({ sourceType, sourceId }) {
    return recordStore.state.getState().unreadableIds[sourceType]?.has(sourceId) ?? false;
  }

  function buildPlan(reminderLog, nowMs, maxPendingCount) {
    const timeZone = clock.getTimeZone();
    const plan = planNotifications({
      items: recordStore.listRecords('item'),
      documents: recordStore.listRecords('document'),
      reminderLog,
      settings: settings.store.getState(),
      timeZone,
      nowMs,
      maxPendingCount,
    });
    return buildNotifications(plan, timeZone);
  }

  function listMissedReminders(reminderLog) {
    return reminderLog
      .filter(({ state, isAcknowledged }) => state === 'missed' && !isAcknowledged)
      .flatMap((record) => {
        const source = recordStore.getRecord(record.sourceType, record.sourceId);
        const fireAt = getRecordFireMs(record);
        return isOccurrenceOpen(record, source) ? { ...record, fireAt, title: source.title } : [];
      });
  }

  async function applyPlan(readsSystemState) {
    const storedLog = await logStore.read();
    const listedNotifications = await listNotifications(readsSystemState);
    cachedNotifications = null;
    const nowMs = clock.getNowMs();
    const reminderLog = refreshLog(storedLog, listedNotifications, nowMs);
    const [protectedNotifications, managedNotifications] = partition(
      listedNotifications,
      isSourceUnreadable,
    );
    const maxPendingCount = MAX_PENDING_COUNTS[platformName] - protectedNotifications.length;
    const plannedNotifications = buildPlan(reminderLog, nowMs, maxPendingCount);
    const outcome = await reconcileNotifications(context, {
      plannedNotifications,
      listedNotifications: managedNotifications,
      maxPendingCount,
      isPermitted: store.getState().permission.isGranted,
      isAlarmStateUnknown,
      signal,
    });
    if (signal.aborted) {
      return;
    }
    const pendingNotifications = [...protectedNotifications, ...outcome.pendingNotifications];
    const nextLog = applyOutcome(reminderLog, {
      ...outcome,
      plannedNotifications,
      pendingNotifications,
    });
    const hasFailure = outcome.failureCount > 0;
    if (!hasFailure) {
      cachedNotifications = pendingNotifications;
      isAlarmStateUnknown &&= !store.getState().permission.isGranted;
    }
    await logStore.write(nextLog);
    store.setState({
      isReady: true,
      hasFailure,
      hasPlannedReminders: plannedNotifications.length > 0,
      pendingNotifications: sortBy(pendingNotifications, 'fireAt'),
      missedReminders: sortBy(listMissedReminders(nextLog), 'fireAt'),
    });
    // A reminder that was presented at once has freed its slot in the plan.
    if (outcome.presentedNotifications.some(({ sourceId }) => sourceId)) {
      await applyPlan(false);
    }
  }

  async function runWhenLoaded(task) {
    await recordStore.waitUntilLoaded();
    return runExclusively(() => (signal.aborted ? undefined : task()));
  }

  /**
   * Resolves after a run that started no earlier than this call. Never rejects. Without
   * `readsSystemState`, a run that finds no difference makes no native call.
   */
  function run({ readsSystemState }) {
    return runWhenLoaded(() =>
      applyPlan(readsSystemState).catch((error) => {
        errorReporter.report(error);
        store.setState({ isReady: true, hasFailure: true });
      }),
    );
  }

  /** Replaces the log with `getNextLog(log)`, between runs. */
  function updateLog(getNextLog) {
    return runWhenLoaded(async () => logStore.write(await getNextLog(await logStore.read())));
  }

  /** Resolves once no native call is in flight, so that sign-out can clear the notifications. */
  function stop() {
    abortController.abort();
    return runExclusively(() => undefined);
  }

  return { run, updateLog, stop };
}
