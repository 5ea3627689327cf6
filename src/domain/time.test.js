import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import fc from 'fast-check';
import {
  MINUTE_MS,
  addDays,
  addMonths,
  countDaysBetween,
  formatAsUtc,
  getLocalDate,
  isValidTimeZone,
  toEpochMs,
  toWallClock,
} from './time';

dayjs.extend(timezone);

const toTimestamp = (wallClock, zone) => formatAsUtc(toEpochMs(wallClock, zone));

describe('calendar arithmetic', () => {
  it.each([
    ['2027-12-31', 1, '2028-01-01'],
    ['2028-03-01', -1, '2028-02-29'],
    ['2027-03-27T08:00', 2, '2027-03-29T08:00'],
  ])('adds days to %s and keeps its format', (date, count, expected) => {
    expect(addDays(date, count)).toBe(expected);
  });

  it.each([
    ['2027-01-31', 1, '2027-02-28'],
    ['2027-08-31T10:15', 6, '2028-02-29T10:15'],
    ['2027-03-31', -4, '2026-11-30'],
  ])('adds months to %s and clamps the day', (date, count, expected) => {
    expect(addMonths(date, count)).toBe(expected);
  });

  it('counts calendar days and ignores the time of day', () => {
    expect(countDaysBetween('2027-03-01T23:59', '2027-02-27T00:00')).toBe(-2);
  });
});

describe('zone conversion', () => {
  it('reads the date of the given zone', () => {
    expect(getLocalDate(Date.parse('2027-06-16T05:30Z'), 'America/Los_Angeles')).toBe('2027-06-15');
  });

  it.each([
    ['2027-03-14T02:30', 'America/New_York', '2027-03-14T07:30'],
    ['2027-10-03T02:15', 'Australia/Lord_Howe', '2027-10-02T15:45'],
    ['2027-09-05', 'America/Santiago', '2027-09-05T04:00'],
  ])('moves the skipped time %s in %s forward by the gap (R7)', (wallClock, zone, expected) => {
    expect(toTimestamp(wallClock, zone)).toBe(expected);
  });

  it.each([
    ['2027-11-07T01:30', 'America/New_York', '2027-11-07T05:30'],
    ['2027-04-04T02:30', 'Pacific/Auckland', '2027-04-03T13:30'],
  ])(
    'resolves the repeated time %s in %s to its first instant (R7)',
    (wallClock, zone, expected) => {
      expect(toTimestamp(wallClock, zone)).toBe(expected);
    },
  );

  it('agrees with uncached dayjs conversions around transitions', () => {
    const transitions = fc.constantFrom(
      ['2027-03-28', 'Europe/Lisbon'],
      ['2027-10-31', 'Europe/Berlin'],
      ['2027-11-07', 'America/St_Johns'],
      ['2027-04-04', 'Australia/Lord_Howe'],
      ['2027-09-26', 'Pacific/Chatham'],
    );
    fc.assert(
      fc.property(transitions, fc.integer({ min: -1500, max: 1500 }), ([date, zone], minutes) => {
        const epochMs = Date.parse(date) + minutes * MINUTE_MS;
        const wallClock = formatAsUtc(epochMs);
        expect(toEpochMs(wallClock, zone)).toBe(dayjs.tz(wallClock, zone).valueOf());
        expect(toWallClock(epochMs, zone)).toBe(dayjs(epochMs).tz(zone).format('YYYY-MM-DDTHH:mm'));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each([
    ['Asia/Tokyo', true],
    ['UTC', true],
    ['Mars/Olympus', false],
    ['', false],
    [null, false],
  ])('reports the validity of %p as %p', (zone, expected) => {
    expect(isValidTimeZone(zone)).toBe(expected);
  });
});

describe("Hermes's Intl", () => {
  const { DateTimeFormat } = Intl;
  const { formatToParts } = DateTimeFormat.prototype;

  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Asia/Seoul', '2027-06-01T09:00'],
    ['Asia/Kolkata', '2027-06-01T05:30'],
  ])('reads %s although iOS labels the digits of a zone name as the minute', (zone, expected) => {
    jest.spyOn(DateTimeFormat.prototype, 'formatToParts').mockImplementation(function (date) {
      return formatToParts
        .call(this, date)
        .map(({ type, value }) =>
          type === 'timeZoneName'
            ? { type: 'minute', value: value.match(/\d+/)[0] }
            : { type, value },
        );
    });
    expect(toWallClock(Date.parse('2027-06-01T00:00Z'), zone)).toBe(expected);
  });

  it('reads a midnight that Android formats as hour 24', () => {
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(
        (locale, options) => new DateTimeFormat(locale, { ...options, hourCycle: 'h24' }),
      );
    expect(toWallClock(Date.parse('2027-06-01T00:00Z'), 'Africa/Accra')).toBe('2027-06-01T00:00');
  });
});
