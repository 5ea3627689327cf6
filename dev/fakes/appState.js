import { createEmitter } from './createEmitter';

export function createFakeAppState() {
  const { subscribe, emit } = createEmitter();
  let state = 'active';
  return {
    getState: () => state,
    subscribe,
    setState(value) {
      if (value !== state) {
        state = value;
        emit(state);
      }
    },
  };
}
