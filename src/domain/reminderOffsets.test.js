import { buildItemFields } from '../../dev/recordFields';
import { addOffset, customOffsetSchema, listReminders, splitOffset } from './reminderOffsets';

const NOW = { nowMs: Date.parse('2027-01-10T14:10:00Z'), timeZone: 'UTC' };

test.each([
  [90, { count: 90, unit: 'minute' }],
  [180, { count: 3, unit: 'hour' }],
  [20160, { count: 2, unit: 'week' }],
])('%i minutes use the largest exact unit', (offsetMin, expected) => {
  expect(splitOffset(offsetMin)).toEqual(expected);
});

test('offsets stay unique, earliest reminder first', () => {
  expect(addOffset(addOffset([5], 60), 5)).toEqual([60, 5]);
});

test('a custom offset is converted to minutes', () => {
  expect(customOffsetSchema.parse({ count: ' 2 ', unit: 'day' })).toEqual({ offsetMin: 2880 });
});

test.each(['', '1.5', '-1', 'abc', '53'])('"%s" weeks is rejected at the count', (count) => {
  expect(customOffsetSchema.safeParse({ count, unit: 'week' }).error.issues[0].path).toEqual([
    'count',
  ]);
});

test('only reminders before now have passed', () => {
  const task = buildItemFields({ start: '2027-01-10T15:00', reminderOffsetsMin: [60, 30] });
  expect(listReminders(task, task.start, NOW).map(({ hasPassed }) => hasPassed)).toEqual([
    true,
    false,
  ]);
});

test('in a series a passed reminder moves to the next occurrence', () => {
  const task = buildItemFields({
    start: '2020-01-01T15:00',
    repeat: 'daily',
    reminderOffsetsMin: [60],
  });
  expect(listReminders(task, task.start, NOW)).toEqual([
    { offsetMin: 60, fireAt: Date.parse('2027-01-11T14:00Z'), hasPassed: false },
  ]);
});
