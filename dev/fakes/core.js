import { createFakeApi } from './api';
import { createFakeAppState } from './appState';
import { createFakeAuthClient } from './authClient';
import { createFakeBiometrics } from './biometrics';
import { createFakeClock } from './clock';
import { createFakeDateTimePicker } from './dateTimePicker';
import { createFakeIdentityProvider } from './identityProvider';
import { createFakeKeychain } from './keychain';
import { createFakeNetwork } from './network';
import { createFakeShortcuts } from './shortcuts';
import { createFakeStorage } from './storage';
import {
  createFakeClipboard,
  createFakeErrorReporter,
  createFakeHaptics,
  createFakeLocale,
  createFakeScreenPrivacy,
  createFakeSystemSettings,
  createFakeSystemShare,
} from './systemServices';

const DEFAULT_ACCOUNT = {
  subject: 'user-1',
  email: 'user-1@example.com',
  displayName: 'Test User',
};

/** Fakes of every core dependency except `crypto`, which differs between Node and a browser. */
export function createFakeCore({ platformName = 'ios', nowMs, timeZone, ...overrides } = {}) {
  const network = overrides.network ?? createFakeNetwork();
  const biometrics = overrides.biometrics ?? createFakeBiometrics();
  return {
    platformName,
    appVersion: '1.0.0',
    identityProvider: createFakeIdentityProvider(DEFAULT_ACCOUNT),
    authClient: createFakeAuthClient(),
    api: createFakeApi({ network }),
    storage: createFakeStorage(),
    keychain: createFakeKeychain({ biometrics }),
    clock: createFakeClock({ nowMs, timeZone }),
    locale: createFakeLocale(),
    network,
    appState: createFakeAppState(),
    errorReporter: createFakeErrorReporter(),
    haptics: createFakeHaptics(),
    clipboard: createFakeClipboard(),
    systemShare: createFakeSystemShare(),
    systemSettings: createFakeSystemSettings(),
    biometrics,
    screenPrivacy: createFakeScreenPrivacy(),
    shortcuts: createFakeShortcuts(),
    DateTimePicker: createFakeDateTimePicker({ platformName }),
    ...overrides,
  };
}
