import { BACKGROUND_ACTIONS } from '../../domain/reminders';

/** Registers the tasks that the OS may run with the app closed. */
export function registerBackgroundTasks({ backgroundTasks, session, errorReporter }) {
  async function runWithAccount(task) {
    try {
      const account = await session.waitForAccount();
      if (account) {
        await task(account);
      }
      return true;
    } catch (error) {
      errorReporter.report(error);
      return false;
    }
  }

  function runSync() {
    return runWithAccount(async ({ reminders, sync, sharedDocuments, uploads, files }) => {
      // The OS can end the task during a slow sync, so the local state is reconciled first.
      await reminders.reconcile();
      await sync.run();
      await reminders.reconcile();
      await sharedDocuments.waitUntilIdle();
      await Promise.all([uploads.run(), files.runMaintenance()]);
    });
  }

  function handleResponse(response) {
    return runWithAccount(async ({ notificationActions, sync }) => {
      if (BACKGROUND_ACTIONS.includes(response.action)) {
        await notificationActions.handleResponse(response);
        await sync.run();
      }
    });
  }

  backgroundTasks.register({ runSync, handleResponse }).catch(errorReporter.report);
}
