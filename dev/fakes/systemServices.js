import { countCalls } from './countCalls';

export function createFakeErrorReporter() {
  const errors = [];
  return {
    report(error) {
      errors.push(error);
    },
    errors,
  };
}

export function createFakeLocale({ languageTag = 'en-GB', is24HourClock = true } = {}) {
  return { getLanguageTag: () => languageTag, uses24HourClock: () => is24HourClock };
}

export function createFakeHaptics() {
  return countCalls({ playSuccess() {}, playSelection() {}, playWarning() {} });
}

export function createFakeClipboard() {
  const copiedTexts = [];
  return {
    async copyText(text) {
      copiedTexts.push(text);
    },
    copiedTexts,
  };
}

export function createFakeSystemShare() {
  const sharedTexts = [];
  const sharedFiles = [];
  return {
    async shareText(text) {
      sharedTexts.push(text);
    },
    async shareFile(uri, { mimeType }) {
      sharedFiles.push({ uri, mimeType });
    },
    sharedTexts,
    sharedFiles,
  };
}

export function createFakeSystemSettings() {
  return countCalls({ async openAppSettings() {} });
}

export function createFakeScreenPrivacy() {
  const reasons = new Set();
  return {
    async enable(reason) {
      reasons.add(reason);
    },
    async disable(reason) {
      reasons.delete(reason);
    },
    isEnabled: () => reasons.size > 0,
  };
}
