import { createEmitter } from './createEmitter';

export function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        emit(isOnline);
      }
    },
  };
}
