import { buildDocumentFields, buildItemFields } from '../../dev/recordFields';
import { createTestDevice } from '../support/createTestDevice';
import { waitUntil } from '../support/waitUntil';

/** Two phones of one account that both have a document and a task. */
async function createPhones() {
  const first = await createTestDevice();
  const { records, sync } = await first.signIn();
  await records.saveRecord('document', 'passport', buildDocumentFields());
  await records.saveRecord('item', 'task', buildItemFields({ start: '2031-03-01T10:00' }));
  await sync.run();
  const nowMs = Date.parse('2031-02-01T12:00:00Z');
  const second = await createTestDevice({ account: first.account, nowMs });
  await second.signIn();
  return [first, second];
}

async function saveOffline(device, type, id, changes) {
  device.setOnline(false);
  await device.getServices().records.saveRecord(type, id, changes);
}

async function syncInOrder(...devices) {
  for (const device of devices) {
    device.setOnline(true);
    await device.getServices().sync.run();
  }
}

const getRecord = (device, type, id) => device.getServices().recordStore.getRecord(type, id);

it('merges offline edits to different fields', async () => {
  const [first, second] = await createPhones();
  await saveOffline(first, 'document', 'passport', { title: 'Old passport' });
  await saveOffline(second, 'document', 'passport', { expiryDate: '2031-03-01' });

  await syncInOrder(first, second, first);

  const expected = { title: 'Old passport', expiryDate: '2031-03-01', isPending: false };
  expect(getRecord(first, 'document', 'passport')).toMatchObject(expected);
  expect(getRecord(second, 'document', 'passport')).toMatchObject(expected);
});

it('keeps the whole schedule of the later arrival', async () => {
  const [first, second] = await createPhones();
  await saveOffline(first, 'item', 'task', { allDay: true, start: '2031-04-01' });
  await saveOffline(second, 'item', 'task', { repeat: 'daily' });

  await syncInOrder(first, second, first);

  expect(getRecord(first, 'item', 'task')).toMatchObject({
    allDay: false,
    start: '2031-03-01T10:00',
    repeat: 'daily',
  });
});

it('lets a deletion win over an offline edit', async () => {
  const [first, second] = await createPhones();
  await saveOffline(second, 'document', 'passport', { title: 'Old passport' });
  await first.getServices().records.deleteRecord('document', 'passport');

  await syncInOrder(first, second, first);

  expect([first, second].map((device) => getRecord(device, 'document', 'passport'))).toEqual([
    null,
    null,
  ]);
});

it('does not resend a field whose response was lost over a newer value', async () => {
  const [first, second] = await createPhones();
  first.connection.dropNextResponse('saveDocument');
  await first.getServices().records.saveRecord('document', 'passport', { title: 'First' });
  await waitUntil(() => first.getServices().sync.store.getState().error !== null);
  await saveOffline(first, 'document', 'passport', { notes: 'Renew' });
  await syncInOrder(second);
  await saveOffline(second, 'document', 'passport', { title: 'Second' });

  await syncInOrder(second, first);

  expect(getRecord(first, 'document', 'passport')).toMatchObject({
    title: 'Second',
    notes: 'Renew',
    isPending: false,
  });
});

it('sends a change that was saved offline before a restart', async () => {
  const [first, second] = await createPhones();
  await saveOffline(first, 'document', 'passport', { title: 'Old passport' });
  await first.restart();

  await syncInOrder(first, second);

  expect(getRecord(second, 'document', 'passport').title).toBe('Old passport');
});

it('erases a phone that returns after the account was deleted on another (X4)', async () => {
  const [first, second] = await createPhones();
  const { user, records, reminders, notifications, storage, fileSystem } = second.getServices();
  notifications.setPermission('granted');
  await records.saveRecord('item', 'task', { reminderOffsetsMin: [5] });
  await reminders.reconcile();
  expect(notifications.listArmed()).toHaveLength(1);
  await second.stop();
  await first.getServices().session.deleteAccount();

  second.expireIdToken(2 * 24 * 60 * 60_000);
  await second.start();
  await waitUntil(() => fileSystem.callCounts.removeDirectory > 0);

  expect([...storage.rows.keys()].filter((key) => key.includes(user.id))).toEqual([]);
  expect(notifications.listArmed()).toEqual([]);
});
