import { act, screen } from '@testing-library/react-native';
import { addReminder } from '../support/itemSteps';
import { launchApp } from '../support/launchApp';
import { pickValue, pressControl, typeText } from '../support/screenSteps';

test('a task created in airplane mode is saved and its reminder is scheduled locally', async () => {
  const app = await launchApp({
    url: '/tasks',
    nowMs: Date.parse('2027-01-10T14:10:00Z'),
    timeZone: 'Europe/London',
    prepare: (device) => device.setOnline(false),
  });

  await pressControl('Add task or event');
  await typeText('Title', 'Leave for the airport');
  await pickValue(/^Due time/, '15:45');
  await addReminder('15 minutes');
  await pressControl('Save task');

  expect(
    await screen.findByRole('button', { name: /^Leave for the airport, 15:45/ }),
  ).toBeOnTheScreen();
  await act(() => app.getServices().reminders.reconcile());
  expect(app.dependencies.notifications.listArmed()).toMatchObject([
    { title: 'Leave for the airport', fireAt: Date.parse('2027-01-10T15:30:00Z') },
  ]);

  await app.restart({ url: '/tasks' });
  expect(await screen.findByText('Leave for the airport')).toBeOnTheScreen();
});
