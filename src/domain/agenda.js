import { estimateEndMs, estimateStartMs, getCurrentOccurrence, isOverdue } from './itemOccurrence';
import { isRepeating } from './recurrence';
import { hasTag } from './tags';
import { compareStrings } from './text';
import { HOUR_MS, getDatePart, toWallClock } from './time';

export const AGENDA_SEGMENTS = ['today', 'upcoming', 'events', 'done'];

const FIRST_ROW_COUNT = 20;
/** A delayed flight still needs its boarding pass, so an event stays next for this long. */
const NEXT_UP_GRACE_MS = HOUR_MS;
const UNDATED_SORT_KEY = Number.MAX_SAFE_INTEGER;

function compareEntries(first, second) {
  return first.sortKey - second.sortKey || compareStrings(first.tieBreaker, second.tieBreaker);
}

function createEntry(item, occurrence, status, sortKey) {
  return { item, occurrence, status, sortKey, tieBreaker: item.title + item.id };
}

function addEvent(agenda, event, now) {
  const occurrence = getCurrentOccurrence(event, now);
  const startMs = estimateStartMs(event, occurrence, now);
  if (estimateEndMs(event, occurrence, now) <= now.nowMs) {
    agenda.pastEvents.push(createEntry(event, occurrence, 'past', -startMs));
  } else {
    agenda.events.push(createEntry(event, occurrence, 'open', startMs));
  }
}

function addTask(agenda, task, now) {
  const isDone = task.state === 'done';
  if (isDone || (isRepeating(task) && task.lastCompletedOccurrence)) {
    const occurrence = isDone ? task.start : task.lastCompletedOccurrence;
    agenda.done.push(createEntry(task, occurrence, 'done', -Date.parse(task.updatedAt)));
  }
  if (isDone) {
    return;
  }
  const occurrence = getCurrentOccurrence(task, now);
  if (occurrence === null) {
    agenda.upcoming.push(createEntry(task, null, 'open', UNDATED_SORT_KEY));
    return;
  }
  const status = isOverdue(occurrence, now.wallClock) ? 'overdue' : 'open';
  const entries = getDatePart(occurrence) <= now.date ? agenda.today : agenda.upcoming;
  entries.push(createEntry(task, occurrence, status, estimateStartMs(task, occurrence, now)));
}

function findNextEvent(events, now) {
  const isImminent = ({ item, occurrence, sortKey }) =>
    item.allDay ? occurrence >= now.date : sortKey > now.nowMs - NEXT_UP_GRACE_MS;
  const first = events.find(isImminent) ?? events[0];
  if (!first?.item.allDay) {
    return first;
  }
  const timedOnSameDate = events.find(
    (entry) =>
      !entry.item.allDay && getDatePart(entry.occurrence) === first.occurrence && isImminent(entry),
  );
  return timedOnSameDate ?? first;
}

/** Returns the next event, or a task with a linked document that is due on an earlier date. */
function findNextUp({ today, upcoming, events }, now) {
  const isLinkedTask = ({ item, occurrence, status }) =>
    status === 'open' && occurrence !== null && Boolean(item.linkedDocumentId);
  const task = today.find(isLinkedTask) ?? upcoming.find(isLinkedTask);
  const event = findNextEvent(events, now);
  if (task && event) {
    return getDatePart(task.occurrence) < getDatePart(event.occurrence) ? task : event;
  }
  return task ?? event ?? null;
}

/**
 * Sorts `items` into `today`, `upcoming`, `events`, `pastEvents` and `done`, and selects `nextUp`.
 * An entry is `{ item, occurrence, status }`, with status 'open', 'overdue', 'done' or 'past'.
 */
export function buildAgenda(items, { nowMs, timeZone }) {
  const wallClock = toWallClock(nowMs, timeZone);
  const now = { nowMs, timeZone, wallClock, date: getDatePart(wallClock) };
  const agenda = { today: [], upcoming: [], events: [], pastEvents: [], done: [] };
  for (const item of items) {
    if (item.kind === 'event') {
      addEvent(agenda, item, now);
    } else {
      addTask(agenda, item, now);
    }
  }
  Object.values(agenda).forEach((entries) => entries.sort(compareEntries));
  return { ...agenda, nextUp: findNextUp(agenda, now) };
}

/** Returns `agenda` with only the entries that have `tag`. `nextUp` is not filtered. */
export function filterAgenda(agenda, tag) {
  if (tag === null) {
    return agenda;
  }
  const filterEntries = (entries) => entries.filter(({ item }) => hasTag(item.tags, tag));
  return {
    today: filterEntries(agenda.today),
    upcoming: filterEntries(agenda.upcoming),
    events: filterEntries(agenda.events),
    pastEvents: filterEntries(agenda.pastEvents),
    done: filterEntries(agenda.done),
    nextUp: agenda.nextUp,
  };
}

function groupByDate(entries) {
  const sections = [];
  for (const entry of entries) {
    const date = entry.occurrence && getDatePart(entry.occurrence);
    const lastSection = sections[sections.length - 1];
    if (lastSection?.date === date) {
      lastSection.entries.push(entry);
    } else {
      sections.push({ heading: date ? 'date' : 'undated', date, entries: [entry] });
    }
  }
  return sections;
}

/**
 * Returns the non-empty sections of `segment` as `{ heading, date, entries }`, with heading
 * 'date', 'undated', 'past' or null.
 */
export function getAgendaSections(agenda, segment) {
  if (segment === 'upcoming') {
    return groupByDate(agenda.upcoming);
  }
  const sections = [{ heading: null, entries: agenda[segment] }];
  if (segment === 'events') {
    sections.push({ heading: 'past', entries: agenda.pastEvents });
  }
  return sections.filter(({ entries }) => entries.length > 0);
}

/** Returns the entry of `item`. A series that also has one in `done` gets its open entry. */
export function getAgendaEntry(item, now) {
  const { today, upcoming, events, pastEvents, done } = buildAgenda([item], now);
  return [...today, ...upcoming, ...events, ...pastEvents, ...done][0];
}

/** Returns the first segment that lists `item`. */
export function getAgendaSegment(item, now) {
  const agenda = buildAgenda([item], now);
  return AGENDA_SEGMENTS.find((segment) => getAgendaSections(agenda, segment).length > 0);
}

/** Returns the ids of the items that the Tasks tab shows first, so that they can load first. */
export function selectFirstAgendaIds(items, now) {
  const { nextUp, today } = buildAgenda(items, now);
  const entries = [...(nextUp ? [nextUp] : []), ...today.slice(0, FIRST_ROW_COUNT)];
  return [...new Set(entries.map(({ item }) => item.id))];
}
