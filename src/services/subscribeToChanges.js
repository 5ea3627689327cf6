import { shallow } from 'zustand/vanilla/shallow';

/** Calls `listener` when an element of the array `selectValues(state)` of `store` changes. */
export function subscribeToChanges(store, selectValues, listener) {
  return store.subscribe((state, previousState) => {
    if (!shallow(selectValues(state), selectValues(previousState))) {
      listener();
    }
  });
}
