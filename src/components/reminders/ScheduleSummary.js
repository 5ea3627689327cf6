import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/time';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useUpcomingReminders } from '../../hooks/reminders/useUpcomingReminders';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useNow';
import SummaryCard from '../common/SummaryCard';

function useSummaryTexts() {
  const { t } = useTranslation();
  const { formatCompactDate } = useFormat();
  const timeZone = useTimeZone();
  const isGranted = useReminderStatus((state) => state.permission?.isGranted);
  const { upcomingReminders, scheduledThroughMs, isLimited } = useUpcomingReminders();

  if (isGranted === false) {
    return {
      overline: t('reminders.status.offOverline'),
      title: t('reminders.status.offTitle'),
      message: t('reminders.status.offMessage'),
    };
  }
  const overline = t('reminders.status.count', { count: upcomingReminders.length });
  if (scheduledThroughMs === null) {
    return {
      overline,
      title: t('reminders.status.emptyTitle'),
      message: t('reminders.status.emptyMessage'),
    };
  }
  // No-break spaces keep the date on one line.
  const date = formatCompactDate(getLocalDate(scheduledThroughMs, timeZone)).replace(
    / /g,
    '\u00a0',
  );
  return {
    overline,
    title: t('reminders.status.scheduledThrough', { date }),
    message: t(isLimited ? 'reminders.status.limited' : 'reminders.status.offline'),
  };
}

export default function ScheduleSummary() {
  const texts = useSummaryTexts();
  return <SummaryCard {...texts} />;
}
