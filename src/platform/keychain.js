import * as LocalAuthentication from 'expo-local-authentication';
import * as Keychain from 'react-native-keychain';

const USERNAME = 'valise';
// iOS lists a biometric entry only after a prompt, so an unprotected marker entry records its name.
const MARKER_SUFFIX = '#marker';
const BIOMETRIC_STORAGE_TYPES = ['keychain', Keychain.STORAGE_TYPE.AES_GCM];
const UNEXPECTED_ERROR_CODES = [
  Keychain.ERROR_CODE.INTERNAL_ERROR,
  Keychain.ERROR_CODE.INVALID_PARAMETERS,
];

function getBiometricOptions(name, promptTitle) {
  return {
    service: name,
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: promptTitle },
  };
}

/**
 * Resolves with 'ok', 'cancelled' or 'unavailable'. The Android library prompts only when 5 seconds
 * have passed since any authentication, a PIN included. This prompt also authorises its read.
 */
async function confirmAndroidBiometrics(name, promptTitle) {
  if (!(await Keychain.hasGenericPassword({ service: name }))) {
    return 'unavailable';
  }
  const { success, error } = await LocalAuthentication.authenticateAsync({
    promptMessage: promptTitle,
    biometricsSecurityLevel: 'strong',
    disableDeviceFallback: true,
  });
  if (success) {
    return 'ok';
  }
  return ['user_cancel', 'app_cancel'].includes(error) ? 'cancelled' : 'unavailable';
}

export function createKeychain({ platformName, errorReporter }) {
  function reportUnexpectedError(error) {
    if (UNEXPECTED_ERROR_CODES.includes(error.code)) {
      errorReporter.report(error);
    }
  }

  async function getSecret(name) {
    const credentials = await Keychain.getGenericPassword({ service: name });
    return credentials ? credentials.password : null;
  }

  async function setSecret(name, value) {
    const result = await Keychain.setGenericPassword(USERNAME, value, {
      service: name,
      // Background tasks read the device key while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the secret "${name}"`);
    }
  }

  async function getBiometricSecret(name, promptTitle) {
    try {
      const status =
        platformName === 'android' ? await confirmAndroidBiometrics(name, promptTitle) : 'ok';
      if (status !== 'ok') {
        return { status };
      }
      const credentials = await Keychain.getGenericPassword(getBiometricOptions(name, promptTitle));
      return credentials
        ? { status: 'ok', value: credentials.password }
        : { status: 'unavailable' };
    } catch (error) {
      reportUnexpectedError(error);
      const isCancelled = error.code === Keychain.ERROR_CODE.AUTH_CANCELED;
      return { status: isCancelled ? 'cancelled' : 'unavailable' };
    }
  }

  async function setBiometricSecret(name, value, promptTitle) {
    try {
      await setSecret(name + MARKER_SUFFIX, name);
      // Android reuses the keystore key of an existing entry, even an invalidated one.
      await Keychain.resetGenericPassword({ service: name });
      const result = await Keychain.setGenericPassword(USERNAME, value, {
        ...getBiometricOptions(name, promptTitle),
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        storage: Keychain.STORAGE_TYPE.AES_GCM,
      });
      // Android can fall back to a storage that requires no authentication.
      if (BIOMETRIC_STORAGE_TYPES.includes(result.storage)) {
        return true;
      }
      await Keychain.resetGenericPassword({ service: name });
    } catch (error) {
      reportUnexpectedError(error);
    }
    return false;
  }

  async function removeSecrets(namePrefix) {
    const names = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
    for (const name of names.filter((candidate) => candidate.startsWith(namePrefix))) {
      if (name.endsWith(MARKER_SUFFIX)) {
        await Keychain.resetGenericPassword({ service: name.slice(0, -MARKER_SUFFIX.length) });
      }
      await Keychain.resetGenericPassword({ service: name });
    }
  }

  return { getSecret, setSecret, getBiometricSecret, setBiometricSecret, removeSecrets };
}
