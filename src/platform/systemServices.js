import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { AppState, Linking, Platform, Share } from 'react-native';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'image/heic': 'public.heic',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

const SHARE_SHEET_LAUNCH_TIMEOUT_MS = 1000;

/** Resolves when the app is active again, or after a timeout if it never left the foreground. */
function waitForReturn() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', finishIfActive);
    const timerId = setTimeout(
      () => finishIfActive(AppState.currentState),
      SHARE_SHEET_LAUNCH_TIMEOUT_MS,
    );

    function finishIfActive(state) {
      if (state === 'active') {
        subscription.remove();
        clearTimeout(timerId);
        resolve();
      }
    }
  });
}

export function createClipboard() {
  return { copyText: (text) => Clipboard.setStringAsync(text) };
}

export function createSystemShare() {
  return {
    async shareText(text) {
      await Share.share({ message: text });
      // Android resolves as soon as it has launched the share sheet, before the app is paused.
      if (Platform.OS === 'android') {
        await waitForReturn();
      }
    },
    shareFile: (uri, { mimeType }) =>
      Sharing.shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  };
}

export function createSystemSettings() {
  return { openAppSettings: () => Linking.openSettings() };
}
