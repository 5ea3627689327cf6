import { buildDocumentFields, buildItemFields } from '../../dev/recordFields';
import { createReminderServices } from '../../src/services/reminders';
import { createTestAccount } from './createTestAccount';

/** Starts the reminder services with permission granted, at `now` (a UTC wall clock). */
export async function createReminderAccount({ now = '2027-03-01T06:00', ...options } = {}) {
  const account = await createTestAccount({
    features: [createReminderServices],
    nowMs: Date.parse(`${now}Z`),
    timeZone: 'UTC',
    ...options,
  });
  account.notifications.setPermission('granted');
  await account.reminders.reconcile();
  return account;
}

/** Saves an item that reminds at its start, and schedules it. */
export async function saveItem({ records, reminders }, id, fields) {
  await records.saveRecord('item', id, buildItemFields({ reminderOffsetsMin: [0], ...fields }));
  await reminders.reconcile();
}

/** Saves a document that reminds 7 days before it expires, and schedules it. */
export async function saveDocument({ records, reminders }, id, fields) {
  await records.saveRecord(
    'document',
    id,
    buildDocumentFields({ expiryReminderDays: 7, ...fields }),
  );
  await reminders.reconcile();
}

/** Lets time pass until the UTC wall clock `now`. */
export function advanceTo({ clock }, now) {
  clock.advance(Date.parse(`${now}Z`) - clock.getNowMs());
}

export function listFireTimes(notifications) {
  return notifications.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));
}
