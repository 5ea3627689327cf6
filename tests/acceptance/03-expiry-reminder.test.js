import { act, screen } from '@testing-library/react-native';
import { chooseDate, choosePdf, listDocuments } from '../support/documentSteps';
import { launchApp } from '../support/launchApp';
import { pressControl } from '../support/screenSteps';

const REMINDER_MS = Date.parse('2027-06-11T09:00+01:00');

test('a 7-day reminder for an expiry in 8 days fires at 09:00 the next day and opens the document', async () => {
  const app = await launchApp({
    url: '/document/form',
    nowMs: Date.parse('2027-06-10T14:10+01:00'),
    timeZone: 'Europe/London',
  });
  const { clock, notifications } = app.dependencies;
  await choosePdf(app, 'Work visa.pdf');
  await chooseDate('Expires', '2027-06-18');
  await pressControl('7 days', 'radio');
  await pressControl('Save document');
  await screen.findByRole('button', { name: 'Share' });
  await act(() => app.getServices().reminders.reconcile());

  await app.restart({
    async whileStopped() {
      clock.advance(REMINDER_MS - clock.getNowMs());
      await notifications.respond(notifications.listDelivered()[0]);
    },
  });

  expect(notifications.listDelivered()).toMatchObject([
    { title: 'Work visa', body: 'Expires in 7 days, on 18 Jun 2027', deliveredAtMs: REMINDER_MS },
  ]);
  await screen.findByRole('button', { name: 'Share' });
  expect(app.getPathname()).toBe(`/document/${listDocuments(app)[0].id}`);
});
