/**
 * Calls `listener` when the app returns to the foreground or the network comes back. A system
 * overlay, such as a Face ID prompt, makes the app only inactive, so its end is not a return.
 */
export function subscribeToResume({ appState, network }, listener) {
  let isInForeground = appState.getState() === 'active';

  function handleAppStateChange(state) {
    if (state === 'background') {
      isInForeground = false;
    } else if (state === 'active' && !isInForeground) {
      isInForeground = true;
      listener();
    }
  }

  const unsubscribers = [
    appState.subscribe(handleAppStateChange),
    network.subscribe((isOnline) => isOnline && listener()),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
