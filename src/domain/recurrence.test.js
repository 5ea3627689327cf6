import {
  getCompletionChanges,
  getDueOccurrence,
  getNextOccurrence,
  getOccurrenceEnd,
  getReopenChanges,
} from './recurrence';

const dailyTask = { kind: 'task', state: 'open', start: '2027-03-01T18:00', repeat: 'daily' };

function completeAt(task, wallClock, occurrence) {
  const nowMs = Date.parse(`${wallClock}Z`);
  return { ...task, ...getCompletionChanges(task, { occurrence, nowMs, timeZone: 'UTC' }) };
}

describe('occurrences', () => {
  it('returns to the original day after a short month (R10)', () => {
    const task = { start: '2027-01-31', repeat: 'monthly' };

    const occurrences = ['2027-02-01', '2027-03-01', '2027-04-01'].map((date) =>
      getNextOccurrence(task, date),
    );

    expect(occurrences).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
  });

  it.each([
    ['2027-03-08T18:00', '2027-03-08T18:00'],
    ['2027-03-08T18:01', '2027-03-15T18:00'],
    ['2020-01-01T00:00', '2027-03-01T18:00'],
  ])('finds the weekly occurrence at or after %s', (wallClock, expected) => {
    expect(getNextOccurrence({ ...dailyTask, repeat: 'weekly' }, wallClock)).toBe(expected);
  });

  it('counts an all-day occurrence for its whole date', () => {
    expect(getNextOccurrence({ start: '2027-03-01' }, '2027-03-01T23:00')).toBe('2027-03-01');
  });

  it('has no next occurrence for a single item in the past', () => {
    expect(getNextOccurrence({ ...dailyTask, repeat: 'none' }, '2027-03-02T00:00')).toBeNull();
  });

  it('moves the end with the occurrence', () => {
    const event = { start: '2027-01-31T22:00', end: '2027-02-01T06:00', repeat: 'monthly' };

    expect(getOccurrenceEnd(event, '2027-02-28T22:00')).toBe('2027-03-01T06:00');
  });
});

describe('completion', () => {
  it('marks a single task as done', () => {
    expect(completeAt({ ...dailyTask, repeat: 'none' }, '2027-03-01T10:00').state).toBe('done');
  });

  it('completes the missed occurrences too (R11)', () => {
    expect(getDueOccurrence(completeAt(dailyTask, '2027-03-06T19:00'))).toBe('2027-03-07T18:00');
  });

  it('leaves an occurrence later today open when catching up', () => {
    expect(getDueOccurrence(completeAt(dailyTask, '2027-03-06T10:00'))).toBe('2027-03-06T18:00');
  });

  it('completes the due occurrence ahead of time', () => {
    expect(getDueOccurrence(completeAt(dailyTask, '2027-02-20T10:00'))).toBe('2027-03-02T18:00');
  });

  it('changes nothing when the same occurrence is completed again (R4)', () => {
    const task = completeAt(dailyTask, '2027-03-01T18:05', dailyTask.start);

    expect(completeAt(task, '2027-03-02T19:00', dailyTask.start)).toEqual(task);
  });

  it('keeps a date completed when the time of the series changes', () => {
    const task = { ...completeAt(dailyTask, '2027-03-01T18:05'), start: '2027-03-01T21:00' };

    expect(getDueOccurrence(task)).toBe('2027-03-02T21:00');
  });

  it.each([
    ['2027-03-01T19:00', '2027-03-01T18:00'],
    ['2027-03-06T19:00', '2027-03-06T18:00'],
  ])('reopens the last occurrence that was completed at %s', (wallClock, expected) => {
    const task = completeAt(dailyTask, wallClock);

    expect(getDueOccurrence({ ...task, ...getReopenChanges(task) })).toBe(expected);
  });
});
