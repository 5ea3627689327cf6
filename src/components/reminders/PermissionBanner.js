import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCheckFix } from '../../hooks/reminders/useCheckFix';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import Notice from '../common/Notice';

/** Explains why reminders cannot arrive, or that some did not. Renders nothing when all is well. */
export default function PermissionBanner() {
  const { t } = useTranslation();
  const fixCheck = useCheckFix();
  const permission = useReminderStatus((state) => state.permission);
  const hasPlannedReminders = useReminderStatus((state) => state.hasPlannedReminders);
  const missedCount = useReminderStatus((state) => state.missedReminders.length);

  // Before the first prompt, it matters only once there is a reminder, e.g. from another phone.
  if (permission?.isGranted === false && (!permission.canAskAgain || hasPlannedReminders)) {
    return (
      <Notice
        isBanner
        icon="notifications-off-outline"
        title={t('reminders.banner.title')}
        message={t('reminders.banner.message')}
        actionLabel={t(permission.canAskAgain ? 'reminders.banner.allow' : 'common.openSettings')}
        onAction={() => fixCheck('permission')}
      />
    );
  }
  if (missedCount > 0) {
    return (
      <Notice
        isBanner
        icon="alert-circle-outline"
        title={t('reminders.banner.missedTitle', { count: missedCount })}
        message={t('reminders.banner.missedMessage')}
        actionLabel={t('reminders.banner.review')}
        onAction={() => router.navigate('/settings/reminders')}
      />
    );
  }
  return null;
}
