import * as Network from 'expo-network';

/** Counts as online until the system says otherwise, so that nothing waits for its first answer. */
export function createNetwork({ errorReporter }) {
  const listeners = new Set();
  let isOnline = true;
  let hasReceivedEvent = false;

  // `isInternetReachable` is false on networks that block the system's probe but reach our server.
  function applyState({ isConnected }) {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      [...listeners].forEach((listener) => listener(isOnline));
    }
  }

  Network.addNetworkStateListener((state) => {
    hasReceivedEvent = true;
    applyState(state);
  });
  Network.getNetworkStateAsync()
    .then((state) => hasReceivedEvent || applyState(state))
    .catch(errorReporter.report);

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
