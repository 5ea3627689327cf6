import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as QuickActions from 'expo-quick-actions';
import * as ScreenCapture from 'expo-screen-capture';
import * as Sharing from 'expo-sharing';
import { AppState, Platform, Share } from 'react-native';
import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeErrorReporter } from '../../dev/fakes/systemServices';
import { takeLaunchShortcut } from '../../modules/launch-shortcut';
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
  addListener: jest.fn(),
  setItems: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
jest.mock('../../modules/launch-shortcut', () => ({ takeLaunchShortcut: jest.fn(() => null) }));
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
    [{ error: 'not_available' }, 'failed'],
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

  test('is online again on foreground although no event said so', async () => {
    const network = createNetwork({ errorReporter });
    emitState({ isConnected: false });
    AppState.addEventListener.mock.lastCall[1]('active');
    await Network.getNetworkStateAsync();
    expect(network.isOnline()).toBe(true);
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

  let appState;
  let screenPrivacy;

  beforeEach(() => {
    appState = createFakeAppState();
    screenPrivacy = createScreenPrivacy({ platformName: Platform.OS, appState, errorReporter });
  });

  test('protects from the first reason until the last one is disabled', async () => {
    await screenPrivacy.enable('appLock');
    await screenPrivacy.enable('note');
    await screenPrivacy.disable('note');
    expect(protect).toHaveBeenCalledTimes(1);
    expect(unprotect).not.toHaveBeenCalled();
    await screenPrivacy.disable('appLock');
    expect(unprotect).toHaveBeenCalledTimes(1);
  });

  test('protects the window that opens after a start in the background', async () => {
    appState.setState('background');
    await screenPrivacy.enable('appLock');
    expect(protect).not.toHaveBeenCalled();
    appState.setState('active');
    expect(protect).toHaveBeenCalledTimes(1);
  });

  test('protects a recreated Android activity under a new key', async () => {
    await screenPrivacy.enable('appLock');
    appState.setState('background');
    appState.setState('active');
    const distinctArguments = new Set(protect.mock.calls.flat());
    expect(distinctArguments.size).toBe({ android: 2, ios: 1 }[Platform.OS]);
  });
});

describe('shortcuts', () => {
  const VISA_ITEM = { id: 'visa', title: 'Visa', href: '/document/visa' };
  const VISA_ACTION = { id: 'visa', title: 'Visa', params: { href: '/document/visa' } };
  let appState;
  let shortcuts;

  beforeEach(() => {
    appState = createFakeAppState();
    shortcuts = createShortcuts({ appState, errorReporter });
  });

  test('carries the route in the parameters of a quick action', async () => {
    await shortcuts.setItems([VISA_ITEM]);
    expect(QuickActions.setItems).toHaveBeenCalledWith([VISA_ACTION]);
  });

  test('publishes the items of a background task on foreground', async () => {
    appState.setState('background');
    await shortcuts.setItems([VISA_ITEM]);
    expect(QuickActions.setItems).not.toHaveBeenCalled();
    appState.setState('active');
    expect(QuickActions.setItems).toHaveBeenCalledWith([VISA_ACTION]);
  });

  test('clears at once in the background and drops the deferred items', async () => {
    appState.setState('background');
    await shortcuts.setItems([VISA_ITEM]);
    await shortcuts.setItems([]);
    appState.setState('active');
    expect(QuickActions.setItems.mock.calls).toEqual([[[]]]);
  });

  test('returns a shortcut that opened the window after JavaScript had started', () => {
    takeLaunchShortcut.mockReturnValueOnce(VISA_ACTION);
    expect(shortcuts.takeInitial()).toEqual(VISA_ITEM);
  });

  test('returns a press that arrived before any subscriber, once', () => {
    QuickActions.addListener.mock.lastCall[0](VISA_ACTION);
    expect([shortcuts.takeInitial(), shortcuts.takeInitial()]).toEqual([VISA_ITEM, null]);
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
