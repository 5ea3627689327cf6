import {
  isSoundExpected,
  isStillOpen,
  listExpectedDocumentReminders,
  listExpectedReminders,
  resolveReminder,
} from './expectedReminders';

const PENDING_LIMITS = { ios: 60, android: 200 };
const RESERVED_DOCUMENT_COUNT = 10;
const SNOOZE_MS = 600_000;
const MAX_ZONE_DIFFERENCE_MS = 26 * 3_600_000;
const MISSED_RETENTION_MS = 29 * 86_400_000;

export class InvariantViolation extends Error {
  constructor(invariant, subject) {
    super(`${invariant}: ${JSON.stringify(subject)}`);
    this.invariant = invariant;
  }
}

function assertInvariant(condition, invariant, subject) {
  if (!condition) {
    throw new InvariantViolation(invariant, subject);
  }
}

/**
 * Checks one device's deliveries. A snapshot is what the app knew at one moment: `records`,
 * `timeZone`, `quietHours` and `isPermitted`. An invariant that fails throws.
 */
export function createOracle(platformName) {
  const deliveredKeys = new Set();
  // Reminders that passed while the OS refused delivery. They may arrive later but need not.
  const excusedKeys = new Set();
  const counts = { onTime: 0, late: 0, snoozes: 0, warnings: 0, listedAsMissed: 0 };
  let snapshot = null;
  let warningMs = Infinity;
  let reservedKeys = new Set();
  let snoozes = [];
  let forceStoppedReminders = [];

  function recordDelivery(key, delivery) {
    assertInvariant(!deliveredKeys.has(key), 'duplicated', delivery);
    deliveredKeys.add(key);
  }

  function findSnooze({ sourceId, occurrence, fireAt }, isLate) {
    return snoozes.find(
      (snooze) =>
        snooze.sourceId === sourceId &&
        snooze.occurrence === occurrence &&
        !deliveredKeys.has(snooze.key) &&
        (isLate ? snooze.fireAt <= fireAt : snooze.fireAt === fireAt),
    );
  }

  function checkScheduledDelivery(delivery) {
    if (delivery.kind === 'scheduleLimitWarning') {
      counts.warnings += 1;
      return;
    }
    assertInvariant(isStillOpen(snapshot, delivery), 'obsolete', delivery);
    const isSnooze = delivery.kind === 'snooze';
    const expected = isSnooze ? findSnooze(delivery, false) : resolveReminder(snapshot, delivery);
    assertInvariant(expected, isSnooze ? 'duplicated' : 'obsolete', delivery);
    recordDelivery(expected.key, delivery);
    assertInvariant(delivery.deliveredAtMs === expected.fireAt, 'mistimed', delivery);
    const { reminderStyle } = snapshot.records[delivery.sourceType].get(delivery.sourceId);
    const hasSound = isSoundExpected(snapshot, reminderStyle, expected.fireAt);
    assertInvariant(delivery.hasSound === hasSound, 'wrong-sound', delivery);
    counts[isSnooze ? 'snoozes' : 'onTime'] += 1;
  }

  function isScheduleExpected({ key, fireAt }) {
    const isOutstanding = !deliveredKeys.has(key) && !excusedKeys.has(key);
    return isOutstanding && snapshot.isPermitted && (fireAt < warningMs || reservedKeys.has(key));
  }

  /** Checks the time from `fromMs` to `toMs`, during which the app ran no code. */
  function checkIdlePeriod({ fromMs, toMs, deliveries, osState }) {
    deliveries.forEach(checkScheduledDelivery);
    const dueSnoozes = snoozes.filter(
      ({ fireAt, isRequired }) => isRequired && fireAt > fromMs && fireAt <= toMs,
    );
    for (const reminder of [...listExpectedReminders(snapshot, fromMs, toMs), ...dueSnoozes]) {
      const isMissed = isScheduleExpected(reminder);
      assertInvariant(!isMissed || osState !== 'normal', 'missed', reminder);
      if (isMissed && osState === 'forceStopped' && !dueSnoozes.includes(reminder)) {
        forceStoppedReminders.push(reminder);
      }
      if (osState !== 'normal') {
        excusedKeys.add(reminder.key);
      }
    }
  }

  function checkImmediateDelivery(delivery, snapshots, nowMs) {
    const openSnapshots = snapshots.filter((known) => isStillOpen(known, delivery));
    assertInvariant(openSnapshots.length > 0, 'obsolete', delivery);
    const expected =
      delivery.kind === 'snooze'
        ? findSnooze(delivery, true)
        : openSnapshots
            .map((known) => resolveReminder(known, delivery))
            .find((reminder) => reminder?.fireAt <= nowMs);
    assertInvariant(expected, 'mistimed', delivery);
    recordDelivery(expected.key, delivery);
    counts.late += 1;
  }

  /** A reminder that a move east or a force-stop put in the past must not vanish. */
  function checkPassedReminders({ snapshots, missedReminders, nowMs }) {
    const hasPassed = (reminder) =>
      !deliveredKeys.has(reminder.key) &&
      snapshots.every((known) => {
        const current = resolveReminder(known, reminder);
        return known.isPermitted && current?.key === reminder.key && current.fireAt <= nowMs;
      });
    const skippedReminder = listExpectedReminders(snapshot, nowMs, nowMs + MAX_ZONE_DIFFERENCE_MS)
      .filter(isScheduleExpected)
      .find(hasPassed);
    assertInvariant(!skippedReminder, 'missed', skippedReminder);

    for (const reminder of forceStoppedReminders.filter(hasPassed)) {
      const isListed = missedReminders.some(
        ({ sourceId, fireAt }) => sourceId === reminder.sourceId && fireAt === reminder.fireAt,
      );
      assertInvariant(
        isListed || nowMs - reminder.fireAt > MISSED_RETENTION_MS,
        'missed',
        reminder,
      );
      counts.listedAsMissed += 1;
    }
    forceStoppedReminders = [];
  }

  function checkCapacity(armedNotifications, nowMs) {
    const limit = PENDING_LIMITS[platformName];
    const warning = armedNotifications.find(({ kind }) => kind === 'scheduleLimitWarning');
    const armedCount = armedNotifications.length;
    assertInvariant(armedCount <= limit, 'over-limit', { armedCount });
    const hasFreeSlots = snapshot.isPermitted && armedCount < limit;
    assertInvariant(!warning || !hasFreeSlots, 'unused-slots', { armedCount });
    warningMs = warning?.fireAt ?? Infinity;
    const documentReminders = listExpectedDocumentReminders(snapshot, nowMs);
    // Reminders that tie with the first unreserved one can fall on either side.
    const firstUnreservedMs = documentReminders[RESERVED_DOCUMENT_COUNT]?.fireAt ?? Infinity;
    reservedKeys = new Set(
      documentReminders.filter(({ fireAt }) => fireAt < firstUnreservedMs).map(({ key }) => key),
    );
  }

  /** Checks one run of the app at `nowMs`. `snapshots` lists what it knew, in order. */
  function checkRun(run) {
    const { snapshots, deliveries, armedNotifications, nowMs } = run;
    deliveries.forEach((delivery) => checkImmediateDelivery(delivery, snapshots, nowMs));
    if (snapshot !== null) {
      checkPassedReminders(run);
    }
    snoozes = snoozes.map((snooze) => ({
      ...snooze,
      isRequired: snooze.isRequired && snapshots.every((known) => isStillOpen(known, snooze)),
    }));
    snapshot = snapshots.at(-1);
    checkCapacity(armedNotifications, nowMs);
  }

  function expectSnooze({ id, sourceType, sourceId, occurrence }, nowMs) {
    const fireAt = nowMs + SNOOZE_MS;
    snoozes.push({
      key: `snooze ${id}`,
      sourceType,
      sourceId,
      occurrence,
      fireAt,
      isRequired: true,
    });
  }

  function checkCompletion(known, delivery) {
    const isTask = known.records.item.get(delivery.sourceId)?.kind === 'task';
    assertInvariant(!isTask || !isStillOpen(known, delivery), 'not-completed', delivery);
  }

  return { counts, checkIdlePeriod, checkRun, expectSnooze, checkCompletion };
}
