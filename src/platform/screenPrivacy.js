import * as ScreenCapture from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

function createIosProtection() {
  let isEnabled = false;
  return async function setProtected(isProtected) {
    if (isProtected !== isEnabled) {
      isEnabled = isProtected;
      await (isProtected
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync());
    }
  };
}

/**
 * Android's protection is the secure flag of the activity's window, which a recreated activity
 * lacks. The library ignores a key that it already holds, so every call uses a new one.
 */
function createAndroidProtection() {
  let keyCount = 0;
  let activeKey = null;
  return async function setProtected(isProtected) {
    const previousKey = activeKey;
    keyCount += 1;
    activeKey = isProtected ? `privacy-${keyCount}` : null;
    await Promise.all([
      activeKey && ScreenCapture.preventScreenCaptureAsync(activeKey),
      previousKey && ScreenCapture.allowScreenCaptureAsync(previousKey),
    ]);
  };
}

/** Hides the app in the app switcher while at least one reason is enabled. */
export function createScreenPrivacy({ platformName, appState, errorReporter }) {
  const reasons = new Set();
  const setProtected =
    platformName === 'android' ? createAndroidProtection() : createIosProtection();

  // A background task has no window, and the switcher's snapshot must keep its protection.
  async function applyReasons() {
    if (appState.getState() !== 'background') {
      await setProtected(reasons.size > 0).catch(errorReporter.report);
    }
  }

  appState.subscribe((state) => state === 'active' && applyReasons());

  return {
    async enable(reason) {
      const wasProtected = reasons.size > 0;
      reasons.add(reason);
      if (!wasProtected) {
        await applyReasons();
      }
    },
    async disable(reason) {
      if (reasons.delete(reason) && reasons.size === 0) {
        await applyReasons();
      }
    },
  };
}
