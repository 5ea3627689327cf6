const STATUS_PATH = '/settings/reminders';

/** Opens Reminder status after `changeDevice(services)` has run in the page. */
function openStatusAfter(changeDevice) {
  return async ({ page, navigate, evaluate }) => {
    await evaluate(changeDevice);
    await navigate(STATUS_PATH);
    await page.getByRole('heading', { name: 'Checks' }).waitFor();
  };
}

async function simulateMissedReminders({ reminders }) {
  await reminders.reconcile();
  const missedReminders = reminders.store
    .getState()
    .pendingNotifications.slice(0, 2)
    .map(({ id, sourceType, sourceId, title, fireAt }) => {
      return { id, sourceType, sourceId, title, fireAt: fireAt - 86_400_000 };
    });
  reminders.store.setState({ missedReminders });
}

export const scenes = [
  {
    name: 'reminder-status',
    hasSmallVariant: true,
    prepare: openStatusAfter(({ reminders }) => reminders.reconcile()),
  },
  {
    name: 'reminder-status-problems',
    hasSmallVariant: true,
    prepare: openStatusAfter(({ deliverySettings, reminders }) => {
      deliverySettings.update({
        hasBanners: null,
        blockedChannels: ['quiet'],
        isBatteryUnrestricted: false,
      });
      return reminders.reconcile();
    }),
  },
  {
    name: 'reminder-status-off',
    prepare: openStatusAfter(async ({ notifications, reminders }) => {
      await notifications.clearAll();
      notifications.setPermission('denied');
      await reminders.reconcile();
    }),
  },
  {
    name: 'reminder-status-empty',
    account: 'empty',
    prepare: openStatusAfter(({ reminders }) => reminders.reconcile()),
  },
  {
    name: 'reminder-status-missed',
    path: STATUS_PATH,
    async prepare({ page, evaluate }) {
      await page.getByRole('heading', { name: 'Checks' }).waitFor();
      await evaluate(simulateMissedReminders);
    },
  },
  {
    name: 'reminder-missed-banner',
    path: '/tasks',
    prepare: ({ evaluate }) => evaluate(simulateMissedReminders),
  },
  {
    name: 'reminder-quiet-hours',
    path: '/settings',
    hasSmallVariant: true,
    prepare: ({ page }) => page.getByRole('button', { name: /Quiet hours/ }).click(),
  },
];
