import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { getAllDayChanges, getRepeatChanges, getTimedChanges } from '../../domain/itemDraft';
import { ITEM_SCHEDULE_FIELDS, REPEAT_RULES } from '../../domain/schemas/item';
import { useCurrentTime } from '../../hooks/useNow';
import Card from '../common/Card';
import ColumnPair from '../common/ColumnPair';
import Divider from '../common/Divider';
import Field from '../common/Field';
import ListRow from '../common/ListRow';
import OptionSheet from '../common/OptionSheet';
import SwitchRow from '../common/SwitchRow';
import EventBoundary from './EventBoundary';
import SchedulePickers from './SchedulePickers';
import TaskDueFields from './TaskDueFields';

// Below this screen width, "Repeat" and "Monthly" do not fit in half a card.
const MIN_OPTION_COLUMNS_WIDTH = 385;

/** The dates, times, zones, all-day switch and repeat rule of `draft`. */
export default function ScheduleField({ draft, errors, onChange }) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [picker, setPicker] = useState({ field: 'start', mode: 'date', isOpen: false });
  // Turning "All day" off again restores the times and zones that it removed.
  const [timedDraft, setTimedDraft] = useState(null);
  const error = ITEM_SCHEDULE_FIELDS.map((field) => errors[field]?.message).find(Boolean);
  const repeatOptions = REPEAT_RULES.map((value) => ({
    value,
    label: t(`tasks.repeat.${value}`),
    subtitle: value === 'monthly' ? t('tasks.repeat.monthlyHint') : undefined,
  }));

  function openPicker(field, mode) {
    Keyboard.dismiss();
    setPicker({ field, mode, isOpen: true });
  }

  const closePicker = () => setPicker((current) => ({ ...current, isOpen: false }));

  function setAllDay(isAllDay) {
    setTimedDraft(isAllDay ? draft : null);
    onChange(isAllDay ? getAllDayChanges(draft) : getTimedChanges(draft, timedDraft, now));
  }

  const renderBoundary = (field) => (
    <EventBoundary
      draft={draft}
      field={field}
      hasError={Boolean(errors[field])}
      onOpenPicker={openPicker}
    />
  );

  return (
    <Field error={error}>
      <Card>
        {draft.kind === 'event' ? (
          <ColumnPair left={renderBoundary('start')} right={renderBoundary('end')} />
        ) : (
          <TaskDueFields draft={draft} onOpenPicker={openPicker} />
        )}
        {draft.start !== null && (
          <>
            <Divider />
            <ColumnPair
              minWidth={MIN_OPTION_COLUMNS_WIDTH}
              left={
                <SwitchRow title={t('tasks.allDay')} value={draft.allDay} onChange={setAllDay} />
              }
              right={
                <ListRow
                  hasChevron
                  title={t('tasks.repeat.label')}
                  value={t(`tasks.repeat.${draft.repeat}`)}
                  onPress={() => openPicker('start', 'repeat')}
                />
              }
            />
          </>
        )}
      </Card>
      <SchedulePickers draft={draft} picker={picker} onChange={onChange} onClose={closePicker} />
      <OptionSheet
        isOpen={picker.isOpen && picker.mode === 'repeat'}
        title={t('tasks.repeat.label')}
        options={repeatOptions}
        value={draft.repeat}
        onChange={(repeat) => onChange(getRepeatChanges(draft, repeat))}
        onClose={closePicker}
      />
    </Field>
  );
}
