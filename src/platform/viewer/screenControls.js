import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';

const KEEP_AWAKE_TAG = 'documentViewer';

export function createScreenControls({ platformName }) {
  // An overlapping boost would otherwise read the raised brightness as the value to restore.
  const runExclusively = pLimit(1);
  let originalBrightness = null;

  async function boostScreen() {
    if (originalBrightness !== null) return;
    originalBrightness = await Brightness.getBrightnessAsync();
    await Promise.all([Brightness.setBrightnessAsync(1), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  }

  async function restoreScreen() {
    if (originalBrightness === null) return;
    // Android overrides the window's brightness; removing the override resumes adaptive brightness.
    const restoration =
      platformName === 'android'
        ? Brightness.restoreSystemBrightnessAsync()
        : Brightness.setBrightnessAsync(originalBrightness);
    originalBrightness = null;
    await Promise.all([restoration, deactivateKeepAwake(KEEP_AWAKE_TAG)]);
  }

  return {
    /** Raises the brightness to the maximum and keeps the screen on until `restoreScreen`. */
    boostScreen: () => runExclusively(boostScreen),
    restoreScreen: () => runExclusively(restoreScreen),
  };
}
