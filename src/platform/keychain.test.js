import * as LocalAuthentication from 'expo-local-authentication';
import * as Keychain from 'react-native-keychain';
import { createFakeErrorReporter } from '../../dev/fakes/systemServices';
import { createKeychain } from './keychain';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(),
  hasGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  getAllGenericPasswordServices: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const errorReporter = createFakeErrorReporter();
const keychain = createKeychain({ platformName: 'ios', errorReporter });

beforeEach(() => jest.resetAllMocks());

test('stores a secret that background tasks can read and that never leaves the device', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'keychain' });
  await keychain.setSecret('valise/user/key', 'secret');
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('valise', 'secret', {
    service: 'valise/user/key',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects when a secret is not stored', async () => {
  Keychain.setGenericPassword.mockResolvedValue(false);
  await expect(keychain.setSecret('name', 'secret')).rejects.toThrow('did not store');
});

test('returns null for a missing secret', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);
  expect(await keychain.getSecret('name')).toBeNull();
});

test('does not mistake a read error for a missing secret', async () => {
  Keychain.getGenericPassword.mockRejectedValue(new Error('Keystore is locked'));
  await expect(keychain.getSecret('name')).rejects.toThrow('Keystore is locked');
});

test('stores a biometric secret behind the currently enrolled biometrics', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'KeystoreAESGCM' });
  expect(await keychain.setBiometricSecret('name', 'secret', 'Lock note')).toBe(true);
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith('valise', 'secret', {
    service: 'name',
    accessControl: 'BiometryCurrentSet',
    accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
    storage: 'KeystoreAESGCM',
    authenticationPrompt: { title: 'Lock note' },
  });
});

test('removes a biometric secret that was stored without authentication', async () => {
  Keychain.setGenericPassword.mockResolvedValue({ storage: 'KeystoreAESGCM_NoAuth' });
  expect(await keychain.setBiometricSecret('name', 'secret', 'Lock note')).toBe(false);
  expect(Keychain.resetGenericPassword.mock.invocationCallOrder.at(-1)).toBeGreaterThan(
    Keychain.setGenericPassword.mock.invocationCallOrder.at(-1),
  );
  expect(Keychain.resetGenericPassword).toHaveBeenLastCalledWith({ service: 'name' });
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'unavailable'],
  ['E_BIOMETRIC_LOCKOUT', 'unavailable'],
])('reports a biometric read that fails with %s as %s', async (code, status) => {
  Keychain.getGenericPassword.mockRejectedValue(Object.assign(new Error(code), { code }));
  expect(await keychain.getBiometricSecret('name', 'Unlock note')).toEqual({ status });
});

test('removes only the secrets with the prefix', async () => {
  Keychain.getAllGenericPasswordServices.mockResolvedValue(['valise/a/key', 'valise/b/key']);
  await keychain.removeSecrets('valise/a/');
  expect(Keychain.resetGenericPassword.mock.calls).toEqual([[{ service: 'valise/a/key' }]]);
});

test('removes a biometric secret without the prompt that listing it needs on iOS', async () => {
  const accessControls = new Map();
  Keychain.setGenericPassword.mockImplementation(async (_username, _password, options) => {
    accessControls.set(options.service, options.accessControl);
    return { storage: 'keychain' };
  });
  Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
    accessControls.delete(service),
  );
  Keychain.getAllGenericPasswordServices.mockImplementation(async (options) => {
    if (!options?.skipUIAuth) {
      throw new Error('The user cancelled the prompt');
    }
    return [...accessControls.keys()].filter((service) => !accessControls.get(service));
  });
  await keychain.setBiometricSecret('valise/a/note', 'secret', 'Lock note');
  await keychain.removeSecrets('valise/a/');
  expect([...accessControls.keys()]).toEqual([]);
});

describe('on Android', () => {
  const androidKeychain = createKeychain({ platformName: 'android', errorReporter });
  const readSecret = () => androidKeychain.getBiometricSecret('name', 'Unlock note');

  // The keystore answers without a prompt for 5 seconds after any authentication, a PIN included.
  beforeEach(() => {
    Keychain.hasGenericPassword.mockResolvedValue(true);
    Keychain.getGenericPassword.mockResolvedValue({ password: 'secret' });
  });

  test('returns a biometric secret after a strong biometric without passcode fallback', async () => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: true });
    expect(await readSecret()).toEqual({ status: 'ok', value: 'secret' });
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Unlock note',
      biometricsSecurityLevel: 'strong',
      disableDeviceFallback: true,
    });
  });

  test.each([
    ['user_cancel', 'cancelled'],
    ['lockout', 'unavailable'],
  ])('withholds a biometric secret when the prompt ends with %s', async (error, status) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await readSecret()).toEqual({ status });
  });

  test('shows no prompt for a missing biometric secret', async () => {
    Keychain.hasGenericPassword.mockResolvedValue(false);
    expect(await readSecret()).toEqual({ status: 'unavailable' });
    expect(LocalAuthentication.authenticateAsync).not.toHaveBeenCalled();
  });

  test('replaces a biometric secret whose keystore key is invalidated (N4)', async () => {
    const invalidatedServices = new Set(['name']);
    Keychain.resetGenericPassword.mockImplementation(async ({ service }) =>
      invalidatedServices.delete(service),
    );
    Keychain.setGenericPassword.mockImplementation(async (_username, _password, { service }) => {
      if (invalidatedServices.has(service)) {
        throw Object.assign(new Error('Key invalidated'), { code: 'E_AUTH_INVALIDATED' });
      }
      return { storage: 'KeystoreAESGCM' };
    });
    expect(await androidKeychain.setBiometricSecret('name', 'secret', 'Lock note')).toBe(true);
  });
});
