import { buildItemFields } from '../../../dev/recordFields';
import {
  advanceTo,
  createReminderAccount,
  listFireTimes,
  saveDocument,
  saveItem,
} from '../../../tests/support/createReminderAccount';
import { PLANNING_DELAY_MS, RETRY_DELAY_MS } from './reminders';

const START = '2027-03-01T08:00';

const finishPlanning = () => jest.advanceTimersByTimeAsync(PLANNING_DELAY_MS);
const listArmedTimes = ({ notifications }) => listFireTimes(notifications.listArmed());
const listDeliveredTimes = ({ notifications }) => listFireTimes(notifications.listDelivered());

async function relaunch(account) {
  const relaunchedAccount = await account.restart();
  await finishPlanning();
  return relaunchedAccount;
}

async function resumeApp({ appState }) {
  appState.setState('background');
  appState.setState('active');
  await jest.advanceTimersByTimeAsync(0);
}

/** Returns the native calls that `task` and the planning after it make. */
async function countNativeCalls({ notifications }, task) {
  const previousCounts = { ...notifications.callCounts };
  await task();
  await finishPlanning();
  return Object.fromEntries(
    Object.entries(notifications.callCounts)
      .map(([method, count]) => [method, count - previousCounts[method]])
      .filter(([, count]) => count > 0),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['ios', 'android'])('delivery on %s', (platformName) => {
  it('delivers a daily event on five days with the app closed (R1)', async () => {
    const account = await createReminderAccount({ platformName });
    await saveItem(account, 'run', {
      kind: 'event',
      start: '2027-03-01T07:30',
      startTimeZone: 'UTC',
      endTimeZone: 'UTC',
      repeat: 'daily',
    });
    await account.stop();

    advanceTo(account, '2027-03-06T06:00');

    expect(listDeliveredTimes(account)).toEqual(
      [1, 2, 3, 4, 5].map((day) => `2027-03-0${day}T07:30`),
    );
  });

  it('has exactly three reminders armed after a force-stop and each launch (R3)', async () => {
    let account = await createReminderAccount({ platformName });
    await saveItem(account, 'pack', { start: START, reminderOffsetsMin: [0, 5, 60] });
    account.notifications.forceStop();

    account = await relaunch(account);
    expect(account.notifications.listArmed()).toHaveLength(3);
    account = await relaunch(account);
    expect(account.notifications.listArmed()).toHaveLength(3);
  });

  it('schedules everything once a denied permission is granted', async () => {
    const account = await createReminderAccount({ platformName });
    account.notifications.setPermission('denied');
    await saveItem(account, 'pack', { start: START });
    expect(listArmedTimes(account)).toEqual([]);

    account.notifications.setPermission('granted');
    await resumeApp(account);

    expect([
      listArmedTimes(account),
      account.errorReporter.errors.filter(({ code }) => !code),
    ]).toEqual([[START], []]);
  });

  it('prompts once for permission and then schedules', async () => {
    const account = await createReminderAccount({ platformName });
    account.notifications.setPermission('undetermined');
    await saveItem(account, 'pack', { start: START });

    await account.reminders.requestPermission();
    await account.reminders.requestPermission();

    expect(account.notifications.callCounts.requestPermission).toBe(1);
    expect(listArmedTimes(account)).toEqual([START]);
  });
});

describe('changes', () => {
  it('makes no native call until the screen has shown a save', async () => {
    const account = await createReminderAccount();
    const fields = buildItemFields({ start: START, reminderOffsetsMin: [0] });

    await account.records.saveRecord('item', 'pack', fields);
    expect(listArmedTimes(account)).toEqual([]);
    await finishPlanning();

    expect(listArmedTimes(account)).toEqual([START]);
  });

  it('schedules a save at once when the app leaves the foreground', async () => {
    const account = await createReminderAccount();
    const fields = buildItemFields({ start: START, reminderOffsetsMin: [0] });
    await account.records.saveRecord('item', 'pack', fields);

    account.appState.setState('inactive');
    await jest.advanceTimersByTimeAsync(0);

    expect(listArmedTimes(account)).toEqual([START]);
  });

  it.each([
    [{ tags: ['trip'] }, {}],
    [{ title: 'Pack the bags' }, { schedule: 1 }],
    [{ start: '2027-03-01T09:00' }, { cancel: 1, schedule: 1 }],
    [{ state: 'done' }, { cancel: 1 }],
  ])('answers the change %j with the native calls %j', async (changes, expectedCalls) => {
    const account = await createReminderAccount();
    await saveItem(account, 'pack', { start: START });
    await saveItem(account, 'other', { start: START, reminderOffsetsMin: [0, 5, 60] });

    const calls = await countNativeCalls(account, () =>
      account.records.saveRecord('item', 'pack', changes),
    );

    expect(calls).toEqual(expectedCalls);
  });

  it('silences existing gentle reminders when quiet hours are set (R5)', async () => {
    const account = await createReminderAccount();
    await account.settings.update({ quietStart: null, quietEnd: null });
    await saveItem(account, 'gentle', { start: '2027-03-02T03:00' });
    await saveItem(account, 'urgent', { start: '2027-03-02T03:01', reminderStyle: 'urgent' });

    await account.settings.update({ quietStart: '22:00', quietEnd: '07:00' });
    await finishPlanning();
    advanceTo(account, '2027-03-02T04:00');

    expect(account.notifications.listDelivered()).toMatchObject([
      { sourceId: 'gentle', hasSound: false },
      { sourceId: 'urgent', hasSound: true },
    ]);
  });

  it('moves a daily task to the new zone when the app resumes (R8)', async () => {
    const account = await createReminderAccount({
      now: '2027-06-09T08:00',
      timeZone: 'Europe/Lisbon',
    });
    await saveItem(account, 'pills', { start: '2027-06-01T08:00', repeat: 'daily' });

    account.clock.setTimeZone('Asia/Tokyo');
    await resumeApp(account);

    expect(listArmedTimes(account)[0]).toBe('2027-06-09T23:00');
  });

  it('stays within 60 pending notifications on iOS (R2)', async () => {
    const account = await createReminderAccount({ platformName: 'ios' });
    await saveDocument(account, 'passport', { expiryDate: '2027-09-24' });
    for (let day = 30; day > 0; day -= 1) {
      const start = `2027-04-${String(day).padStart(2, '0')}T10:00`;
      await saveItem(account, `task-${day}`, { start, reminderOffsetsMin: [0, 10, 60] });
    }

    const armedNotifications = account.notifications.listArmed();

    expect(armedNotifications).toHaveLength(60);
    expect([armedNotifications[0].sourceId, armedNotifications[59].sourceId]).toEqual([
      'task-1',
      'passport',
    ]);
    expect(armedNotifications.filter(({ sourceId }) => !sourceId)).toHaveLength(1);
  });

  it('delivers again after a wrong clock is corrected', async () => {
    const account = await createReminderAccount();
    await saveItem(account, 'pack', { start: '2027-03-02T08:00' });
    advanceTo(account, '2027-03-03T00:00');
    await resumeApp(account);

    account.clock.setNowMs(Date.parse('2027-03-01T06:00Z'));
    await resumeApp(account);

    expect(listArmedTimes(account)).toEqual(['2027-03-02T08:00']);
  });

  it('keeps a test reminder through a reconciliation', async () => {
    const account = await createReminderAccount();

    await account.reminders.sendTestReminder();
    await account.reminders.reconcile();
    account.clock.advance(5000);

    expect(account.notifications.listDelivered()).toMatchObject([{ title: 'Test reminder' }]);
  });
});

describe('after a force-stop on Android', () => {
  async function relaunchAt(now) {
    const account = await createReminderAccount({ platformName: 'android' });
    await saveItem(account, 'pack', { start: START });
    account.notifications.forceStop();
    advanceTo(account, now);
    return relaunch(account);
  }

  it('delivers a recent reminder late, once', async () => {
    const account = await relaunch(await relaunchAt('2027-03-01T08:30'));

    expect(account.notifications.listDelivered()).toMatchObject([
      { body: 'Overdue · Today, 08:00' },
    ]);
  });

  it('lists an older reminder as missed until the user clears it', async () => {
    const account = await relaunchAt('2027-03-02T08:00');
    expect(account.reminders.store.getState().missedReminders).toMatchObject([{ title: 'Pack' }]);

    await account.reminders.acknowledgeMissedReminders();
    const { reminders, notifications } = await relaunch(account);

    expect([reminders.store.getState().missedReminders, notifications.listDelivered()]).toEqual([
      [],
      [],
    ]);
  });
});

describe('faults', () => {
  it('cancels nothing when the app is killed before items have loaded (X1)', async () => {
    const account = await createReminderAccount();
    await saveItem(account, 'pack', { start: START });
    await saveDocument(account, 'passport', { expiryDate: '2027-09-01' });
    let releaseRead;
    const blockedRead = new Promise((resolve) => {
      releaseRead = resolve;
    });
    account.storage.interceptReads((key) => key.includes('/item/') && blockedRead);

    const relaunchedAccount = await account.restart({ shouldWaitForLoad: false });
    await resumeApp(relaunchedAccount);
    await finishPlanning();
    const { loadStates } = relaunchedAccount.recordStore.state.getState();
    const stopped = relaunchedAccount.stop();
    releaseRead();
    await stopped;

    expect([loadStates.document, loadStates.item]).toEqual(['loaded', 'loading']);
    expect(account.notifications.listArmed()).toHaveLength(2);
  });

  it('keeps the reminder of an item that cannot be read', async () => {
    const account = await createReminderAccount();
    await saveItem(account, 'pack', { start: START });
    account.storage.rows.set('valise/user-1/item/pack', 'corrupt');

    expect(listArmedTimes(await relaunch(account))).toEqual([START]);
  });

  it('schedules the others after one failure, then retries it', async () => {
    const account = await createReminderAccount();
    account.notifications.failNextCalls('schedule', 1);

    await saveItem(account, 'pack', { start: START, reminderOffsetsMin: [0, 5, 60] });
    expect([listArmedTimes(account).length, account.reminders.store.getState().hasFailure]).toEqual(
      [2, true],
    );
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

    expect([listArmedTimes(account).length, account.reminders.store.getState().hasFailure]).toEqual(
      [3, false],
    );
  });

  it('schedules when the log cannot be written', async () => {
    const account = await createReminderAccount();
    const fields = buildItemFields({ start: START, reminderOffsetsMin: [0] });
    await account.records.saveRecord('item', 'pack', fields);
    account.storage.setFull(true);

    await finishPlanning();

    expect(listArmedTimes(account)).toEqual([START]);
  });

  it('schedules nothing after sign-out has stopped a run', async () => {
    const account = await createReminderAccount();
    const fields = buildItemFields({ start: START, repeat: 'daily', reminderOffsetsMin: [0] });
    await account.records.saveRecord('item', 'pack', fields);

    const run = account.reminders.reconcile();
    await account.stop();
    await account.notifications.clearAll();
    await run;

    expect(listArmedTimes(account)).toEqual([]);
  });
});
