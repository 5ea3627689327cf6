import { AppState } from 'react-native';

function normalizeState(state) {
  return state === 'active' || state === 'background' ? state : 'inactive';
}

export function createAppState() {
  return {
    getState: () => normalizeState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(normalizeState(state)),
      );
      return () => subscription.remove();
    },
  };
}
