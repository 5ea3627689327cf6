import { applicationId } from 'expo-application';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { CHANNELS } from './notificationFormat';

const { AndroidImportance } = Notifications;

async function readIosSettings() {
  const { ios } = await Notifications.getPermissionsAsync();
  return {
    blockedChannels: null,
    hasBanners: ios.allowsAlert ?? null,
    hasUrgentSound: ios.allowsSound ?? null,
    isBatteryUnrestricted: null,
  };
}

async function readAndroidSettings() {
  const systemChannels = await Notifications.getNotificationChannelsAsync();
  const findChannel = (channel) => systemChannels.find(({ id }) => id === CHANNELS[channel].id);
  const urgentChannel = findChannel('urgent');
  // Android 7 has no channels.
  return {
    blockedChannels: urgentChannel
      ? Object.keys(CHANNELS).filter(
          (channel) => findChannel(channel)?.importance === AndroidImportance.NONE,
        )
      : null,
    hasBanners: null,
    hasUrgentSound: urgentChannel
      ? urgentChannel.sound !== null && urgentChannel.importance >= AndroidImportance.DEFAULT
      : null,
    isBatteryUnrestricted: !(await isBatteryOptimizationEnabledAsync()),
  };
}

/** The system settings that affect delivery. A value is null where the platform lacks it. */
export function createDeliverySettings({ platformName }) {
  return {
    read: platformName === 'ios' ? readIosSettings : readAndroidSettings,

    /** Android only. */
    async openChannelSettings(channel) {
      await startActivityAsync(ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, {
        extra: {
          'android.provider.extra.APP_PACKAGE': applicationId,
          'android.provider.extra.CHANNEL_ID': CHANNELS[channel].id,
        },
      });
    },

    /** Android only. The direct exemption dialog needs a permission that Google Play restricts. */
    async openBatterySettings() {
      await startActivityAsync(ActivityAction.IGNORE_BATTERY_OPTIMIZATION_SETTINGS);
    },
  };
}
