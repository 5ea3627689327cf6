import { useServices } from '../useServices';
import { useToast } from '../useToast';

/** Returns a function that prompts, retries or opens the system setting behind a failing check. */
export function useCheckFix() {
  const { reminders, deliverySettings, systemSettings, platformName } = useServices();
  const { showErrorToast } = useToast();

  async function applyFix(checkName) {
    const status = reminders.store.getState();
    if (checkName === 'scheduling') {
      return reminders.reconcile();
    }
    if (checkName === 'permission' && status.permission.canAskAgain) {
      return reminders.requestPermission();
    }
    if (checkName === 'battery') {
      return deliverySettings.openBatterySettings();
    }
    if (checkName === 'channels') {
      return deliverySettings.openChannelSettings(status.deliverySettings.blockedChannels[0]);
    }
    if (checkName === 'urgentSound' && platformName === 'android') {
      return deliverySettings.openChannelSettings('urgent');
    }
    return systemSettings.openAppSettings();
  }

  return (checkName) => applyFix(checkName).catch(showErrorToast);
}
