import { act, waitFor } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/domain/time';
import { addReminder } from '../support/itemSteps';
import { launchApp } from '../support/launchApp';
import { pickValue, pressControl, typeText } from '../support/screenSteps';

test('an urgent reminder arrives with sound during quiet hours', async () => {
  const nowMs = Date.parse('2027-01-10T23:00Z');
  const app = await launchApp({
    url: '/tasks',
    nowMs,
    timeZone: 'Europe/London',
    prepare: (device) =>
      device.getServices().settings.update({ quietStart: '22:00', quietEnd: '07:00' }),
  });
  const { appState, clock, notifications } = app.dependencies;
  await pressControl('Add task or event');
  await typeText('Title', 'Call the airline');
  await pickValue(/^Due time/, '23:10');
  await addReminder('5 minutes');
  await pressControl(/^Urgent/, 'radio');
  await pressControl('Save task');
  await waitFor(() => expect(notifications.listArmed()).toHaveLength(1));

  await act(async () => appState.setState('background'));
  clock.advance(10 * MINUTE_MS);

  expect(notifications.listDelivered()).toMatchObject([
    {
      title: 'Call the airline',
      channel: 'urgent',
      hasSound: true,
      deliveredAtMs: nowMs + 5 * MINUTE_MS,
    },
  ]);
});
