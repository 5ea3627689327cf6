import isEqual from 'lodash/isEqual';
import { useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../domain/time';
import { createFormat, readFormatSettings } from '../i18n/format';
import { useServices } from './useServices';

/** Creates a store that rereads the clock and locale every minute and on foreground. */
function createDeviceTimeStore({ appState, clock, locale }) {
  const listeners = new Set();
  let state = null;
  let timer;
  let unsubscribeFromAppState;

  function readState() {
    const settings = readFormatSettings({ clock, locale });
    const format = isEqual(settings, state?.settings) ? state.format : createFormat(settings);
    return { nowMs: clock.getNowMs(), settings, format };
  }

  function refresh() {
    state = readState();
    clearTimeout(timer);
    timer = setTimeout(refresh, MINUTE_MS - (state.nowMs % MINUTE_MS));
    listeners.forEach((listener) => listener());
  }

  function subscribe(listener) {
    listeners.add(listener);
    if (listeners.size === 1) {
      unsubscribeFromAppState = appState.subscribe((status) => status === 'active' && refresh());
      refresh();
    }
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        clearTimeout(timer);
        unsubscribeFromAppState();
      }
    };
  }

  return { subscribe, getState: () => (state ??= readState()) };
}

// Every mounted row shares one timer and one set of formatters.
const storesByAppState = new WeakMap();

/** Returns `selector({ nowMs, settings, format })` and re-renders when that value changes. */
export function useDeviceTime(selector) {
  const services = useServices();
  const store = getDeviceTimeStore(services);
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

function getDeviceTimeStore(services) {
  if (!storesByAppState.has(services.appState)) {
    storesByAppState.set(services.appState, createDeviceTimeStore(services));
  }
  return storesByAppState.get(services.appState);
}
