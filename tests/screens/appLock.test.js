import { act, screen, waitFor } from '@testing-library/react-native';
import { createPdfBytes } from '../../dev/fakes/files/specimens';
import { SYSTEM_PROMPT_TIMEOUT_MS } from '../../src/services/appLock';
import { advanceTo, saveItem } from '../support/createReminderAccount';
import { launchApp } from '../support/launchApp';
import { pressControl, typeText } from '../support/screenSteps';

const findLockScreen = () => screen.findByRole('heading', { name: 'Valise is locked' });

async function enableAppLock(device) {
  await device.getServices().appLock.setEnabled(true);
  device.dependencies.biometrics.setDefaultResult('cancelled');
}

async function unlockApp({ dependencies }) {
  dependencies.biometrics.queueResults('success');
  await pressControl('Unlock');
}

/** Resolves with the locked app after `action` on a task's reminder has launched it. */
async function launchFromReminder(action) {
  const app = await launchApp({
    platformName: 'ios',
    nowMs: Date.parse('2027-03-01T06:00Z'),
    timeZone: 'UTC',
    async prepare(device) {
      device.dependencies.notifications.setPermission('granted');
      await saveItem(device.getServices(), 'pack', { start: '2027-03-01T08:00' });
      await enableAppLock(device);
    },
  });
  await app.restart({
    async whileStopped({ dependencies }) {
      advanceTo(dependencies, '2027-03-01T08:01');
      const { notifications } = dependencies;
      await notifications.respond(notifications.listDelivered()[0], action);
    },
  });
  await findLockScreen();
  return app;
}

it('keeps the form text and the picked file when the app locks during the picker', async () => {
  const app = await launchApp({ url: '/document/form', prepare: enableAppLock });
  const { appState, clock, pickers } = app.dependencies;
  const bytes = await createPdfBytes();
  jest.spyOn(pickers, 'pickFiles').mockImplementation(async () => {
    appState.setState('background');
    clock.advance(SYSTEM_PROMPT_TIMEOUT_MS + 1);
    appState.setState('active');
    return [pickers.createPickedFile({ name: 'scan.pdf', bytes })];
  });
  await typeText('Title', 'Work visa');

  await pressControl('PDF');
  await findLockScreen();
  await unlockApp(app);

  expect(await screen.findByRole('button', { name: 'Remove file' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Work visa');
});

it('schedules the snooze that launched the app without an unlock', async () => {
  const { notifications } = (await launchFromReminder('snooze')).dependencies;

  await waitFor(() => expect(notifications.listArmed()).toMatchObject([{ kind: 'snooze' }]));
});

it('opens the task of the reminder that launched the app only after the unlock', async () => {
  const app = await launchFromReminder('open');
  await act(() => app.getServices().reminders.reconcile());
  expect(screen.queryByText('Pack', { includeHiddenElements: true })).toBeNull();

  await unlockApp(app);

  await waitFor(() => expect(app.getPathname()).toBe('/item/pack'));
});
