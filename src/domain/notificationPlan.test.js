import fc from 'fast-check';
import { planNotifications } from './notificationPlan';
import { createLogRecord } from './reminderLog';
import { DAY_MS, HOUR_MS, addDays, formatAsUtc } from './time';

const NOW_MS = Date.parse('2027-03-01T00:00Z');

const buildItem = (fields) => ({ id: 'item', kind: 'task', reminderOffsetsMin: [0], ...fields });
const buildDocument = (fields) => ({ id: 'passport', expiryReminderDays: 30, ...fields });
const createPlan = (input) => planNotifications({ timeZone: 'UTC', nowMs: NOW_MS, ...input });
const isWarning = ({ kind }) => kind === 'scheduleLimitWarning';

function listFireTimes(fields, { now = '2027-03-01T00:00', ...input } = {}) {
  return createPlan({ items: [buildItem(fields)], nowMs: Date.parse(`${now}Z`), ...input }).map(
    ({ fireAt }) => formatAsUtc(fireAt),
  );
}

describe('reminder times', () => {
  it('keeps the wall clock across the end of DST (R6)', () => {
    const times = listFireTimes(
      { start: '2027-10-01T08:00', repeat: 'daily' },
      { now: '2027-10-30T00:00', timeZone: 'Europe/Berlin' },
    );

    expect(times.slice(0, 2)).toEqual(['2027-10-30T06:00', '2027-10-31T07:00']);
  });

  it.each([
    ['2027-03-14T02:30', '2027-03-14T07:30'],
    ['2027-11-07T01:30', '2027-11-07T05:30'],
  ])('fires once for %s in New York (R7)', (start, expected) => {
    expect(listFireTimes({ start }, { timeZone: 'America/New_York' })).toEqual([expected]);
  });

  it.each(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
    'uses the zone of an event on a device in %s (R9)',
    (timeZone) => {
      const flight = {
        kind: 'event',
        start: '2027-07-10T17:00',
        startTimeZone: 'Asia/Tokyo',
        reminderOffsetsMin: [180],
      };

      expect(listFireTimes(flight, { timeZone })).toEqual(['2027-07-10T05:00']);
    },
  );

  it('uses the device zone for a zone that the device does not know', () => {
    const event = { kind: 'event', start: '2027-07-10T17:00', startTimeZone: 'Mars/Olympus' };

    expect(listFireTimes(event)).toEqual(['2027-07-10T17:00']);
  });

  it('clamps a monthly series in short months (R10)', () => {
    const times = listFireTimes(
      { start: '2027-01-31T10:00', repeat: 'monthly' },
      { now: '2027-02-01T00:00' },
    );

    expect(times.slice(0, 3)).toEqual(['2027-02-28T10:00', '2027-03-31T10:00', '2027-04-30T10:00']);
  });

  it('plans no catch-up for occurrences that were checked off together (R11)', () => {
    const [firstTime] = listFireTimes(
      { start: '2027-03-01T18:00', repeat: 'daily', lastCompletedOccurrence: '2027-03-06T18:00' },
      { now: '2027-03-06T19:00' },
    );

    expect(firstTime).toBe('2027-03-07T18:00');
  });

  it('counts the offsets of an all-day item from 09:00 (R12)', () => {
    const times = listFireTimes(
      { start: '2027-05-20', allDay: true },
      { timeZone: 'America/Denver' },
    );

    expect(times).toEqual(['2027-05-20T15:00']);
  });

  it('skips an occurrence that was checked off early', () => {
    const start = '2027-03-01T18:00';

    const [firstTime] = listFireTimes({ start, repeat: 'weekly', lastCompletedOccurrence: start });

    expect(firstTime).toBe('2027-03-08T18:00');
  });

  it('plans one reminder for equal offsets and none for a past one', () => {
    const times = listFireTimes({ start: '2027-03-01T00:30', reminderOffsetsMin: [5, 5, 60] });

    expect(times).toEqual(['2027-03-01T00:25']);
  });

  it.each([{ state: 'done', start: '2027-04-01T10:00' }, { start: null }, {}])(
    'plans nothing for the item %j',
    (fields) => {
      expect(listFireTimes(fields)).toEqual([]);
    },
  );

  it('reminds of an expiry at 09:00 local time, unless that has passed', () => {
    const documents = [
      buildDocument({ expiryDate: '2027-08-31' }),
      buildDocument({ id: 'past', expiryDate: '2027-03-04', expiryReminderDays: 7 }),
      buildDocument({ id: 'none', expiryDate: '2027-08-31', expiryReminderDays: null }),
      { id: 'undated' },
    ];

    expect(createPlan({ documents, timeZone: 'Europe/Berlin' })).toMatchObject([
      { sourceType: 'document', sourceId: 'passport', fireAt: Date.parse('2027-08-01T07:00Z') },
    ]);
  });
});

describe('quiet hours (R5)', () => {
  it.each([
    ['gentle', '21:59', true],
    ['gentle', '22:00', false],
    ['gentle', '03:00', false],
    ['gentle', '06:59', false],
    ['gentle', '07:00', true],
    ['urgent', '03:00', true],
  ])('gives a %s reminder at %s the sound %p', (reminderStyle, time, hasSound) => {
    const plan = createPlan({
      items: [buildItem({ start: `2027-03-05T${time}`, reminderStyle })],
      settings: { quietStart: '22:00', quietEnd: '07:00' },
      timeZone: 'Asia/Tokyo',
    });

    expect(plan).toMatchObject([{ style: reminderStyle, hasSound }]);
  });
});

describe('travel', () => {
  const items = [buildItem({ start: '2027-03-01T08:00' })];
  const [reminder] = createPlan({ items });

  it('does not repeat a delivered reminder after a move west', () => {
    const reminderLog = [createLogRecord(reminder, 'fired')];
    const nowMs = reminder.fireAt + HOUR_MS;

    expect(createPlan({ items, reminderLog, nowMs, timeZone: 'America/New_York' })).toEqual([]);
  });

  it('delivers at once a reminder that a move east has skipped', () => {
    const reminderLog = [createLogRecord(reminder, 'scheduled')];

    expect(createPlan({ items, reminderLog, timeZone: 'Asia/Tokyo' })).toMatchObject([
      { id: reminder.id, fireAt: NOW_MS },
    ]);
  });
});

describe('schedule limit', () => {
  const buildTasks = (count, intervalMs) =>
    Array.from({ length: count }, (_, index) =>
      buildItem({
        id: `task-${index}`,
        start: formatAsUtc(NOW_MS + DAY_MS + (count - index) * intervalMs),
        reminderOffsetsMin: [0, 10, 60],
      }),
    );

  it('keeps the soonest reminders, a distant passport and one warning (R2)', () => {
    const input = {
      items: buildTasks(30, DAY_MS),
      documents: [buildDocument({ expiryDate: '2027-10-17' })],
    };
    const fullPlan = createPlan({ ...input, maxPendingCount: 200 });

    const plan = createPlan({ ...input, maxPendingCount: 60 });

    expect(plan.filter((entry) => !isWarning(entry))).toEqual([
      ...fullPlan.slice(0, 58),
      fullPlan.at(-1),
    ]);
    expect(plan.filter(isWarning)).toHaveLength(1);
  });

  it('adds no warning when everything fits exactly', () => {
    const plan = createPlan({ items: buildTasks(20, DAY_MS), maxPendingCount: 60 });

    expect([plan.length, plan.some(isWarning)]).toEqual([60, false]);
  });

  it('warns at midday on the day before the first omitted reminder', () => {
    const items = [buildItem({ start: '2027-03-01T07:30', repeat: 'daily' })];

    const warning = createPlan({ items, maxPendingCount: 10 }).find(isWarning);

    expect(formatAsUtc(warning.fireAt)).toBe('2027-03-09T12:00');
  });

  it('never omits a reminder before the warning, whatever the limit', () => {
    const itemArbitrary = fc.record({
      start: fc
        .integer({ min: -50, max: 500 })
        .map((hours) => formatAsUtc(NOW_MS + hours * HOUR_MS)),
      startTimeZone: fc.constantFrom(null, 'Pacific/Kiritimati', 'Pacific/Pago_Pago'),
      reminderOffsetsMin: fc.array(fc.constantFrom(0, 60, 1440), { maxLength: 3 }),
    });
    fc.assert(
      fc.property(
        fc.array(itemArbitrary, { maxLength: 40, size: 'max' }),
        fc.integer({ min: 1, max: 30 }),
        (fields, maxPendingCount) => {
          const items = fields.map((item, index) => buildItem({ ...item, id: `item-${index}` }));
          const plan = createPlan({ items, maxPendingCount });
          const warningMs = plan.find(isWarning)?.fireAt ?? Infinity;
          const isBeforeWarning = ({ fireAt }) => fireAt < warningMs;

          expect(plan.length).toBeLessThanOrEqual(maxPendingCount);
          expect(warningMs).toBeGreaterThan(NOW_MS);
          expect(plan.filter(isBeforeWarning)).toEqual(
            createPlan({ items, maxPendingCount: 500 }).filter(isBeforeWarning),
          );
        },
      ),
      { seed: 1 },
    );
  });

  // Offsets are cached by zone, so each case has a zone that no other test uses.
  it.each([
    ['5,000 items', 'America/Chicago', { items: buildTasks(5000, 8 * HOUR_MS) }],
    [
      'a monthly series before denser items',
      'America/Denver',
      {
        items: [
          buildItem({ start: '2027-03-01T00:00', repeat: 'monthly' }),
          ...buildTasks(300, HOUR_MS),
        ],
      },
    ],
    [
      'documents that expire after the last item that fits',
      'America/Halifax',
      {
        items: buildTasks(300, HOUR_MS),
        documents: Array.from({ length: 200 }, (_, index) =>
          buildDocument({ id: `document-${index}`, expiryDate: addDays('2028-01-01', 7 * index) }),
        ),
      },
    ],
  ])('makes fewer zone conversions than the plan has entries: %s', (title, timeZone, records) => {
    const format = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');

    createPlan({ ...records, timeZone, maxPendingCount: 200 });
    const conversionCount = format.mock.calls.length;
    format.mockRestore();

    expect(conversionCount).toBeGreaterThan(0);
    expect(conversionCount).toBeLessThan(200);
  });
});

it('plans nothing for a record with deletedAt', () => {
  const deletedAt = '2027-02-01T00:00:00.000Z';
  const items = [buildItem({ start: '2027-03-02T08:00', deletedAt })];
  const documents = [buildDocument({ expiryDate: '2028-01-01', deletedAt })];
  expect(createPlan({ items, documents })).toEqual([]);
});
