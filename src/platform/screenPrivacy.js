import * as ScreenCapture from 'expo-screen-capture';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app in the app switcher while at least one reason is enabled. */
export function createScreenPrivacy({ platformName, errorReporter }) {
  const reasons = new Set();

  // Android has no switcher protection of its own; its secure window flag does that job.
  function setProtected(isProtected) {
    if (platformName === 'android') {
      return isProtected
        ? ScreenCapture.preventScreenCaptureAsync()
        : ScreenCapture.allowScreenCaptureAsync();
    }
    return isProtected
      ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }

  return {
    async enable(reason) {
      const wasProtected = reasons.size > 0;
      reasons.add(reason);
      if (!wasProtected) {
        await setProtected(true).catch(errorReporter.report);
      }
    },
    async disable(reason) {
      if (reasons.delete(reason) && reasons.size === 0) {
        await setProtected(false).catch(errorReporter.report);
      }
    },
  };
}
