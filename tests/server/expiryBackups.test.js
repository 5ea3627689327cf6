import range from 'lodash/range';
import { OUTBOX_RETENTION_MS } from '../../functions/src/push/sendExpiryBackups';
import { DAY_MS, HOUR_MS } from '../../src/domain/time';
import { listDocuments, writeDocuments } from './support/database';
import { createTestServer, expectRefusal } from './support/testServer';

const REMINDER = { expiryDate: '2027-06-17', expiryReminderDays: 7 };
const DUE_MS = Date.parse('2027-06-10T09:00Z');

let server;
let owner;

const registerToken = (timeZone, token = 'push-token') =>
  owner.call('registerPushToken', { token, timeZone });

beforeEach(async () => {
  server = createTestServer();
  owner = await server.createUser('Olivia');
  await owner.addDocument({ ...REMINDER, docNumber: 'X1234567' }, 'passport');
  await registerToken('UTC');
});
afterEach(() => server.close());

async function sendAt(nowMs) {
  server.nowMs = nowMs;
  await server.runJob('sendExpiryBackups');
  return listDocuments(server.firestore, 'outbox');
}

test.each([
  ['Europe/Lisbon', '2027-06-10T08:00:00.000Z'],
  ['Pacific/Kiritimati', '2027-06-09T19:00:00.000Z'],
  ['Pacific/Pago_Pago', '2027-06-10T20:00:00.000Z'],
])('a data-only message is due at 09:00 in %s', async (timeZone, dueAt) => {
  await registerToken(timeZone);

  expect(await sendAt(Date.parse(dueAt) - 1)).toEqual([]);
  expect(await sendAt(Date.parse(dueAt))).toEqual([
    {
      formatVersion: 1,
      userId: owner.id,
      token: 'push-token',
      data: { documentId: 'passport', ...REMINDER },
      createdAt: dueAt,
    },
  ]);
});

test('later runs send nothing more, also after a zone change', async () => {
  const messages = await sendAt(DUE_MS);
  await registerToken('America/Denver');

  expect(await sendAt(DUE_MS + 12 * HOUR_MS)).toEqual(messages);
});

test('a run after an outage sends for a day, and not later', async () => {
  expect(await sendAt(DUE_MS + DAY_MS)).toEqual([]);
  expect(await sendAt(DUE_MS + DAY_MS - 1)).toHaveLength(1);
});

test.each([
  ['there is no push token', () => registerToken('UTC', null)],
  ['the document is deleted', () => owner.remove('document', 'passport')],
  ['the reminder is off', () => owner.save('document', 'passport', { expiryReminderDays: null })],
  ['the account is deleted', () => owner.call('deleteAccount')],
])('nothing is sent when %s', async (_, applyChange) => {
  await applyChange();

  expect(await sendAt(DUE_MS)).toEqual([]);
});

test('nothing is sent for a reminder whose time had passed when it was saved', async () => {
  server.nowMs = DUE_MS + 1;
  await owner.addDocument(REMINDER, 'visa');

  expect(await sendAt(DUE_MS + HOUR_MS)).toMatchObject([{ data: { documentId: 'passport' } }]);
});

test('more reminders than one page are all sent', async () => {
  const records = server.firestore.collection(`users/${owner.id}/records`);
  const entry = (await records.doc('document_passport').get()).data();
  const copies = range(250).map((id) => [
    `${records.path}/document_${id}`,
    { ...entry, record: { ...entry.record, id: String(id) } },
  ]);
  await writeDocuments(server.firestore, Object.fromEntries(copies));

  expect(await sendAt(DUE_MS)).toHaveLength(251);
});

test('an old message is removed and not sent again', async () => {
  await sendAt(DUE_MS);
  server.nowMs += OUTBOX_RETENTION_MS;
  await server.runJob('removeExpiredData');

  expect(await sendAt(server.nowMs)).toEqual([]);
});

test('registerPushToken refuses an unknown time zone', async () => {
  await expectRefusal(registerToken('Mars/Olympus'), 'invalid-input', { field: 'timeZone' });
});
