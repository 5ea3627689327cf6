import { createFakeDependencies } from '../../dev/fakes';
import { MINUTE_MS } from '../domain/time';
import { SYSTEM_PROMPT_TIMEOUT_MS } from './appLock';
import { createAppServices } from './createAppServices';

let device;
let services;

const flushTimers = () => jest.advanceTimersByTimeAsync(0);
const isLocked = () => services.appLock.store.getState().isLocked;
const isEnabled = () => services.settings.store.getState().appLock;

async function restartApp() {
  await services?.stop();
  services = createAppServices(device);
  await flushTimers();
}

async function leaveAndReturn(absenceMs = 0) {
  device.appState.setState('background');
  device.clock.advance(absenceMs);
  device.appState.setState('active');
  await flushTimers();
}

async function signInOn(platformName) {
  device = createFakeDependencies({ platformName, nowMs: Date.now() });
  device.api.handlers.createProfile = () => ({});
  await restartApp();
  await services.session.signIn();
}

async function enableAppLock() {
  await services.appLock.setEnabled(true);
  device.biometrics.promptTitles.length = 0;
  device.biometrics.setDefaultResult('cancelled');
}

beforeEach(() => {
  jest.useFakeTimers();
  return signInOn('ios');
});

afterEach(async () => {
  await services?.stop();
  jest.useRealTimers();
});

describe('while off', () => {
  it('never prompts', async () => {
    await restartApp();
    await leaveAndReturn();

    expect([isLocked(), device.biometrics.promptTitles]).toEqual([false, []]);
  });

  it('turns on after one prompt and leaves the app open', async () => {
    await services.appLock.setEnabled(true);

    expect([isEnabled(), isLocked(), device.biometrics.promptTitles]).toEqual([
      true,
      false,
      ['Turn on app lock'],
    ]);
  });

  it('stays off when the prompt is cancelled', async () => {
    device.biometrics.queueResults('cancelled');

    await services.appLock.setEnabled(true);

    expect(isEnabled()).toBe(false);
  });

  it('refuses to turn on without a screen lock', async () => {
    device.biometrics.setSecurityLevel('none');

    await expect(services.appLock.setEnabled(true)).rejects.toMatchObject({
      code: 'screen-lock-missing',
    });
  });
});

describe('while on', () => {
  beforeEach(enableAppLock);

  it('is locked as soon as the session is restored', async () => {
    await services?.stop();
    services = createAppServices(device);
    const lockStates = [];
    services.session.store.subscribe(() => lockStates.push(isLocked()));

    await flushTimers();

    expect(lockStates).toEqual([true]);
  });

  it('unlocks after a successful prompt', async () => {
    device.biometrics.queueResults('success');

    await restartApp();

    expect([isLocked(), device.biometrics.promptTitles]).toEqual([false, ['Unlock Valise']]);
  });

  it('locks on entering the background, without a prompt', () => {
    device.appState.setState('background');

    expect([isLocked(), device.biometrics.promptTitles]).toEqual([true, []]);
  });

  it('does not repeat a cancelled prompt when the app becomes active again', async () => {
    await leaveAndReturn();

    device.appState.setState('inactive');
    device.appState.setState('active');
    await flushTimers();

    expect([isLocked(), device.biometrics.promptTitles.length]).toEqual([true, 1]);
  });

  it('does not lock right after sign-in', async () => {
    await services.session.signOut();
    await restartApp();

    await services.session.signIn();

    expect(isLocked()).toBe(false);
  });

  it('locks when sign-in completes after the user has left the app', async () => {
    await services.session.signOut();
    device.api.handlers.createProfile = () => device.appState.setState('background');

    await services.session.signIn();

    expect(isLocked()).toBe(true);
  });

  it('stays on when authentication fails', async () => {
    device.biometrics.queueResults('failed');

    await expect(services.appLock.setEnabled(false)).rejects.toMatchObject({
      code: 'authentication-failed',
    });
    expect(isEnabled()).toBe(true);
  });

  it('unlocks once the screen lock has been removed', async () => {
    device.biometrics.setSecurityLevel('none');
    await restartApp();

    await services.appLock.continueWithoutLock();

    expect([isLocked(), isEnabled()]).toEqual([false, false]);
  });

  it('cannot be skipped while the device has a screen lock', async () => {
    await restartApp();

    await services.appLock.continueWithoutLock();

    expect(isLocked()).toBe(true);
  });

  it('hides the app in the app switcher', () => {
    expect(device.screenPrivacy.isEnabled()).toBe(true);
  });
});

describe('during a system prompt on iOS', () => {
  beforeEach(enableAppLock);

  it('stays unlocked while the app is only inactive', async () => {
    await services.systemPrompts.run(async () => {
      device.appState.setState('inactive');
      device.clock.advance(SYSTEM_PROMPT_TIMEOUT_MS + 1);
      device.appState.setState('active');
    });

    expect(isLocked()).toBe(false);
  });

  it('locks when the user leaves the app', async () => {
    await services.systemPrompts.run(leaveAndReturn);

    expect(isLocked()).toBe(true);
  });
});

describe('during a system prompt on Android', () => {
  beforeEach(async () => {
    await signInOn('android');
    await enableAppLock();
  });

  it('stays unlocked for one minute in the background', async () => {
    await services.systemPrompts.run(() => leaveAndReturn(MINUTE_MS));

    expect(isLocked()).toBe(false);
  });

  it('locks after more than one minute in the background', async () => {
    await services.systemPrompts.run(() => leaveAndReturn(MINUTE_MS + 1));

    expect(isLocked()).toBe(true);
  });

  it('locks after the timeout although the clock was set back', async () => {
    const startMs = device.clock.getNowMs();

    await services.systemPrompts.run(async () => {
      device.appState.setState('background');
      device.clock.advance(SYSTEM_PROMPT_TIMEOUT_MS + 1);
      device.clock.setNowMs(startMs);
      device.appState.setState('active');
    });

    expect(isLocked()).toBe(true);
  });

  it('locks after the timeout although deep sleep paused the monotonic clock', async () => {
    await services.systemPrompts.run(async () => {
      device.appState.setState('background');
      device.clock.setNowMs(device.clock.getNowMs() + SYSTEM_PROMPT_TIMEOUT_MS + 1);
      device.appState.setState('active');
    });

    expect(isLocked()).toBe(true);
  });

  it('accepts a passcode that was entered after the timeout', async () => {
    let resolvePrompt;
    device.biometrics.queueResults(
      new Promise((resolve) => {
        resolvePrompt = resolve;
      }),
    );
    await leaveAndReturn();
    device.appState.setState('background');
    device.clock.advance(SYSTEM_PROMPT_TIMEOUT_MS + 1);

    resolvePrompt('success');
    await flushTimers();
    device.appState.setState('active');

    expect(isLocked()).toBe(false);
  });
});
