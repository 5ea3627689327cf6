/**
 * Returns the checks of Reminder status as `{ name, isPassing }`. A null value in
 * `deliverySettings` cannot be read on this platform and yields no check.
 */
export function listReminderChecks({ permission, deliverySettings, hasFailure }) {
  const checks = [{ name: 'permission', isPassing: permission?.isGranted ?? null }];
  if (permission?.isGranted && deliverySettings !== null) {
    const { blockedChannels, hasBanners, hasUrgentSound } = deliverySettings;
    checks.push(
      { name: 'channels', isPassing: blockedChannels && blockedChannels.length === 0 },
      { name: 'banners', isPassing: hasBanners },
      { name: 'urgentSound', isPassing: hasUrgentSound },
    );
  }
  checks.push(
    { name: 'battery', isPassing: deliverySettings?.isBatteryUnrestricted ?? null },
    { name: 'scheduling', isPassing: hasFailure ? false : null },
  );
  return checks.filter(({ isPassing }) => isPassing !== null);
}
