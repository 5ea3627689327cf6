/** Holds the handlers of the running app. Nothing runs until a test says so. */
export function createFakeBackgroundTasks({ network }) {
  let handlers = null;
  return {
    async register(taskHandlers) {
      handlers = taskHandlers;
    },
    /** Resolves with whether the task ran and succeeded. The OS runs it only with a connection. */
    runSyncTask: async () => network.isOnline() && handlers.runSync(),
    runResponseTask: async (response) => handlers?.handleResponse(response),
  };
}
