/** Calls `listener` on reconnect and on foreground. Returns the unsubscribe function. */
export function subscribeToRetryEvents({ network, appState }, listener) {
  const unsubscribeNetwork = network.subscribe((isOnline) => isOnline && listener());
  const unsubscribeAppState = appState.subscribe((state) => state === 'active' && listener());
  return () => {
    unsubscribeNetwork();
    unsubscribeAppState();
  };
}
