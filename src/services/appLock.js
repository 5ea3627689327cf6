import { createStore } from 'zustand/vanilla';
import { AppError } from '../domain/errors';
import { MINUTE_MS } from '../domain/time';
import { i18n } from '../i18n';

const PRIVACY_REASON = 'appLock';
/** On Android, a picker or share sheet that stays open for longer counts as leaving the app. */
export const SYSTEM_PROMPT_TIMEOUT_MS = MINUTE_MS;

/**
 * Requires the device's screen lock when the app opens or returns from the background.
 * `lastResult` is the result of `biometrics.authenticate` that left the app locked, or null.
 */
export function createAppLock(context) {
  const {
    appState,
    biometrics,
    clock,
    errorReporter,
    platformName,
    screenPrivacy,
    session,
    settings,
    systemPrompts,
  } = context;
  const store = createStore(() => ({ isLocked: false, isAuthenticating: false, lastResult: null }));
  let isAuthenticated = false;
  // Set once per lock, so that a cancelled prompt does not reopen by itself.
  let isPromptDue = true;
  // The clock readings from which `SYSTEM_PROMPT_TIMEOUT_MS` counts, or null in the foreground.
  let promptStart = null;
  let unsubscribers = [];

  const readClocks = () => ({ nowMs: clock.getNowMs(), monotonicMs: clock.getMonotonicMs() });

  function isEnforced() {
    return settings.store.getState().appLock && session.store.getState().status === 'signedIn';
  }

  function updateLockState() {
    const isLocked = isEnforced() && !isAuthenticated;
    store.setState({ isLocked });
    if (isLocked && isPromptDue && appState.getState() === 'active') {
      unlock();
    }
  }

  function setAuthenticated(value) {
    isAuthenticated = value;
    isPromptDue = !value;
    // Android can deliver the result of its passcode screen before the app is active again.
    promptStart &&= readClocks();
    store.setState({ lastResult: null });
    updateLockState();
  }

  async function authenticate(promptKey) {
    if ((await biometrics.getSecurityLevel()) === 'none') {
      return 'unavailable';
    }
    return systemPrompts.run(() => biometrics.authenticate(i18n.t(promptKey)));
  }

  /** Prompts for the screen lock. Never rejects; the outcome is in `store`. */
  async function unlock() {
    if (store.getState().isAuthenticating) {
      return;
    }
    isPromptDue = false;
    store.setState({ isAuthenticating: true });
    const result = await authenticate('settings.appLock.unlockPrompt').catch((error) => {
      errorReporter.report(error);
      return 'failed';
    });
    store.setState({ isAuthenticating: false, lastResult: result });
    if (result === 'success') {
      setAuthenticated(true);
    }
  }

  /** Opens the app and turns the lock off, once a prompt has shown that it cannot work. */
  async function continueWithoutLock() {
    if (store.getState().lastResult === 'unavailable') {
      setAuthenticated(true);
      await settings.update({ appLock: false }).catch(errorReporter.report);
    }
  }

  /** Changes the setting after authentication. A cancelled prompt changes nothing. */
  async function setEnabled(isEnabled) {
    const result = await authenticate(
      `settings.appLock.${isEnabled ? 'enablePrompt' : 'disablePrompt'}`,
    );
    if (result === 'failed') {
      throw new AppError('authentication-failed', 'The screen lock prompt failed');
    }
    if (result === 'unavailable' && isEnabled) {
      throw new AppError('screen-lock-missing', 'The device has no screen lock');
    }
    if (result !== 'cancelled') {
      setAuthenticated(true);
      await settings.update({ appLock: isEnabled });
    }
  }

  /** The wall clock can be set back, and the monotonic clock pauses in deep sleep. */
  function hasPromptTimedOut() {
    const { nowMs, monotonicMs } = readClocks();
    const elapsedMs = Math.max(
      Math.abs(nowMs - promptStart.nowMs),
      monotonicMs - promptStart.monotonicMs,
    );
    return elapsedMs > SYSTEM_PROMPT_TIMEOUT_MS;
  }

  function handleAppStateChange(state) {
    // Android shows a prompt as another activity, and reports that exactly like leaving the app.
    // iOS shows it inside the app, so 'background' always means that the user has left.
    if (state === 'background' && platformName === 'android' && systemPrompts.isOpen()) {
      promptStart = readClocks();
    } else if (state === 'background') {
      setAuthenticated(false);
    } else if (state === 'active') {
      const hasTimedOut = promptStart !== null && hasPromptTimedOut();
      promptStart = null;
      if (hasTimedOut) {
        setAuthenticated(false);
      } else {
        updateLockState();
      }
    }
  }

  function applySettings() {
    if (isEnforced()) {
      screenPrivacy.enable(PRIVACY_REASON);
    } else {
      screenPrivacy.disable(PRIVACY_REASON);
    }
    updateLockState();
  }

  function handleSessionChange({ status }, previous) {
    // Signing in has just proved who the user is, unless they left before it completed.
    const hasSignedIn = previous.status === 'signedOut' && status === 'signedIn';
    isAuthenticated ||= hasSignedIn && appState.getState() !== 'background';
    applySettings();
  }

  function start() {
    unsubscribers = [
      appState.subscribe(handleAppStateChange),
      settings.store.subscribe(applySettings),
      session.store.subscribe(handleSessionChange),
    ];
    applySettings();
  }

  function stop() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  return { store, unlock, continueWithoutLock, setEnabled, start, stop };
}
