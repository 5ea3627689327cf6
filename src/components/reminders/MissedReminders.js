import { useTranslation } from 'react-i18next';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useServices } from '../../hooks/useServices';
import Button from '../common/Button';
import ReminderSection from './ReminderSection';

export default function MissedReminders() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const missedReminders = useReminderStatus((state) => state.missedReminders);
  if (missedReminders.length === 0) {
    return null;
  }
  return (
    <>
      <ReminderSection title={t('reminders.status.missed')} reminders={missedReminders} />
      <Button
        isSmall
        variant="text"
        label={t('reminders.status.clearMissed')}
        onPress={reminders.acknowledgeMissedReminders}
      />
    </>
  );
}
