import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { DEFAULT_QUIET_HOURS } from '../domain/reminderTimes';
import { readAppValue, writeAppValue } from './storedFormat';

const SETTINGS_VALUE = 'settings';

const DEFAULT_SETTINGS = {
  defaultStyle: 'gentle',
  ...DEFAULT_QUIET_HOURS,
  appLock: false,
  appearance: 'system',
};

/** The device's settings. They belong to no account and survive sign-out. */
export function createSettingsStore({ storage }) {
  const store = createStore(() => DEFAULT_SETTINGS);
  const runExclusively = pLimit(1);

  async function load() {
    store.setState({ ...(await readAppValue(storage, SETTINGS_VALUE)) });
  }

  /** Reads before it writes, so that defaults never replace a value that failed to load. */
  function update(changes) {
    return runExclusively(async () => {
      await load();
      await writeAppValue(storage, SETTINGS_VALUE, { ...store.getState(), ...changes });
      store.setState(changes);
    });
  }

  return { store, load, update };
}
