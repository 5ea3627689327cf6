import {
  createReminderAccount,
  saveDocument,
  saveItem,
} from '../../../tests/support/createReminderAccount';

const flight = {
  kind: 'event',
  start: '2027-07-10T17:00',
  startTimeZone: 'UTC',
  endTimeZone: 'UTC',
};

it.each([
  [{ start: '2027-03-09T14:30' }, 0, 'Due now · Today, 14:30'],
  [{ start: '2027-03-09T00:10' }, 30, 'Due in 30 min · Tomorrow, 00:10'],
  [flight, 180, 'Starts in 3 h · Today, 17:00'],
  [
    { ...flight, startTimeZone: 'America/New_York' },
    180,
    'Starts in 3 h · Today, 17:00 New York time',
  ],
  [{ start: '2027-05-20', allDay: true }, 1440, 'Due tomorrow'],
  [{ kind: 'event', start: '2027-05-20', allDay: true }, 0, 'Today, all day'],
])('describes %j as of %d minutes before it', async (fields, offsetMin, body) => {
  const account = await createReminderAccount();

  await saveItem(account, 'item', { ...fields, reminderOffsetsMin: [offsetMin] });

  expect(account.notifications.listArmed()).toMatchObject([{ title: 'Pack', body }]);
});

it('counts the days to an expiry from the day of the reminder', async () => {
  const account = await createReminderAccount();

  await saveDocument(account, 'passport', { expiryDate: '2027-09-14', expiryReminderDays: 90 });

  expect(account.notifications.listArmed()[0].body).toMatch(/^Expires in 90 days, on 14 Sep/);
});

it('hides a document number that a title contains', async () => {
  const account = await createReminderAccount();
  const passport = {
    title: 'Passport x12 345-67',
    docNumber: 'X1234567',
    expiryDate: '2027-09-14',
  };
  await saveDocument(account, 'passport', passport);

  await saveItem(account, 'renew', {
    title: 'Renew X1234567',
    start: '2027-04-01T10:00',
    linkedDocumentId: 'passport',
  });

  const titles = account.notifications.listArmed().map(({ title }) => title);
  expect(titles).toEqual(['Renew ••••', 'Passport ••••']);
});

it('offers the linked document only while it exists', async () => {
  const account = await createReminderAccount();
  await saveDocument(account, 'ticket');
  await saveItem(account, 'flight', { ...flight, linkedDocumentId: 'ticket' });
  expect(account.notifications.listArmed()).toMatchObject([{ category: 'eventWithDocument' }]);

  await account.records.deleteRecord('document', 'ticket');
  await account.reminders.reconcile();

  expect(account.notifications.listArmed()).toMatchObject([{ category: 'event' }]);
});
