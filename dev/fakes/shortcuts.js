import { countCalls } from './countCalls';
import { createEmitter } from './createEmitter';

export function createFakeShortcuts() {
  const { subscribe, emit } = createEmitter();
  let items = [];
  let initialItem = null;
  return {
    ...countCalls({
      async setItems(value) {
        items = value;
      },
      takeInitial() {
        const item = initialItem;
        initialItem = null;
        return item;
      },
      subscribe,
    }),
    getItems: () => items,
    /** Presses a shortcut while the app is running. */
    press: emit,
    /** Sets the shortcut that launches the app. */
    setInitial(item) {
      initialItem = item;
    },
  };
}
