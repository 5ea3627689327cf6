import { act, screen } from '@testing-library/react-native';
import { addDays, getLocalDate } from '../../src/domain/time';
import { chooseDate, choosePdf, listDocuments } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

test('a 7-day reminder for an expiry in 3 days shows a note and schedules nothing', async () => {
  const app = await launchApp({ url: '/document/form', nowMs: Date.now() });
  const { clock, notifications } = app.dependencies;
  notifications.setPermission('granted');
  const expiryDate = addDays(getLocalDate(clock.getNowMs(), clock.getTimeZone()), 3);

  await choosePdf(app, 'Work visa.pdf');
  await chooseDate('Expires', expiryDate);
  await pressControl('7 days', 'radio');

  expect(screen.getByText('That time has passed')).toBeOnTheScreen();
  expect(screen.getByText(/no reminder will be set\. Choose 1 day to get one/)).toBeOnTheScreen();

  await pressControl('Save document');

  expect(await screen.findByText('No reminder coming')).toBeOnTheScreen();
  expect(listDocuments(app)).toMatchObject([{ expiryDate, expiryReminderDays: 7 }]);
  await act(() => app.getServices().reminders.reconcile());
  expect(notifications.listArmed()).toEqual([]);
});
