import * as QuickActions from 'expo-quick-actions';

function toItem({ id, title, params }) {
  return { id, title, href: params?.href };
}

/** Home-screen quick actions. A press that arrives before any subscriber becomes the initial item. */
export function createShortcuts() {
  const listeners = new Set();
  let initialItem = QuickActions.initial ? toItem(QuickActions.initial) : null;

  QuickActions.addListener((action) => {
    const item = toItem(action);
    initialItem = listeners.size === 0 ? item : null;
    listeners.forEach((listener) => listener(item));
  });

  return {
    setItems: (items) =>
      QuickActions.setItems(items.map(({ id, title, href }) => ({ id, title, params: { href } }))),
    takeInitial() {
      const item = initialItem;
      initialItem = null;
      return item;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
