import max from 'lodash/max';
import pick from 'lodash/pick';
import { pickChangedFields } from './recordTypes';
import { getDueOccurrence, isRepeating } from './recurrence';
import { ITEM_SCHEDULE_FIELDS } from './schemas/item';
import {
  HOUR_MS,
  addDays,
  countDaysBetween,
  formatAsUtc,
  getDatePart,
  getLocalDate,
  getTimePart,
  parseAsUtc,
  toEpochMs,
  toWallClock,
} from './time';

// A draft holds the writable fields of an item while its form is open. Each `get...Changes`
// function returns the fields that one user action changes, so that the schedule stays consistent.
// `now` is `{ nowMs, timeZone }`.

const NO_TIME_ZONES = { startTimeZone: null, endTimeZone: null };

function getNextFullHour({ nowMs, timeZone }) {
  return `${toWallClock(nowMs + HOUR_MS, timeZone).slice(0, 13)}:00`;
}

function addHour(wallClock) {
  return formatAsUtc(parseAsUtc(wallClock) + HOUR_MS);
}

/** An end at midnight closes the previous date. */
function isMidnight(wallClock) {
  return getTimePart(wallClock) === '00:00';
}

function getDefaultEventFields(start, timeZone) {
  return { end: addHour(start), startTimeZone: timeZone, endTimeZone: timeZone };
}

/** Returns the draft of a new item. A task is due today; an event starts at the next full hour. */
export function createItemDraft({ kind, reminderStyle }, now) {
  const task = {
    kind: 'task',
    title: '',
    description: '',
    start: getLocalDate(now.nowMs, now.timeZone),
    end: null,
    allDay: true,
    ...NO_TIME_ZONES,
    repeat: 'none',
    reminderOffsetsMin: [],
    reminderStyle,
    tags: [],
    linkedDocumentId: null,
    state: 'open',
    lastCompletedOccurrence: null,
  };
  return kind === 'event' ? { ...task, ...getKindChanges(task, 'event', now) } : task;
}

/** Returns the draft of stored `fields`, without offsets that a merge left on an undated task. */
export function createEditDraft(fields) {
  return fields.start === null ? { ...fields, reminderOffsetsMin: [] } : fields;
}

/** Returns the wall clock that a draft gets when it needs a time of day and has none. */
export function getDefaultStart(draft, now) {
  const nextHour = getNextFullHour(now);
  const date = draft.start && getDatePart(draft.start);
  const isToday = date === null || date === getLocalDate(now.nowMs, now.timeZone);
  return isToday ? nextHour : `${date}T${getTimePart(nextHour)}`;
}

export function getKindChanges(draft, kind, now) {
  if (kind === 'task') {
    return { kind, end: null, ...NO_TIME_ZONES };
  }
  const start = draft.start === null || draft.allDay ? getDefaultStart(draft, now) : draft.start;
  return { kind, start, allDay: false, ...getDefaultEventFields(start, now.timeZone) };
}

/** Keeps the dates and drops the times. */
export function getAllDayChanges({ start, end }) {
  const startDate = getDatePart(start);
  const lastDate = end && addDays(getDatePart(end), isMidnight(end) ? -1 : 0);
  // An eastbound flight over the date line can land on an earlier date than it left.
  return {
    allDay: true,
    start: startDate,
    end: lastDate && max([startDate, lastDate]),
    ...NO_TIME_ZONES,
  };
}

/** Keeps the dates and restores the times and zones of `timedDraft`, or uses defaults if null. */
export function getTimedChanges(draft, timedDraft, now) {
  const start = `${draft.start}T${getTimePart(timedDraft?.start ?? getNextFullHour(now))}`;
  if (draft.kind === 'task') {
    return { allDay: false, start };
  }
  const defaults = getDefaultEventFields(start, now.timeZone);
  const previous = timedDraft?.kind === 'event' ? timedDraft : defaults;
  const end = draft.end && `${draft.end}T${getTimePart(previous.end ?? defaults.end)}`;
  const { startTimeZone, endTimeZone } = previous;
  const isReversed = end !== null && toEpochMs(end, endTimeZone) < toEpochMs(start, startTimeZone);
  return {
    allDay: false,
    start,
    end: isReversed || (end !== null && isMidnight(end)) ? addDays(end, 1) : end,
    startTimeZone,
    endTimeZone,
  };
}

function getMovedEnd(draft, start) {
  if (draft.allDay) {
    return addDays(draft.end, countDaysBetween(draft.start, start));
  }
  const shiftMs =
    toEpochMs(start, draft.startTimeZone) - toEpochMs(draft.start, draft.startTimeZone);
  return toWallClock(toEpochMs(draft.end, draft.endTimeZone) + shiftMs, draft.endTimeZone);
}

/** Moves the start and keeps the duration. A null `start` also removes what depends on a date. */
export function getStartChanges(draft, start) {
  if (start === null) {
    return { start, allDay: false, repeat: 'none', reminderOffsetsMin: [] };
  }
  const allDay = getTimePart(start) === '';
  return { start, allDay, end: draft.end && getMovedEnd(draft, start) };
}

/** Keeps the wall clocks. The end zone follows while it equals the start zone. */
export function getStartTimeZoneChanges(draft, startTimeZone) {
  const isSingleZone = draft.end === null || draft.endTimeZone === draft.startTimeZone;
  return { startTimeZone, endTimeZone: isSingleZone ? startTimeZone : draft.endTimeZone };
}

/** Returns `value` (a date or wall clock, or null) moved to `date`, keeping its time. */
export function replaceDate(value, date) {
  return date + (value?.slice(date.length) ?? '');
}

/** Returns the fields of `draft` whose values follow from how it differs from `original`. */
function getCompletionAdjustments(original, draft, currentDate) {
  if (draft.kind === 'event') {
    return { state: 'open', lastCompletedOccurrence: null };
  }
  if (isRepeating(draft)) {
    const isRestarted =
      getDatePart(draft.start) !== getDatePart(original.start ?? '') && draft.start >= currentDate;
    return { state: 'open', ...(isRestarted && { lastCompletedOccurrence: null }) };
  }
  return { lastCompletedOccurrence: null };
}

/** Changes the repeat rule. A task that stops repeating keeps its due date, not its first one. */
export function getRepeatChanges(draft, repeat) {
  const isEndingSeries = repeat === 'none' && draft.kind === 'task' && isRepeating(draft);
  return isEndingSeries ? { repeat, start: getDueOccurrence(draft) ?? draft.start } : { repeat };
}

/**
 * Returns the changes that turn `original` into `draft`. Fields that the user left alone are
 * omitted, so that an edit made meanwhile on another device survives.
 */
export function getDraftChanges(original, draft, currentDate) {
  const adjustedDraft = { ...draft, ...getCompletionAdjustments(original, draft, currentDate) };
  const changes = pickChangedFields(adjustedDraft, original);
  const hasScheduleChange = ITEM_SCHEDULE_FIELDS.some((field) => field in changes);
  return hasScheduleChange ? { ...changes, ...pick(draft, ITEM_SCHEDULE_FIELDS) } : changes;
}
