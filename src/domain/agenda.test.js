import dayjs from 'dayjs';
import { buildItemFields } from '../../dev/recordFields';
import { buildAgenda, filterAgenda, getAgendaSections, selectFirstAgendaIds } from './agenda';
import { addDays } from './time';

// 14:10 on 10 June in Lisbon.
const NOW = { nowMs: Date.parse('2027-06-10T13:10:00Z'), timeZone: 'Europe/Lisbon' };

function buildTask(id, start, fields) {
  const allDay = start?.length === 10;
  const updatedAt = '2027-06-01T00:00:00.000Z';
  return { id, updatedAt, ...buildItemFields({ title: id, start, allDay, ...fields }) };
}

function buildEvent(id, start, end, fields) {
  const zone = start.length === 10 ? null : (fields?.zone ?? NOW.timeZone);
  return buildTask(id, start, {
    kind: 'event',
    end,
    startTimeZone: zone,
    endTimeZone: zone,
    ...fields,
  });
}

const getIds = (entries) => entries.map(({ item }) => item.id);
const getNextUpId = (...items) => buildAgenda(items, NOW).nextUp?.item.id;

describe('tasks', () => {
  test('Today lists overdue tasks and those due today, in time order', () => {
    const tasks = [
      buildTask('evening', '2027-06-10T21:00'),
      buildTask('morning', '2027-06-10T09:00'),
      buildTask('allDay', '2027-06-10'),
      buildTask('yesterday', '2027-06-09'),
      buildTask('tomorrow', '2027-06-11T00:00'),
    ];
    expect(buildAgenda(tasks, NOW).today.map(({ item, status }) => [item.id, status])).toEqual([
      ['yesterday', 'overdue'],
      ['allDay', 'open'],
      ['morning', 'overdue'],
      ['evening', 'open'],
    ]);
  });

  test("today is the date in the device's zone", () => {
    const tasks = [buildTask('a', '2027-06-11T08:00')];
    expect(getIds(buildAgenda(tasks, { ...NOW, timeZone: 'Pacific/Auckland' }).today)).toEqual([
      'a',
    ]);
  });

  test('Upcoming has a section per day, then undated tasks', () => {
    const tasks = [
      buildTask('undated', null),
      buildTask('later', '2027-07-01'),
      buildTask('b', '2027-06-11T10:00'),
      buildTask('a', '2027-06-11T08:00'),
    ];
    const sections = getAgendaSections(buildAgenda(tasks, NOW), 'upcoming');
    expect(sections.map(({ date, entries }) => [date, getIds(entries)])).toEqual([
      ['2027-06-11', ['a', 'b']],
      ['2027-07-01', ['later']],
      [null, ['undated']],
    ]);
  });

  test('a checked-off repeating task is in Done and its next occurrence in Upcoming', () => {
    const fields = { repeat: 'daily', lastCompletedOccurrence: '2027-06-10T08:00' };
    const agenda = buildAgenda([buildTask('a', '2027-06-01T08:00', fields)], NOW);
    expect(agenda).toMatchObject({
      today: [],
      done: [{ occurrence: '2027-06-10T08:00' }],
      upcoming: [{ occurrence: '2027-06-11T08:00' }],
    });
  });

  test('Done lists the most recently changed task first', () => {
    const tasks = [
      buildTask('a', null, { state: 'done' }),
      buildTask('b', null, { state: 'done', updatedAt: '2027-06-09T00:00:00.000Z' }),
    ];
    expect(getIds(buildAgenda(tasks, NOW).done)).toEqual(['b', 'a']);
  });

  test('the tag filter ignores case', () => {
    const tasks = [buildTask('a', null, { tags: ['Trip'] }), buildTask('b', null)];
    expect(getIds(filterAgenda(buildAgenda(tasks, NOW), 'trip').upcoming)).toEqual(['a']);
  });
});

describe('events', () => {
  test('events in different zones are ordered by instant', () => {
    const events = [
      buildEvent('hotel', '2027-07-10T15:00', null, { zone: 'America/Los_Angeles' }),
      buildEvent('flight', '2027-07-10T17:00', null, { zone: 'Asia/Tokyo' }),
    ];
    expect(getIds(buildAgenda(events, NOW).events)).toEqual(['flight', 'hotel']);
  });

  test('an event is past once it has ended in its own zone', () => {
    const events = [
      buildEvent('tokyo', '2027-06-10T20:00', '2027-06-10T22:00', { zone: 'Asia/Tokyo' }),
      buildEvent('denver', '2027-06-10T06:00', '2027-06-10T08:00', { zone: 'America/Denver' }),
      buildEvent('stay', '2027-06-08', '2027-06-10'),
      buildEvent('holiday', '2027-06-09', null),
    ];
    const agenda = buildAgenda(events, NOW);
    expect(getIds(agenda.events)).toEqual(['stay', 'denver']);
    expect(getIds(agenda.pastEvents)).toEqual(['tokyo', 'holiday']);
  });

  test.each([
    ['in progress', '2027-01-01T14:00', '2027-01-01T15:00', '2027-06-10T14:00'],
    ['just ended', '2027-01-01T13:10', '2027-01-01T14:10', '2027-06-11T13:10'],
    ['all day', '2027-01-01', null, '2027-06-10'],
    ['not begun', '2027-08-01T09:00', null, '2027-08-01T09:00'],
  ])(
    'a daily event that is %s shows its first occurrence that is not over',
    (_name, start, end, expected) => {
      const [entry] = buildAgenda([buildEvent('a', start, end, { repeat: 'daily' })], NOW).events;
      expect(entry.occurrence).toBe(expected);
    },
  );
});

describe('Next up', () => {
  const flight = buildEvent('flight', '2027-06-10T18:40', '2027-06-10T21:20');

  test('a stay in progress does not hide the next flight', () => {
    expect(getNextUpId(buildEvent('stay', '2027-06-08', '2027-06-12'), flight)).toBe('flight');
  });

  test('a timed event wins over an all-day event of the same date', () => {
    expect(getNextUpId(buildEvent('holiday', '2027-06-10', null), flight)).toBe('flight');
  });

  test('an event that started within the hour stays next', () => {
    expect(getNextUpId(buildEvent('delayed', '2027-06-10T13:40', '2027-06-10T16:00'), flight)).toBe(
      'delayed',
    );
  });

  test('a task with a document wins only over an event on a later date', () => {
    const task = buildTask('task', '2027-06-10T15:45', { linkedDocumentId: 'passport' });
    expect(getNextUpId(task, flight)).toBe('flight');
    expect(getNextUpId(task, buildEvent('later', '2027-06-11T09:00', null))).toBe('task');
  });

  test('plain tasks give no card', () => {
    expect(getNextUpId(buildTask('task', '2027-06-10T15:45'))).toBeUndefined();
  });
});

describe('5,000 items', () => {
  const items = Array.from({ length: 5000 }, (_, index) => {
    const start = `${addDays('2026-01-01', index % 1000)}T09:00`;
    const repeat = index % 7 === 0 ? 'monthly' : 'none';
    return index % 2 === 0
      ? buildTask(`task-${index}`, start, { repeat })
      : buildEvent(`event-${index}`, start, null, { repeat, zone: 'Asia/Seoul' });
  });

  test('zone conversions do not grow with the item count', () => {
    const convertZone = jest.spyOn(dayjs, 'utc');
    buildAgenda(items, NOW);
    expect(convertZone.mock.calls.length).toBeLessThanOrEqual(8);
    convertZone.mockRestore();
  });

  test('the first ids reproduce the card and the first Today rows', () => {
    const ids = selectFirstAgendaIds(items, NOW);
    const partial = buildAgenda(
      items.filter(({ id }) => ids.includes(id)),
      NOW,
    );
    const complete = buildAgenda(items, NOW);
    expect(ids).toHaveLength(21);
    expect(partial.nextUp).toEqual(complete.nextUp);
    expect(partial.today).toEqual(complete.today.slice(0, 20));
  });
});
