import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import IconButton from '../common/IconButton';

export default function ReminderStatusButton() {
  const { t } = useTranslation();
  const isOff = useReminderStatus(
    ({ permission }) => permission !== null && !permission.isGranted && !permission.canAskAgain,
  );
  return (
    <IconButton
      icon={isOff ? 'notifications-off-outline' : 'notifications-outline'}
      label={t(isOff ? 'reminders.status.titleWhenOff' : 'reminders.status.title')}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}
