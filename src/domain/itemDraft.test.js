import { buildItemFields } from '../../dev/recordFields';
import {
  createItemDraft,
  getAllDayChanges,
  getDraftChanges,
  getKindChanges,
  getRepeatChanges,
  getStartChanges,
  getStartTimeZoneChanges,
  getTimedChanges,
} from './itemDraft';
import { getItemReminderMs } from './reminderTimes';
import { itemFormSchema } from './schemas/item';

// 22:30 on 19 May in Denver, when UTC is already on the 20th.
const NOW = { nowMs: Date.parse('2027-05-20T04:30:00Z'), timeZone: 'America/Denver' };
const FLIGHT = buildItemFields({
  kind: 'event',
  start: '2027-07-10T17:00',
  startTimeZone: 'Asia/Tokyo',
  end: '2027-07-10T10:30',
  endTimeZone: 'America/Los_Angeles',
});
const DAILY_TASK = buildItemFields({
  start: '2027-05-01T08:00',
  repeat: 'daily',
  lastCompletedOccurrence: '2027-05-19T08:00',
});

/** Applies one user action and checks that the form would accept the result. */
function applyAction(draft, getChanges, ...parameters) {
  return itemFormSchema.parse({ ...draft, title: 'Title', ...getChanges(draft, ...parameters) });
}

test('a new task is due on the local date', () => {
  expect(createItemDraft({ kind: 'task' }, NOW)).toMatchObject({
    start: '2027-05-19',
    allDay: true,
  });
});

test('a new event starts at the next full hour and lasts one hour', () => {
  expect(createItemDraft({ kind: 'event' }, NOW)).toMatchObject({
    start: '2027-05-19T23:00',
    end: '2027-05-20T00:00',
    startTimeZone: 'America/Denver',
  });
});

test.each(['task', 'event'])('turning all-day off and on keeps the date of a %s (R12)', (kind) => {
  const end = kind === 'event' ? '2027-05-20' : null;
  const allDay = buildItemFields({ kind, allDay: true, start: '2027-05-20', end });
  const timed = applyAction(allDay, getTimedChanges, null, NOW);
  const result = applyAction(timed, getAllDayChanges);
  expect(timed.start).toMatch(/^2027-05-20T/);
  expect(result).toMatchObject({ start: '2027-05-20', end });
  expect(getItemReminderMs(result, result.start, 0, NOW.timeZone)).toBe(
    Date.parse('2027-05-20T15:00Z'),
  );
});

test('turning all-day on and off restores times and zones', () => {
  const allDay = applyAction(FLIGHT, getAllDayChanges);
  expect(applyAction(allDay, getTimedChanges, FLIGHT, NOW)).toEqual({ ...FLIGHT, title: 'Title' });
});

test('a flight that lands on an earlier date becomes a valid all-day event', () => {
  const flight = { ...FLIGHT, start: '2027-07-11T00:30', end: '2027-07-10T18:00' };
  expect(applyAction(flight, getAllDayChanges)).toMatchObject({
    start: '2027-07-11',
    end: '2027-07-11',
  });
});

test('moving the start keeps the duration across zones and DST', () => {
  expect(applyAction(FLIGHT, getStartChanges, '2027-12-10T18:00').end).toBe('2027-12-10T10:30');
});

test('moving an all-day event keeps its number of days', () => {
  const stay = buildItemFields({
    kind: 'event',
    allDay: true,
    start: '2027-05-20',
    end: '2027-05-23',
  });
  expect(applyAction(stay, getStartChanges, '2027-05-30').end).toBe('2027-06-02');
});

test('clearing the date clears the repeat rule and reminders', () => {
  const task = { ...DAILY_TASK, reminderOffsetsMin: [5] };
  expect(applyAction(task, getStartChanges, null)).toMatchObject({
    repeat: 'none',
    reminderOffsetsMin: [],
  });
});

test('the end zone follows the start zone only while they are equal', () => {
  const local = { ...FLIGHT, endTimeZone: 'Asia/Tokyo' };
  expect(getStartTimeZoneChanges(local, 'Asia/Seoul').endTimeZone).toBe('Asia/Seoul');
  expect(getStartTimeZoneChanges(FLIGHT, 'Asia/Seoul').endTimeZone).toBe('America/Los_Angeles');
});

test('an event turned into a task keeps its start and loses its end and zones', () => {
  expect(applyAction(FLIGHT, getKindChanges, 'task', NOW)).toMatchObject({
    start: FLIGHT.start,
    end: null,
    startTimeZone: null,
  });
});

test('a task that stops repeating stays due on its next date', () => {
  expect(applyAction(DAILY_TASK, getRepeatChanges, 'none').start).toBe('2027-05-20T08:00');
});

describe('getDraftChanges', () => {
  const getChanges = (original, changes) =>
    getDraftChanges(original, { ...original, ...changes }, '2027-05-19');

  test('untouched fields are omitted', () => {
    expect(getChanges(DAILY_TASK, { title: 'Vitamins' })).toEqual({ title: 'Vitamins' });
  });

  test('one schedule change includes the whole schedule', () => {
    expect(getChanges(FLIGHT, { repeat: 'weekly' })).toMatchObject({
      start: FLIGHT.start,
      end: FLIGHT.end,
    });
  });

  test('a new time of day keeps completed occurrences completed', () => {
    expect(getChanges(DAILY_TASK, { start: '2027-05-01T09:00' })).not.toHaveProperty(
      'lastCompletedOccurrence',
    );
  });

  test('a series moved to today has no completed occurrence', () => {
    expect(
      getChanges(DAILY_TASK, { start: '2027-05-19T23:00' }).lastCompletedOccurrence,
    ).toBeNull();
  });

  test('a done task that starts repeating is open again', () => {
    const done = buildItemFields({ start: '2027-05-01T08:00', state: 'done' });
    expect(getChanges(done, { repeat: 'weekly' }).state).toBe('open');
  });
});
