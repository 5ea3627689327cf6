import { useTranslation } from 'react-i18next';
import { listReminders } from '../../domain/reminderOffsets';
import { useItemLabels } from '../../hooks/items/useItemLabels';
import { useFormat } from '../../hooks/useFormat';
import { useCurrentTime } from '../../hooks/useNow';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import { REMINDER_STYLE_ICONS } from './itemStyles';

export default function ItemRemindersCard({ item, occurrence, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = useItemLabels();
  const reminders = listReminders(item, occurrence, useCurrentTime());
  const isDone = item.state === 'done';

  function renderReminder({ offsetMin, fireAt, hasPassed }, index) {
    const isActive = !hasPassed && !isDone;
    const inactiveText = t(isDone ? 'tasks.detail.reminderOff' : 'tasks.detail.reminderPassed');
    return (
      <ListRow
        key={offsetMin}
        hasDivider={index > 0}
        icon={isActive ? REMINDER_STYLE_ICONS[item.reminderStyle] : 'notifications-off-outline'}
        tone={isActive ? 'accent' : 'neutral'}
        title={labels.formatOffsetBefore(offsetMin, item.allDay)}
        subtitle={isActive ? format.formatInstant(fireAt) : inactiveText}
        value={t(`common.reminderStyles.${item.reminderStyle}.label`)}
      />
    );
  }

  return (
    <Card>
      {reminders.map(renderReminder)}
      {reminders.length === 0 && (
        <ListRow
          hasChevron
          icon="notifications-off-outline"
          tone="neutral"
          title={t('tasks.detail.noReminders')}
          subtitle={t('tasks.detail.noRemindersHint')}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
