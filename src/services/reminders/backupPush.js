import isEqual from 'lodash/isEqual';
import { createLogRecord, upsertRecords } from '../../domain/reminderLog';
import { createDocumentReminder } from '../../domain/reminders';
import { reportPermanentError } from '../errorReporting';

/** Registers the push token, and notifies for a backup push whose reminder this device lacks. */
export function createBackupPush(context, { scheduler, reminders }) {
  const { pushService, api, sync, recordStore, clock, errorReporter } = context;
  let unsubscribers = [];
  let registration = null;

  async function registerToken() {
    const token = await pushService.register();
    const nextRegistration = { token, timeZone: clock.getTimeZone() };
    if (token === null || isEqual(nextRegistration, registration)) {
      return;
    }
    registration = nextRegistration;
    try {
      await api.call('registerPushToken', nextRegistration);
    } catch (error) {
      registration = null;
      throw error;
    }
  }

  function addOverdueRecord(reminderLog, { documentId, expiryDate, expiryReminderDays }) {
    const document = recordStore.getRecord('document', documentId);
    if (document?.expiryDate !== expiryDate || document.expiryReminderDays !== expiryReminderDays) {
      return reminderLog;
    }
    const reminder = createDocumentReminder(document, clock.getTimeZone());
    const isCovered = reminderLog.some(({ id, state }) => id === reminder.id && state !== 'missed');
    return isCovered
      ? reminderLog
      : upsertRecords(reminderLog, [createLogRecord(reminder, 'overdue')]);
  }

  async function handleMessage(data) {
    await sync.run();
    await reminders.reconcile();
    await scheduler.updateLog((reminderLog) => addOverdueRecord(reminderLog, data));
    await reminders.reconcile();
  }

  function handleRegistrationError(error) {
    if (error.code !== 'signed-out') {
      reportPermanentError(errorReporter, error);
    }
  }

  function start() {
    unsubscribers = [
      pushService.onReceive((data) => handleMessage(data).catch(errorReporter.report)),
      // A finished sync shows that the server is reachable, and follows every return to the app.
      sync.store.subscribe(({ status }, previousState) => {
        if (status === 'idle' && previousState.status === 'syncing') {
          registerToken().catch(handleRegistrationError);
        }
      }),
    ];
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { start, stop };
}
