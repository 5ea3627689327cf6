import { useTranslation } from 'react-i18next';
import { getOffsetPresets } from '../../domain/reminderOffsets';
import { getAnchorWallClock } from '../../domain/reminderTimes';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import ChipRow from '../common/ChipRow';
import Sheet from '../common/Sheet';
import CustomOffsetForm from './CustomOffsetForm';

export default function ReminderOffsetSheet({ isOpen, draft, onSelect, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useItemLabels();
  const { allDay: isAllDay, reminderOffsetsMin: offsets } = draft;
  const options = getOffsetPresets(isAllDay).map((value) => ({
    value,
    label: labels.formatOffset(value, isAllDay),
    isSelected: offsets.includes(value),
  }));
  const time = format.formatTime(getAnchorWallClock(draft, draft.start));

  return (
    <Sheet
      isOpen={isOpen}
      title={t('tasks.reminders.label')}
      subtitle={isAllDay ? t('tasks.reminders.allDayHint', { time }) : undefined}
      onClose={onClose}
    >
      <ChipRow
        columns={3}
        label={t('tasks.reminders.label')}
        options={options}
        value={null}
        onChange={onSelect}
      />
      <CustomOffsetForm isAllDay={isAllDay} onSubmit={onSelect} />
    </Sheet>
  );
}
