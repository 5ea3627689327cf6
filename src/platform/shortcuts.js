import * as QuickActions from 'expo-quick-actions';
import { takeLaunchShortcut } from '../../modules/launch-shortcut';

function toItem({ id, title, params }) {
  return { id, title, href: params?.href };
}

/** Home-screen quick actions. A press that arrives before any subscriber becomes the initial item. */
export function createShortcuts({ appState, errorReporter }) {
  const listeners = new Set();
  let undeliveredAction = null;
  let deferredItems = null;

  // Android builds a shortcut from the current activity, which a background task lacks.
  async function setItems(items) {
    deferredItems = items.length > 0 && appState.getState() === 'background' ? items : null;
    if (deferredItems === null) {
      await QuickActions.setItems(
        items.map(({ id, title, href }) => ({ id, title, params: { href } })),
      );
    }
  }

  appState.subscribe((state) => {
    if (state === 'active' && deferredItems !== null) {
      setItems(deferredItems).catch(errorReporter.report);
    }
  });

  QuickActions.addListener((action) => {
    undeliveredAction = listeners.size === 0 ? action : null;
    listeners.forEach((listener) => listener(toItem(action)));
  });

  return {
    setItems,
    takeInitial() {
      const launchAction = takeLaunchShortcut();
      const action = undeliveredAction ?? launchAction;
      undeliveredAction = null;
      return action ? toItem(action) : null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
