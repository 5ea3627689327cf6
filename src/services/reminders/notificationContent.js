import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import { maskDocumentNumber } from '../../domain/documentNumber';
import { NOTIFICATION_CATEGORIES, SNOOZE_MINUTES } from '../../domain/reminders';
import { getItemReminderMs, getItemTimeZone } from '../../domain/reminderTimes';
import {
  MINUTE_MS,
  countDaysBetween,
  getLocalDate,
  getTimePart,
  getUtcOffsetMs,
} from '../../domain/time';
import { getTimeZoneCity } from '../../domain/timeZoneSearch';
import { i18n } from '../../i18n';
import { createFormat } from '../../i18n/format';

export const TEST_NOTIFICATION_ID = 'test';

const CHANNELS = ['gentle', 'quiet', 'urgent'];

const getNotificationText = (key, values) => i18n.t(`reminders.notification.${key}`, values);

/** Returns the texts of the system's channel settings and action buttons. */
export function getConfigurationTexts() {
  const actions = Object.values(NOTIFICATION_CATEGORIES).flat();
  return {
    channelTexts: Object.fromEntries(
      CHANNELS.map((channel) => [
        channel,
        {
          name: i18n.t(`reminders.channels.${channel}.name`),
          description: i18n.t(`reminders.channels.${channel}.description`),
        },
      ]),
    ),
    actionLabels: Object.fromEntries(
      actions.map((action) => [
        action,
        getNotificationText(`actions.${action}`, { count: SNOOZE_MINUTES }),
      ]),
    ),
  };
}

function getDayRelation(dayCount) {
  if (dayCount < 0) {
    return 'past';
  }
  return ['today', 'tomorrow'][dayCount] ?? 'future';
}

function getChannel({ style, hasSound }) {
  return hasSound ? style : 'quiet';
}

/** Returns a format whose "today" is the date in `timeZone` on which the notification fires. */
function createFormatAt(fireAt, timeZone, formatSettings) {
  const currentDate = getLocalDate(fireAt, timeZone);
  return { currentDate, format: createFormat({ ...formatSettings, timeZone, currentDate }) };
}

function getDateBody(subject, { fireAt, occurrence }, { timeZone, formatSettings }) {
  const { currentDate, format } = createFormatAt(fireAt, timeZone, formatSettings);
  const dayCount = countDaysBetween(currentDate, occurrence);
  return getNotificationText(`${subject}.${getDayRelation(dayCount)}`, {
    count: dayCount,
    date: format.formatDate(occurrence),
  });
}

function getTimedBody(item, { fireAt, occurrence }, { timeZone, formatSettings }) {
  const itemZone = getItemTimeZone(item, timeZone);
  const { format } = createFormatAt(fireAt, itemZone, formatSettings);
  const startMs = getItemReminderMs(item, occurrence, 0, timeZone);
  const leadMinutes = Math.round((startMs - fireAt) / MINUTE_MS);
  const dateTime = format.formatDateTime(occurrence);
  const city = getTimeZoneCity(itemZone);
  const isDeviceTime = getUtcOffsetMs(startMs, itemZone) === getUtcOffsetMs(startMs, timeZone);
  const relation = ['past', 'now', 'future'][Math.sign(leadMinutes) + 1];
  return getNotificationText(`${item.kind}.${relation}`, {
    duration: format.formatDuration(Math.abs(leadMinutes)),
    time: isDeviceTime ? dateTime : getNotificationText('zonedTime', { dateTime, city }),
  });
}

function getItemContent(entry, context) {
  const { source: item, linkedDocument } = context;
  return {
    title: maskDocumentNumber(item.title, linkedDocument?.docNumber),
    body:
      item.allDay || getTimePart(entry.occurrence) === ''
        ? getDateBody(`${item.kind}AllDay`, entry, context)
        : getTimedBody(item, entry, context),
    category: linkedDocument ? `${item.kind}WithDocument` : item.kind,
    linkedDocumentId: linkedDocument?.id,
  };
}

function getContent(entry, context) {
  if (entry.sourceType === 'item') {
    return getItemContent(entry, context);
  }
  if (entry.sourceType === 'document') {
    return {
      title: maskDocumentNumber(context.source.title, context.source.docNumber),
      body: getDateBody('document', entry, context),
      category: 'document',
    };
  }
  return {
    title: getNotificationText(`${entry.kind}.title`),
    body: getNotificationText(`${entry.kind}.body`),
  };
}

/**
 * Returns the notification of a plan entry, with text that is true at `entry.fireAt`. It has only
 * strings and numbers, which both systems return unchanged, so it compares equal to the listed one.
 */
export function buildNotification({ style, hasSound, ...entry }, context) {
  return omitBy(
    { ...entry, ...getContent(entry, context), channel: getChannel({ style, hasSound }) },
    isNil,
  );
}

/**
 * Returns a function that builds the notifications of a plan. Translating and formatting 200 texts
 * costs more than planning them, so it reuses those whose inputs equal the previous call's.
 */
export function createNotificationBuilder({ recordStore, locale }) {
  let resultsById = new Map();

  function buildResult(entry, sharedContext) {
    const source = entry.sourceId && recordStore.getRecord(entry.sourceType, entry.sourceId);
    const linkedDocument = recordStore.getRecord('document', source?.linkedDocumentId);
    const { timeZone, formatSettings } = sharedContext;
    const { fireAt, hasSound } = entry;
    const inputs = [
      fireAt,
      hasSound,
      source,
      linkedDocument,
      timeZone,
      ...Object.values(formatSettings),
    ];
    const previousResult = resultsById.get(entry.id);
    if (previousResult?.inputs.every((input, index) => input === inputs[index])) {
      return previousResult;
    }
    const notification = buildNotification(entry, { ...sharedContext, source, linkedDocument });
    return { inputs, notification };
  }

  return function buildNotifications(plan, timeZone) {
    const formatSettings = {
      languageTag: locale.getLanguageTag(),
      uses24HourClock: locale.uses24HourClock(),
    };
    resultsById = new Map(
      plan.map((entry) => [entry.id, buildResult(entry, { timeZone, formatSettings })]),
    );
    return [...resultsById.values()].map(({ notification }) => notification);
  };
}
