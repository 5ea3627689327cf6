// The specification of reminder times, written without importing anything from src/. It tests each
// calendar day against each record, where the planner computes occurrences by index.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

const formatters = new Map();
const instants = new Map();

export const formatUtcDate = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

/** Returns 'YYYY-MM-DDTHH:mm' in `timeZone`. */
function readWallClock(epochMs, timeZone) {
  if (!formatters.has(timeZone)) {
    const options = { timeZone, dateStyle: 'short', timeStyle: 'short' };
    formatters.set(timeZone, new Intl.DateTimeFormat('sv-SE', options));
  }
  return formatters.get(timeZone).format(epochMs).replace(' ', 'T');
}

function findInstant(wallClock, timeZone) {
  const key = `${wallClock} ${timeZone}`;
  if (!instants.has(key)) {
    // The offsets of January and July are the only two that the simulated zones use.
    const candidates = ['01', '07'].map((month) => {
      const sampleMs = Date.parse(`${wallClock.slice(0, 4)}-${month}-15T12:00Z`);
      const offsetMs = Date.parse(`${readWallClock(sampleMs, timeZone)}Z`) - sampleMs;
      return Date.parse(`${wallClock}Z`) - offsetMs;
    });
    const matches = candidates.filter((epochMs) => readWallClock(epochMs, timeZone) === wallClock);
    instants.set(key, matches.length > 0 ? Math.min(...matches) : Math.max(...candidates));
  }
  return instants.get(key);
}

function occursOn(item, date) {
  const startDate = item.start.slice(0, 10);
  if (date <= startDate || item.repeat === 'none') {
    return date === startDate;
  }
  const [day, startDay] = [new Date(date), new Date(startDate)];
  if (item.repeat === 'monthly') {
    const isLastOfMonth = new Date(day.getTime() + DAY_MS).getUTCDate() === 1;
    return (
      day.getUTCDate() === startDay.getUTCDate() ||
      (isLastOfMonth && day.getUTCDate() < startDay.getUTCDate())
    );
  }
  return item.repeat === 'daily' || day.getUTCDay() === startDay.getUTCDay();
}

function isOpenOn(item, date) {
  const isCheckedOff =
    item.kind === 'task' &&
    item.repeat !== 'none' &&
    date <= (item.lastCompletedOccurrence ?? '').slice(0, 10);
  return item.state === 'open' && item.start !== null && !isCheckedOff && occursOn(item, date);
}

/** Returns whether the known records still contain the occurrence, neither done nor deleted. */
export function isStillOpen({ records }, { sourceType, sourceId, occurrence }) {
  const source = records[sourceType].get(sourceId);
  if (!source || sourceType === 'document') {
    return source?.expiryDate === occurrence;
  }
  return (
    isOpenOn(source, occurrence.slice(0, 10)) && source.start.slice(10) === occurrence.slice(10)
  );
}

export function isSoundExpected({ quietHours, timeZone }, style, fireAt) {
  const { quietStart, quietEnd } = quietHours;
  if (style === 'urgent' || quietStart === null) {
    return true;
  }
  const countMinutes = (time) => Date.parse(`1970-01-01T${time}Z`) / MINUTE_MS;
  const countSinceStart = (time) => (countMinutes(time) - countMinutes(quietStart) + 1440) % 1440;
  return countSinceStart(readWallClock(fireAt, timeZone).slice(11)) >= countSinceStart(quietEnd);
}

/** Returns `reference` with the `key`, `fireAt` and `style` that `snapshot` gives it, or null. */
export function resolveReminder(snapshot, reference) {
  const { sourceType, sourceId, occurrence, offsetMin } = reference;
  const source = snapshot.records[sourceType].get(sourceId);
  if (!isStillOpen(snapshot, reference)) {
    return null;
  }
  const reminder = { sourceType, sourceId, occurrence, offsetMin, style: source.reminderStyle };
  if (sourceType === 'document') {
    const days = source.expiryReminderDays;
    const date = formatUtcDate(Date.parse(occurrence) - days * DAY_MS);
    const fireAt = findInstant(`${date}T09:00`, snapshot.timeZone);
    return days === null ? null : { ...reminder, fireAt, key: `${sourceId} ${occurrence} ${days}` };
  }
  const wallClock = source.allDay ? `${occurrence}T09:00` : occurrence;
  const startMs = findInstant(wallClock, source.startTimeZone ?? snapshot.timeZone);
  const key = `${sourceId} ${occurrence} ${source.startTimeZone} ${offsetMin}`;
  return source.reminderOffsetsMin.includes(offsetMin)
    ? { ...reminder, fireAt: startMs - offsetMin * MINUTE_MS, key }
    : null;
}

/** Returns the reminders of `snapshot` with `fromMs < fireAt <= toMs`. */
export function listExpectedReminders(snapshot, fromMs, toMs) {
  const references = [...snapshot.records.document.values()]
    .filter(({ expiryDate }) => expiryDate !== null)
    .map(({ id, expiryDate }) => ({
      sourceType: 'document',
      sourceId: id,
      occurrence: expiryDate,
    }));
  for (const item of snapshot.records.item.values()) {
    for (const offsetMin of item.start === null ? [] : item.reminderOffsetsMin) {
      for (let dayMs = fromMs - 2 * DAY_MS; dayMs <= toMs + 2 * DAY_MS; dayMs += DAY_MS) {
        const occurrence = formatUtcDate(dayMs + offsetMin * MINUTE_MS) + item.start.slice(10);
        references.push({ sourceType: 'item', sourceId: item.id, occurrence, offsetMin });
      }
    }
  }
  return references
    .map((reference) => resolveReminder(snapshot, reference))
    .filter((reminder) => reminder?.fireAt > fromMs && reminder.fireAt <= toMs);
}

/** Returns the expiry reminders of `snapshot` after `fromMs`, soonest first. */
export function listExpectedDocumentReminders(snapshot, fromMs) {
  const records = { ...snapshot.records, item: new Map() };
  return listExpectedReminders({ ...snapshot, records }, fromMs, Infinity).sort(
    (first, second) => first.fireAt - second.fireAt,
  );
}
