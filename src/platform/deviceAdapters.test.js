import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as QuickActions from 'expo-quick-actions';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';
import { createFakeErrorReporter } from '../../dev/fakes/systemServices';
import { createBiometrics } from './biometrics';
import { createNetwork } from './network';
import { createScreenPrivacy } from './screenPrivacy';
import { createShortcuts } from './shortcuts';
import { createSystemShare } from './systemServices';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-quick-actions', () => ({
  initial: { id: 'passport', title: 'Passport', params: { href: '/document/passport' } },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const errorReporter = createFakeErrorReporter();

beforeEach(() => jest.clearAllMocks());

describe('biometrics', () => {
  test.each([
    ['NONE', 'none'],
    ['SECRET', 'passcode'],
    ['BIOMETRIC_WEAK', 'passcode'],
    ['BIOMETRIC_STRONG', 'biometric'],
  ])('maps the level %s to %s', async (nativeLevel, expectedLevel) => {
    LocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(
      LocalAuthentication.SecurityLevel[nativeLevel],
    );
    expect(await createBiometrics().getSecurityLevel()).toBe(expectedLevel);
  });

  test.each([
    [{ success: true }, 'success'],
    [{ error: 'user_cancel' }, 'cancelled'],
    [{ error: 'lockout' }, 'failed'],
    [{ error: 'passcode_not_set' }, 'unavailable'],
  ])('maps the result %j to %s', async (nativeResult, expectedResult) => {
    LocalAuthentication.authenticateAsync.mockResolvedValue(nativeResult);
    expect(await createBiometrics().authenticate('Unlock')).toBe(expectedResult);
    expect(LocalAuthentication.authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
  });
});

describe('network', () => {
  const emitState = (state) => Network.addNetworkStateListener.mock.lastCall[0](state);

  beforeEach(() => Network.getNetworkStateAsync.mockResolvedValue({ isConnected: true }));

  test('notifies only when connectivity changes', () => {
    const listener = jest.fn();
    createNetwork({ errorReporter }).subscribe(listener);
    [true, false, false, true].forEach((isConnected) => emitState({ isConnected }));
    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('prefers an event to the older answer of its first query', async () => {
    const network = createNetwork({ errorReporter });
    emitState({ isConnected: false });
    await Network.getNetworkStateAsync();
    expect(network.isOnline()).toBe(false);
  });
});

describe('screen privacy', () => {
  const [protect, unprotect] = {
    android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
    ios: [
      ScreenCapture.enableAppSwitcherProtectionAsync,
      ScreenCapture.disableAppSwitcherProtectionAsync,
    ],
  }[Platform.OS];

  test('protects from the first reason until the last one is disabled', async () => {
    const screenPrivacy = createScreenPrivacy({ platformName: Platform.OS, errorReporter });
    await screenPrivacy.enable('appLock');
    await screenPrivacy.enable('note');
    await screenPrivacy.disable('note');
    expect(protect).toHaveBeenCalledTimes(1);
    expect(unprotect).not.toHaveBeenCalled();
    await screenPrivacy.disable('appLock');
    expect(unprotect).toHaveBeenCalledTimes(1);
  });
});

describe('shortcuts', () => {
  test('carries the route in the parameters of a quick action', () => {
    createShortcuts().setItems([{ id: 'visa', title: 'Visa', href: '/document/visa' }]);
    expect(QuickActions.setItems).toHaveBeenCalledWith([
      { id: 'visa', title: 'Visa', params: { href: '/document/visa' } },
    ]);
  });

  test('returns the launching shortcut once', () => {
    const shortcuts = createShortcuts();
    expect([shortcuts.takeInitial()?.href, shortcuts.takeInitial()]).toEqual([
      '/document/passport',
      null,
    ]);
  });

  test('keeps a press that arrives before any subscriber', () => {
    const shortcuts = createShortcuts();
    QuickActions.addListener.mock.lastCall[0]({ id: 'visa', params: { href: '/document/visa' } });
    expect(shortcuts.takeInitial().href).toBe('/document/visa');
  });
});

describe('system share', () => {
  test('passes the type of a file in the form of each platform', async () => {
    await createSystemShare().shareFile('file:///visa.pdf', { mimeType: 'application/pdf' });
    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///visa.pdf', {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
    });
  });

  test('sharing text waits on Android until the app is active again', async () => {
    const events = [];
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    jest.spyOn(AppState, 'addEventListener').mockImplementation((type, listener) => {
      setTimeout(() =>
        ['background', 'active'].forEach((state) => events.push(state) && listener(state)),
      );
      return { remove() {} };
    });
    await createSystemShare().shareText('https://example.com');
    expect(events).toEqual({ android: ['background', 'active'], ios: [] }[Platform.OS]);
  });
});
