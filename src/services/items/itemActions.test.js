import { buildItemFields } from '../../../dev/recordFields';
import { createTestAccount } from '../../../tests/support/createTestAccount';
import { getDueOccurrence } from '../../domain/recurrence';
import { createItemServices } from '.';

const DAILY_TASK = buildItemFields({ start: '2027-03-01T18:00', repeat: 'daily' });

let account;
const getTask = () => account.recordStore.getRecord('item', 'task');

beforeEach(async () => {
  const nowMs = Date.parse('2027-03-06T19:00:00Z');
  account = await createTestAccount({ features: [createItemServices], nowMs, timeZone: 'UTC' });
  await account.items.saveDraft('task', DAILY_TASK, null);
});

test('checking off a repeating task also completes the missed occurrences (R11)', async () => {
  await account.items.completeTask('task', DAILY_TASK.start);
  expect(getDueOccurrence(getTask())).toBe('2027-03-07T18:00');
});

test('a double tap completes one occurrence', async () => {
  const complete = () => account.items.completeTask('task', DAILY_TASK.start);
  const [, secondUndo] = await Promise.all([complete(), complete()]);
  expect(secondUndo).toBeNull();
  expect(getDueOccurrence(getTask())).toBe('2027-03-07T18:00');
});

test('Undo restores the missed occurrences', async () => {
  const undo = await account.items.completeTask('task', DAILY_TASK.start);
  await undo();
  expect(getDueOccurrence(getTask())).toBe(DAILY_TASK.start);
});

test('a double tap in Done reopens one occurrence', async () => {
  await account.items.completeTask('task', DAILY_TASK.start);
  const reopen = () => account.items.reopenTask('task', '2027-03-06T18:00');
  await Promise.all([reopen(), reopen()]);
  expect(getDueOccurrence(getTask())).toBe('2027-03-06T18:00');
});

test('saving a form keeps a change that arrived while it was open', async () => {
  await account.records.saveRecord('item', 'task', { description: 'From another phone' });
  await account.items.saveDraft('task', { ...DAILY_TASK, title: 'Vitamins' }, DAILY_TASK);
  expect(getTask()).toMatchObject({ title: 'Vitamins', description: 'From another phone' });
});

test('completing a deleted task fails with not-found', async () => {
  await account.records.deleteRecord('item', 'task');
  await expect(account.items.completeTask('task', DAILY_TASK.start)).rejects.toMatchObject({
    code: 'not-found',
  });
});
