import * as Network from 'expo-network';
import { AppState } from 'react-native';

/** Counts as online until the system says otherwise, so that nothing waits for its first answer. */
export function createNetwork({ errorReporter }) {
  const listeners = new Set();
  let isOnline = true;
  let eventCount = 0;

  // `isInternetReachable` is false on networks that block the system's probe but reach our server.
  function applyState({ isConnected }) {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) {
      [...listeners].forEach((listener) => listener(isOnline));
    }
  }

  function queryState() {
    const eventCountBeforeQuery = eventCount;
    Network.getNetworkStateAsync()
      .then((state) => eventCount === eventCountBeforeQuery && applyState(state))
      .catch(errorReporter.report);
  }

  Network.addNetworkStateListener((state) => {
    eventCount += 1;
    applyState(state);
  });
  // Android reports no connection while it blocks a background app, and no event when that ends.
  AppState.addEventListener('change', (state) => state === 'active' && queryState());
  queryState();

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
