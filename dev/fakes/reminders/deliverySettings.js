import { countCalls } from '../countCalls';

const DEFAULT_SETTINGS = {
  ios: {
    blockedChannels: null,
    hasBanners: true,
    hasUrgentSound: true,
    isBatteryUnrestricted: null,
  },
  android: {
    blockedChannels: [],
    hasBanners: null,
    hasUrgentSound: true,
    isBatteryUnrestricted: false,
  },
};

export function createFakeDeliverySettings({ platformName }) {
  let settings = DEFAULT_SETTINGS[platformName];

  async function openAndroidSettings() {
    if (platformName !== 'android') {
      throw new Error(`Intents are unavailable on ${platformName}`);
    }
  }

  return {
    ...countCalls({
      read: async () => settings,
      openChannelSettings: openAndroidSettings,
      openBatterySettings: openAndroidSettings,
    }),
    update(changes) {
      settings = { ...settings, ...changes };
    },
  };
}
