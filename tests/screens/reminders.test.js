import { screen, waitFor } from '@testing-library/react-native';
import { advanceTo, saveItem } from '../support/createReminderAccount';
import { launchApp } from '../support/launchApp';
import { pickValue, pressControl, resumeApp } from '../support/screenSteps';

const STATUS_PATH = '/settings/reminders';

/** Launches offline with one task that reminds at 08:00. */
function launchWithTask({ permission = 'granted', ...options }) {
  return launchApp({
    nowMs: Date.parse('2027-03-01T06:00Z'),
    timeZone: 'UTC',
    async prepare(device) {
      device.setOnline(false);
      device.dependencies.notifications.setPermission(permission);
      await saveItem(device.getServices(), 'pack', { start: '2027-03-01T08:00' });
    },
    ...options,
  });
}

describe('Reminder status', () => {
  it('shows what is scheduled and sends a test reminder', async () => {
    const { dependencies } = await launchWithTask({ url: STATUS_PATH });
    expect(await screen.findByText(/^Scheduled through 1\sMar$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /08:00.*Pack/ })).toBeOnTheScreen();

    await pressControl('Send a test reminder');
    dependencies.appState.setState('background');
    dependencies.clock.advance(5000);

    expect(dependencies.notifications.listDelivered()).toMatchObject([{ title: 'Test reminder' }]);
  });

  it('opens the battery settings and shows the result on return', async () => {
    const app = await launchWithTask({ url: STATUS_PATH, platformName: 'android' });
    const { deliverySettings } = app.dependencies;

    await pressControl('Fix: Battery use is optimised');
    deliverySettings.update({ isBatteryUnrestricted: true });
    await resumeApp(app);

    expect(deliverySettings.callCounts.openBatterySettings).toBe(1);
    expect(await screen.findByText('All good')).toBeOnTheScreen();
  });
});

describe('Tasks banner', () => {
  it('opens system settings, and is hidden with everything scheduled once allowed', async () => {
    const app = await launchWithTask({ url: '/tasks', permission: 'denied' });
    const { notifications, systemSettings } = app.dependencies;

    await pressControl('Open settings');
    notifications.setPermission('granted');
    await resumeApp(app);

    expect(systemSettings.callCounts.openAppSettings).toBe(1);
    await waitFor(() => expect(notifications.listArmed()).toHaveLength(1));
    expect(screen.queryByText('Notifications are off')).toBeNull();
  });

  it('leads to the reminders that a force-stop cancelled', async () => {
    const app = await launchWithTask({ url: '/tasks', platformName: 'android' });
    await app.restart({
      url: '/tasks',
      whileStopped({ dependencies }) {
        dependencies.notifications.forceStop();
        advanceTo(dependencies, '2027-03-02T12:00');
      },
    });

    await pressControl('Review');
    expect(await screen.findByRole('button', { name: /^08:00.*Pack/ })).toBeOnTheScreen();
    await pressControl('Clear this list');

    await waitFor(() => expect(screen.queryByText('Didn’t arrive')).toBeNull());
  });
});

it('completes a task from the Done button that launched the app', async () => {
  const app = await launchWithTask({ url: '/tasks' });

  await app.restart({
    async whileStopped({ dependencies }) {
      advanceTo(dependencies, '2027-03-01T08:01');
      const { notifications } = dependencies;
      await notifications.respond(notifications.listDelivered()[0], 'done');
    },
  });

  expect(await screen.findByText('Marked as done')).toBeOnTheScreen();
  expect(app.getServices().recordStore.getRecord('item', 'pack').state).toBe('done');
});

it('refuses empty quiet hours and applies valid ones to scheduled reminders', async () => {
  const app = await launchWithTask({ url: '/settings', platformName: 'android' });
  const { notifications } = app.dependencies;
  await pressControl(/^Quiet hours/);

  await pickValue(/^Until/, '22:00');
  expect(screen.getByText('Choose an end that differs from the start.')).toBeOnTheScreen();
  expect(app.getServices().settings.store.getState().quietEnd).toBe('07:00');
  await pickValue(/^Until/, '09:00');

  await waitFor(() => expect(notifications.listArmed()).toMatchObject([{ channel: 'quiet' }]));
});
