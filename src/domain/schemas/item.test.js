import { buildItemFields } from '../../../dev/recordFields';
import { itemFormSchema, itemSchema } from './item';

const FLIGHT = {
  kind: 'event',
  start: '2027-07-10T17:00',
  startTimeZone: 'Asia/Tokyo',
  end: '2027-07-10T10:30',
  endTimeZone: 'America/Los_Angeles',
};
const ALL_DAY_EVENT = { kind: 'event', allDay: true, start: '2027-05-20' };

const getIssuePaths = (schema, fields) =>
  schema.safeParse(buildItemFields(fields)).error?.issues.map(({ path }) => path[0]) ?? [];

test.each([
  ['a flight that lands at an earlier wall clock (R9)', FLIGHT],
  ['a timed event with no end', { ...FLIGHT, end: null }],
  ['a one-day all-day event', { ...ALL_DAY_EVENT, end: '2027-05-20' }],
  ['an undated task', {}],
])('%s is valid', (_name, fields) => {
  expect(getIssuePaths(itemSchema, fields)).toEqual([]);
});

test.each([
  ['an event without a start', { kind: 'event' }, 'start'],
  ['a time with a Z suffix', { start: '2027-05-20T08:00Z' }, 'start'],
  ['a date that does not exist', { start: '2027-02-30T08:00' }, 'start'],
  ['a date on a timed item', { start: '2027-05-20' }, 'start'],
  ['a time on an all-day item', { ...ALL_DAY_EVENT, end: '2027-05-21T08:00' }, 'end'],
  ['an end on a task', { start: '2027-05-20T08:00', end: '2027-05-20T09:00' }, 'end'],
  ['an end instant before the start', { ...FLIGHT, end: '2027-07-10T00:59' }, 'end'],
  ['an end date before the start', { ...ALL_DAY_EVENT, end: '2027-05-19' }, 'end'],
  ['an unknown zone', { ...FLIGHT, startTimeZone: 'Mars/Olympus' }, 'startTimeZone'],
  ['an offset in place of a zone', { ...FLIGHT, endTimeZone: '+05:00' }, 'endTimeZone'],
  ['a timed event without a zone', { ...FLIGHT, endTimeZone: null }, 'endTimeZone'],
  ['a zone on a task', { start: '2027-05-20T08:00', startTimeZone: 'UTC' }, 'startTimeZone'],
  ['a zone on an all-day event', { ...ALL_DAY_EVENT, endTimeZone: 'UTC' }, 'endTimeZone'],
  ['a repeat rule without a start', { repeat: 'daily' }, 'repeat'],
])('%s is rejected at its field', (_name, fields, field) => {
  expect(getIssuePaths(itemSchema, fields)).toContain(field);
});

test('reminders without a start are refused by the form and tolerated after a merge', () => {
  const fields = { reminderOffsetsMin: [10] };
  expect(getIssuePaths(itemFormSchema, fields)).toEqual(['reminderOffsetsMin']);
  expect(getIssuePaths(itemSchema, fields)).toEqual([]);
});
