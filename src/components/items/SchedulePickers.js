import { useTranslation } from 'react-i18next';
import {
  getDefaultStart,
  getStartChanges,
  getStartTimeZoneChanges,
  replaceDate,
} from '../../domain/itemDraft';
import { getDatePart, getTimePart } from '../../domain/time';
import { useCurrentTime } from '../../hooks/useNow';
import PickerSheet from '../common/PickerSheet';
import TimeZoneSheet from './TimeZoneSheet';

/** The date, time and zone pickers. `picker` is `{ field, mode, isOpen }`. */
export default function SchedulePickers({ draft, picker, onChange, onClose }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { field, mode, isOpen } = picker;
  const isTask = draft.kind === 'task';
  const value = draft[field] ?? draft.start;
  const defaultStart = getDefaultStart(draft, now);
  const date = getDatePart(value ?? defaultStart);
  const time = getTimePart(value ?? '') || getTimePart(defaultStart);
  const titlePrefix = `tasks.form.${isTask ? 'due' : field}`;
  const isClearable = draft[field] !== null && (isTask || field === 'end');

  function setValue(nextValue) {
    onChange(field === 'start' ? getStartChanges(draft, nextValue) : { end: nextValue });
  }

  function setTimeZone(zone) {
    onChange(field === 'start' ? getStartTimeZoneChanges(draft, zone) : { endTimeZone: zone });
  }

  return (
    <>
      <PickerSheet
        isOpen={isOpen && mode === 'date'}
        mode="date"
        title={t(`${titlePrefix}Date`)}
        value={date}
        onChange={(nextDate) => setValue(replaceDate(value, nextDate))}
        onClear={isClearable ? () => setValue(null) : undefined}
        onClose={onClose}
      />
      <PickerSheet
        isOpen={isOpen && mode === 'time'}
        mode="time"
        title={t(`${titlePrefix}Time`)}
        value={time}
        onChange={(nextTime) => setValue(`${date}T${nextTime}`)}
        onClose={onClose}
      />
      <TimeZoneSheet
        isOpen={isOpen && mode === 'timeZone'}
        title={t(`tasks.timeZones.${field}TimeZone`)}
        value={draft[`${field}TimeZone`]}
        wallClock={value}
        onChange={setTimeZone}
        onClose={onClose}
      />
    </>
  );
}
