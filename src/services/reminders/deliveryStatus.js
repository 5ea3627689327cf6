import { getConfigurationTexts } from './notificationContent';

/** Reads the permission and the system settings that affect delivery into `store`. */
export function createDeliveryStatus({ notifications, deliverySettings, systemPrompts }, store) {
  let isConfigured = false;

  async function refresh() {
    // Android shows no permission prompt, and ignores the channel id, until the channels exist.
    if (!isConfigured) {
      await notifications.configure(getConfigurationTexts());
      isConfigured = true;
    }
    store.setState({
      permission: await notifications.getPermission(),
      deliverySettings: await deliverySettings.read(),
    });
  }

  /** Shows the system prompt if it can still be shown. */
  async function promptForPermission() {
    await refresh();
    const { isGranted, canAskAgain } = store.getState().permission;
    if (!isGranted && canAskAgain) {
      const permission = await systemPrompts.run(() => notifications.requestPermission());
      store.setState({ permission });
    }
  }

  return { refresh, promptForPermission };
}
