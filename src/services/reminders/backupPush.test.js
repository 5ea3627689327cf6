import {
  advanceTo,
  createReminderAccount,
  saveDocument,
} from '../../../tests/support/createReminderAccount';

const MESSAGE = { documentId: 'passport', expiryDate: '2027-03-09', expiryReminderDays: 7 };

async function createAccountWithPassport(options) {
  const account = await createReminderAccount(options);
  await saveDocument(account, 'passport', { expiryDate: MESSAGE.expiryDate });
  return account;
}

it('adds no notification to one that fired locally', async () => {
  const account = await createAccountWithPassport();
  advanceTo(account, '2027-03-02T10:00');
  await account.restart();

  await account.pushService.emit(MESSAGE);

  expect(account.notifications.listDelivered()).toHaveLength(1);
});

it('leaves a reminder to its alarm when the push arrives first', async () => {
  const account = await createAccountWithPassport();
  advanceTo(account, '2027-03-02T08:00');

  await account.pushService.emit(MESSAGE);
  advanceTo(account, '2027-03-02T10:00');

  expect(account.notifications.listDelivered()).toMatchObject([
    { deliveredAtMs: Date.parse('2027-03-02T09:00Z') },
  ]);
});

it('notifies once for a reminder that the device missed', async () => {
  const account = await createAccountWithPassport({ platformName: 'android' });
  account.notifications.forceStop();
  advanceTo(account, '2027-03-02T15:00');
  await account.restart();

  await Promise.all([account.pushService.emit(MESSAGE), account.pushService.emit(MESSAGE)]);

  expect(account.notifications.listDelivered()).toMatchObject([
    { title: 'Passport', body: 'Expires in 7 days, on 9 Mar 2027' },
  ]);
});

it.each([{ expiryDate: '2027-03-08' }, { documentId: 'unknown' }])(
  'ignores a message with the outdated field %j',
  async (changes) => {
    const account = await createAccountWithPassport({ now: '2027-03-02T15:00' });

    await account.pushService.emit({ ...MESSAGE, ...changes });

    expect(account.notifications.listDelivered()).toEqual([]);
  },
);

it('registers the token once per zone', async () => {
  const { api, sync, clock } = await createReminderAccount();
  api.handlers.listChanges = () => ({ changes: [], cursor: 0, hasMore: false });
  api.handlers.registerPushToken = () => ({});

  for (const timeZone of ['UTC', 'UTC', 'Asia/Tokyo', 'Asia/Tokyo']) {
    clock.setTimeZone(timeZone);
    await sync.run();
  }

  expect(api.calls.filter(({ name }) => name === 'registerPushToken')).toMatchObject([
    { input: { token: 'fake-push-token', timeZone: 'UTC' } },
    { input: { token: 'fake-push-token', timeZone: 'Asia/Tokyo' } },
  ]);
});
