import { readOutbox } from '../../dev/outbox';
import { createTestServer } from '../server/support/testServer';
import { advanceTo, createReminderAccount } from '../support/createReminderAccount';
import { waitUntil } from '../support/waitUntil';

const REMINDER = { title: 'Visa', expiryDate: '2027-06-17', expiryReminderDays: 7 };

let server;
let owner;
let phone;

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser('Olivia');
  const api = { call: owner.call };
  phone = await createReminderAccount({ now: '2027-06-01T12:00', api });
  await waitUntil(async () => (await server.readProfile(owner.id)).pushToken);
  await phone.sync.run();
  await owner.addDocument(REMINDER, 'visa');
});

afterEach(() => server.close());

async function sendBackups() {
  advanceTo(phone, '2027-06-10T10:00');
  server.nowMs = phone.clock.getNowMs();
  await server.runJob('sendExpiryBackups');
  await phone.pushService.deliverOutbox(await readOutbox(owner.id, server.projectId));
}

it('notifies a phone that never synced a document from another phone', async () => {
  await sendBackups();

  expect(phone.notifications.listDelivered()).toMatchObject([
    { title: 'Visa', deliveredAtMs: Date.parse('2027-06-10T10:00Z') },
  ]);
});

it('adds nothing on a phone whose own reminder fired', async () => {
  await phone.sync.run();
  await phone.reminders.reconcile();

  await sendBackups();

  expect(phone.notifications.listDelivered()).toMatchObject([
    { title: 'Visa', deliveredAtMs: Date.parse('2027-06-10T09:00Z') },
  ]);
});
