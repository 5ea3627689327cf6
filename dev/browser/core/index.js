import { createFakeAppState } from '../../fakes/appState';
import { createFakeBiometrics } from '../../fakes/biometrics';
import { createFakeClock } from '../../fakes/clock';
import { createFakeCore } from '../../fakes/core';
import { createFakeKeychain } from '../../fakes/keychain';
import { createFakeNetwork } from '../../fakes/network';
import { createFakeLocale } from '../../fakes/systemServices';
import { createBrowserCrypto } from './crypto';
import DateTimePicker from './DateTimePicker';
import { createBrowserStorage } from './storage';

const SECRET_PREFIX = 'keychain:';

const localStorageSecrets = {
  get: (name) => localStorage.getItem(SECRET_PREFIX + name) ?? undefined,
  set: (name, value) => localStorage.setItem(SECRET_PREFIX + name, value),
  delete: (name) => localStorage.removeItem(SECRET_PREFIX + name),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(SECRET_PREFIX))
      .map((key) => key.slice(SECRET_PREFIX.length)),
};

export function createBrowserNetwork() {
  const network = createFakeNetwork();
  const updateState = () => network.setOnline(navigator.onLine);
  updateState();
  window.addEventListener('online', updateState);
  window.addEventListener('offline', updateState);
  return network;
}

function createBrowserAppState() {
  const appState = createFakeAppState();
  document.addEventListener('visibilitychange', () =>
    appState.setState(document.hidden ? 'background' : 'active'),
  );
  return appState;
}

/** The core dependencies in a browser: its own features where it has them, otherwise fakes. */
export function createBrowserCore(entryDependencies) {
  const { timeZone, hour12 } = Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
  const biometrics = createFakeBiometrics();
  const copyText = (text) => navigator.clipboard.writeText(text);

  return createFakeCore({
    storage: createBrowserStorage(),
    keychain: createFakeKeychain({ biometrics, secrets: localStorageSecrets }),
    crypto: createBrowserCrypto(),
    clock: createFakeClock({ timeZone }),
    locale: createFakeLocale({ languageTag: navigator.language, is24HourClock: !hour12 }),
    appState: createBrowserAppState(),
    clipboard: { copyText },
    systemShare: { shareText: copyText, shareFile: async (uri) => void window.open(uri) },
    biometrics,
    DateTimePicker,
    ...entryDependencies,
  });
}
