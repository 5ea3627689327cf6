import * as Clipboard from 'expo-clipboard';
import * as Sharing from 'expo-sharing';
import { Linking, Share } from 'react-native';

const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'image/heic': 'public.heic',
  'image/jpeg': 'public.jpeg',
  'image/png': 'public.png',
};

export function createClipboard() {
  return { copyText: (text) => Clipboard.setStringAsync(text) };
}

export function createSystemShare() {
  return {
    shareText: (text) => Share.share({ message: text }),
    shareFile: (uri, { mimeType }) =>
      Sharing.shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  };
}

export function createSystemSettings() {
  return { openAppSettings: () => Linking.openSettings() };
}
