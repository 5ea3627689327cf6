import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytesAsync } from 'expo-crypto';
import { Platform } from 'react-native';
import QuickCrypto from 'react-native-quick-crypto';
import { createAppState } from './appState';
import { createBiometrics } from './biometrics';
import { createCrypto, createNativeCodec } from './crypto';
import DateTimePicker from './DateTimePicker';
import { createFileAdapters } from './files';
import { createHaptics } from './haptics';
import { createKeychain } from './keychain';
import { createClock, createLocale } from './localization';
import { createReminderAdapters } from './reminders';
import { createScreenPrivacy } from './screenPrivacy';
import { createShortcuts } from './shortcuts';
import { createClipboard, createSystemSettings, createSystemShare } from './systemServices';
import { createViewerAdapters } from './viewer';

/**
 * Returns every dependency on a phone. `entryDependencies` holds those that the entry chooses:
 * `errorReporter`, `network`, `identityProvider`, `authClient` and `api`.
 */
export function createDeviceDependencies(entryDependencies) {
  const { errorReporter } = entryDependencies;
  const platformName = Platform.OS;
  const appState = createAppState();
  const core = {
    ...entryDependencies,
    platformName,
    appVersion: Constants.expoConfig.version,
    storage: AsyncStorage,
    keychain: createKeychain({ platformName, errorReporter }),
    crypto: createCrypto({
      nodeCrypto: QuickCrypto,
      Buffer: QuickCrypto.Buffer,
      getRandomBytes: getRandomBytesAsync,
      codec: createNativeCodec(QuickCrypto),
    }),
    clock: createClock(),
    locale: createLocale(),
    appState,
    haptics: createHaptics({ errorReporter }),
    clipboard: createClipboard(),
    systemShare: createSystemShare(),
    systemSettings: createSystemSettings(),
    biometrics: createBiometrics(),
    screenPrivacy: createScreenPrivacy({ platformName, appState, errorReporter }),
    shortcuts: createShortcuts({ appState, errorReporter }),
    DateTimePicker,
  };
  return {
    ...core,
    ...createFileAdapters(core),
    ...createViewerAdapters(core),
    ...createReminderAdapters(core),
  };
}
