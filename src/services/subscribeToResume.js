/** Calls `listener` when the app returns to the foreground or the network comes back. */
export function subscribeToResume({ appState, network }, listener) {
  const unsubscribers = [
    appState.subscribe((state) => state === 'active' && listener()),
    network.subscribe((isOnline) => isOnline && listener()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
