import {
  advanceTo,
  createReminderAccount,
  listFireTimes,
  saveDocument,
  saveItem,
} from '../../../tests/support/createReminderAccount';
import { createReminderServices } from '.';
import { getDueOccurrence, getReopenChanges } from '../../domain/recurrence';
import { createFileServices } from '../files';
import { createSharingServices } from '../sharing';
import { registerBackgroundTasks } from './backgroundTasks';

async function deliverTaskReminder(fields) {
  const account = await createReminderAccount({ platformName: 'android' });
  await saveDocument(account, 'ticket');
  await saveItem(account, 'pills', { start: '2027-03-01T08:00', repeat: 'daily', ...fields });
  advanceTo(account, '2027-03-01T08:01');
  const [notification] = account.notifications.listDelivered();
  return { account, notification };
}

const getTask = ({ recordStore }) => recordStore.getRecord('item', 'pills');
const listSnoozes = ({ notifications }) =>
  notifications.listArmed().filter(({ kind }) => kind === 'snooze');
const respond = ({ notificationActions }, action, notification) =>
  notificationActions.handleResponse({ action, notification });

it('completes once and drops the snooze when Done is delivered twice (R4)', async () => {
  const { account, notification } = await deliverTaskReminder();
  await respond(account, 'snooze', notification);

  const outcomes = await Promise.all([
    respond(account, 'done', notification),
    respond(account, 'done', notification),
  ]);

  expect(outcomes).toEqual([{ appliedAction: 'done' }, {}]);
  expect(getDueOccurrence(getTask(account))).toBe('2027-03-02T08:00');
  expect(listFireTimes(account.notifications.listArmed())[0]).toBe('2027-03-02T08:00');
});

it('keeps one snooze, 10 minutes after the first response, across a restart', async () => {
  const { account, notification } = await deliverTaskReminder();
  await respond(account, 'snooze', notification);
  advanceTo(account, '2027-03-01T08:05');

  await respond(await account.restart(), 'snooze', notification);

  expect(listFireTimes(listSnoozes(account))).toEqual(['2027-03-01T08:11']);
});

it('snoozes a snoozed reminder again', async () => {
  const { account, notification } = await deliverTaskReminder();
  await respond(account, 'snooze', notification);
  advanceTo(account, '2027-03-01T08:12');

  await respond(account, 'snooze', account.notifications.listDelivered()[1]);

  expect(listFireTimes(listSnoozes(account))).toEqual(['2027-03-01T08:22']);
});

it('does not complete a reopened task when the response is replayed', async () => {
  const { account, notification } = await deliverTaskReminder();
  await respond(account, 'done', notification);
  await account.records.saveRecord('item', 'pills', getReopenChanges(getTask(account)));

  await respond(await account.restart(), 'done', notification);

  const { recordStore } = await account.restart();
  expect(getDueOccurrence(getTask({ recordStore }))).toBe('2027-03-01T08:00');
});

it.each(['done', 'snooze'])('ignores %s for a deleted task', async (action) => {
  const { account, notification } = await deliverTaskReminder();
  await account.records.deleteRecord('item', 'pills');

  expect(await respond(account, action, notification)).toEqual({});
  expect(account.notifications.listArmed()).toEqual([]);
});

it('leaves the notification for another attempt when Done cannot be saved', async () => {
  const { account, notification } = await deliverTaskReminder();
  account.storage.setFull(true);

  await expect(respond(account, 'done', notification)).rejects.toMatchObject({
    code: 'storage-full',
  });

  expect(account.notifications.isPresented(notification.id)).toBe(true);
});

it.each([
  ['open', '/item/pills'],
  ['openDocument', '/document/viewer?id=ticket'],
])('opens one screen for a repeated %s', async (action, href) => {
  const { account, notification } = await deliverTaskReminder({ linkedDocumentId: 'ticket' });

  const outcomes = [
    await respond(account, action, notification),
    await respond(account, action, notification),
  ];

  expect(outcomes).toEqual([{ href }, {}]);
});

describe('background tasks', () => {
  async function launchHeadless(account) {
    account.appState.setState('background');
    const services = await account.restart({
      shouldWaitForLoad: false,
      features: [createFileServices, createReminderServices, createSharingServices],
    });
    registerBackgroundTasks({ ...services, session: { waitForAccount: async () => services } });
    return services;
  }

  it('completes a task and removes its notification with the app closed', async () => {
    const { account, notification } = await deliverTaskReminder({ repeat: 'none' });
    const services = await launchHeadless(account);

    await account.notifications.respond(notification, 'done');

    expect(getTask(services).state).toBe('done');
    expect(account.notifications.isPresented(notification.id)).toBe(false);
  });

  it('keeps no outcome of a button pressed with the app closed for the next launch', async () => {
    const { account, notification } = await deliverTaskReminder();
    const { notificationActions } = await launchHeadless(account);
    await account.notifications.respond(notification, 'snooze');
    const listener = jest.fn();

    notificationActions.subscribeToOutcomes(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes a revoked shared document with the app closed (S2)', async () => {
    const { account } = await deliverTaskReminder();
    const document = { id: 'owner_visa', documentId: 'visa', ownerId: 'owner', revision: 1 };
    account.api.handlers.listShared = () => ({ documents: [document], hasMore: false });
    const { recordStore, sharedDocuments } = await launchHeadless(account);
    await sharedDocuments.refresh();
    expect(recordStore.listRecords('sharedDocument')).toHaveLength(1);
    account.api.handlers.listShared = () => ({ documents: [], hasMore: false });
    account.api.handlers.listChanges = () => ({ changes: [], cursor: 0, sharedVersion: 'revoked' });

    await account.backgroundTasks.runSyncTask();

    expect(recordStore.listRecords('sharedDocument')).toEqual([]);
  });

  it('extends the schedule when the server is unavailable', async () => {
    const { account } = await deliverTaskReminder();
    await account.stop();
    advanceTo(account, '2027-06-01T00:00');
    await launchHeadless(account);

    const hasSucceeded = await account.backgroundTasks.runSyncTask();

    expect(hasSucceeded).toBe(true);
    expect(account.notifications.listArmed()).toHaveLength(200);
  });
});
