import rawTimeZones from '@vvo/tzdb/raw-time-zones.json';
import { HOUR_MS } from './time';
import { createTimeZoneIndex, formatUtcOffset, searchTimeZones } from './timeZoneSearch';

const index = createTimeZoneIndex(rawTimeZones);
const searchNames = (query, preferredZones = []) =>
  searchTimeZones(index, query, preferredZones).map(({ name }) => name);

test.each([
  ['los ang', 'America/Los_Angeles'],
  ['Osaka', 'Asia/Tokyo'],
  ['japan', 'Asia/Tokyo'],
  ['SÃO PAULO', 'America/Sao_Paulo'],
  ['utc', 'UTC'],
])('"%s" finds %s first', (query, expected) => {
  expect(searchNames(query)[0]).toBe(expected);
});

test('a blank query starts with the preferred zones, each once', () => {
  const names = searchNames('', ['Asia/Tokyo', 'Asia/Calcutta', 'Asia/Tokyo']);
  expect(names.slice(0, 2)).toEqual(['Asia/Tokyo', 'Asia/Calcutta']);
  expect(new Set(names).size).toBe(names.length);
});

test.each([
  [0, 'GMT'],
  [5.75, 'GMT+5:45'],
  [-7, 'GMT−7'],
])('an offset of %d hours reads %s', (hourCount, expected) => {
  expect(formatUtcOffset(hourCount * HOUR_MS)).toBe(expected);
});
