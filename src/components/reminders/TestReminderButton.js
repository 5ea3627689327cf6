import { useTranslation } from 'react-i18next';
import { useCheckFix } from '../../hooks/reminders/useCheckFix';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { TEST_DELAY_SECONDS } from '../../services/reminders/reminders';
import Button from '../common/Button';

/** Sends a test reminder, or offers to allow notifications while a test could not arrive. */
export default function TestReminderButton() {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const { showToast, showErrorToast } = useToast();
  const fixCheck = useCheckFix();
  const permission = useReminderStatus((state) => state.permission);

  function sendTestReminder() {
    reminders
      .sendTestReminder()
      .then(() => showToast(t('reminders.status.testSent', { count: TEST_DELAY_SECONDS })))
      .catch(showErrorToast);
  }

  const isOff = permission?.isGranted === false;
  return (
    <Button
      icon="notifications-outline"
      label={t(isOff ? 'reminders.status.allow' : 'reminders.status.sendTest')}
      disabled={permission === null}
      onPress={isOff ? () => fixCheck('permission') : sendTestReminder}
    />
  );
}
