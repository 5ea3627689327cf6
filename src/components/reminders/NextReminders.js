import { useTranslation } from 'react-i18next';
import { useUpcomingReminders } from '../../hooks/reminders/useUpcomingReminders';
import ReminderSection from './ReminderSection';

const VISIBLE_COUNT = 5;

export default function NextReminders() {
  const { t } = useTranslation();
  const { upcomingReminders } = useUpcomingReminders();
  if (upcomingReminders.length === 0) {
    return null;
  }
  return (
    <ReminderSection
      title={t('reminders.status.next')}
      reminders={upcomingReminders.slice(0, VISIBLE_COUNT)}
    />
  );
}
