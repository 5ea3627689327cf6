import { createFormat } from './format';

const SETTINGS = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  timeZone: 'Pacific/Honolulu',
  currentDate: '2027-01-10',
};
const format = createFormat(SETTINGS);

describe('dates', () => {
  it('shows a date unchanged in any zone (D1)', () => {
    expect(format.formatDate('2031-03-01')).toBe('1 Mar 2031');
  });

  it('follows the order of the device locale', () => {
    expect(createFormat({ ...SETTINGS, languageTag: 'en-US' }).formatDate('2031-03-01')).toBe(
      'Mar 1, 2031',
    );
  });

  it.each([
    ['2027-01-10T18:40', 'Today, 18:40'],
    ['2027-01-11', 'Tomorrow'],
    ['2027-03-14', '14 Mar'],
    ['2026-12-28T07:05', '28 Dec 2026, 07:05'],
  ])('shows %s as %s', (value, expected) => {
    expect(format.formatDateTime(value)).toBe(expected);
  });

  it('shows an instant in the given zone', () => {
    expect(format.formatInstant('2027-01-10T05:12:00.000Z')).toBe('Yesterday, 19:12');
  });

  it('shows midnight as 12 on a 12-hour clock', () => {
    expect(createFormat({ ...SETTINGS, uses24HourClock: false }).formatTime('00:30')).toMatch(
      /^12:30\sam$/,
    );
  });
});

describe('quantities', () => {
  it.each([
    [0, '0 min'],
    [270, '4 h 30 min'],
    [2880, '2 days'],
  ])('shows %i minutes as %s', (minutes, expected) => {
    expect(format.formatDuration(minutes)).toBe(expected);
  });

  it.each([
    [1, '1\u00a0KB'],
    [1_887_437, '1.8\u00a0MB'],
    [2 ** 31, '2\u00a0GB'],
  ])('shows %i bytes as %s', (byteCount, expected) => {
    expect(format.formatFileSize(byteCount)).toBe(expected);
  });
});
