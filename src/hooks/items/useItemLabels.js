import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getOccurrenceEnd } from '../../domain/recurrence';
import { splitOffset } from '../../domain/reminderOffsets';
import { getItemTimeZone } from '../../domain/reminderTimes';
import {
  DAY_MS,
  MINUTE_MS,
  countDaysBetween,
  getLocalDate,
  getDatePart,
  getUtcOffsetMs,
  isValidTimeZone,
  toEpochMs,
} from '../../domain/time';
import { formatUtcOffset, getTimeZoneCity } from '../../domain/timeZoneSearch';
import { useFormat } from '../useFormat';
import { useTimeZone } from '../useNow';

function createItemLabels({ t, format, deviceZone }) {
  /** Names the zone only when it differs from the phone's: "10:05 Tokyo". */
  function appendZone(text, zone) {
    return zone && zone !== deviceZone ? `${text} ${getTimeZoneCity(zone)}` : text;
  }

  function formatOffset(offsetMin, isAllDay) {
    if (offsetMin === 0) {
      return t(isAllDay ? 'tasks.offsets.onDay' : 'tasks.offsets.atTime');
    }
    const { count, unit } = splitOffset(offsetMin);
    return t(`tasks.offsets.${unit}`, { count });
  }

  return {
    formatOffset,

    formatOffsetBefore(offsetMin, isAllDay) {
      const offset = formatOffset(offsetMin, isAllDay);
      return offsetMin === 0 ? offset : t('tasks.offsets.before', { offset });
    },

    /** Returns "in 4 h 30 min", "tomorrow" or "in 33 days". */
    formatCountdown(item, occurrence, nowMs) {
      const remainingMs = toEpochMs(occurrence, getItemTimeZone(item, deviceZone)) - nowMs;
      if (item.allDay || remainingMs >= DAY_MS) {
        const count = countDaysBetween(getLocalDate(nowMs, deviceZone), occurrence);
        return count <= 0 ? t('tasks.countdown.today') : t('tasks.countdown.inDays', { count });
      }
      if (remainingMs <= 0) {
        return t('tasks.countdown.now');
      }
      const duration = format.formatDuration(Math.ceil(remainingMs / MINUTE_MS));
      return t('tasks.countdown.inDuration', { duration });
    },

    /** Returns "Tokyo, GMT+9", with the offset that `zone` has at `wallClock`. */
    formatZone(zone, wallClock) {
      const city = getTimeZoneCity(zone);
      if (!isValidTimeZone(zone)) {
        return city;
      }
      const offset = formatUtcOffset(getUtcOffsetMs(toEpochMs(wallClock, zone), zone));
      return t('tasks.timeZones.label', { city, offset });
    },

    /** Returns "Fri 8 Jan, 17:00". */
    formatStart(item, occurrence) {
      if (occurrence === null) {
        return t('tasks.noDate');
      }
      return appendZone(
        format.formatDateTime(occurrence, { hasWeekday: true }),
        item.startTimeZone,
      );
    },

    /** Returns "11:20 – 13 Feb, 10:05 Tokyo", for where the start date is already shown. */
    formatTimes(item, occurrence) {
      const end = getOccurrenceEnd(item, occurrence);
      const isSingleDate = end === null || getDatePart(end) === getDatePart(occurrence);
      if (item.allDay) {
        return isSingleDate
          ? t('tasks.allDay')
          : t('tasks.range', {
              start: format.formatCompactDate(occurrence),
              end: format.formatCompactDate(end),
            });
      }
      const startTime = format.formatTime(occurrence);
      if (end === null) {
        return appendZone(startTime, item.startTimeZone);
      }
      const isSingleZone = item.startTimeZone === item.endTimeZone;
      const endText = isSingleDate ? format.formatTime(end) : format.formatDateTime(end);
      return t('tasks.range', {
        start: isSingleZone ? startTime : appendZone(startTime, item.startTimeZone),
        end: appendZone(endText, item.endTimeZone),
      });
    },
  };
}

/** Returns formatters for the times, zones and reminder offsets of items. */
export function useItemLabels() {
  const { t } = useTranslation();
  const format = useFormat();
  const deviceZone = useTimeZone();
  return useMemo(() => createItemLabels({ t, format, deviceZone }), [t, format, deviceZone]);
}
