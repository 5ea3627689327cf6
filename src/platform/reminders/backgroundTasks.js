import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { fromResponse } from './notificationFormat';

const SYNC_TASK = 'background-sync';
const RESPONSE_TASK = 'notification-response';
const SYNC_INTERVAL_MINUTES = 60;

export function createBackgroundTasks({ platformName }) {
  return {
    /**
     * Must be called while the entry module loads: a headless launch renders nothing and looks the
     * tasks up at once. Each handler resolves with whether it succeeded.
     */
    async register({ runSync, handleResponse }) {
      TaskManager.defineTask(SYNC_TASK, async () =>
        (await runSync())
          ? BackgroundTask.BackgroundTaskResult.Success
          : BackgroundTask.BackgroundTaskResult.Failed,
      );
      if (platformName === 'android') {
        TaskManager.defineTask(RESPONSE_TASK, async ({ data }) => {
          if (data?.actionIdentifier) {
            await handleResponse(fromResponse(data));
          }
        });
        await Notifications.registerTaskAsync(RESPONSE_TASK);
      }
      await BackgroundTask.registerTaskAsync(SYNC_TASK, { minimumInterval: SYNC_INTERVAL_MINUTES });
    },
  };
}
