import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getLocalDate } from '../../domain/time';
import { useReminderStatus } from '../../hooks/reminders/useReminderStatus';
import { useUpcomingReminders } from '../../hooks/reminders/useUpcomingReminders';
import { useFormat } from '../../hooks/useFormat';
import { useTimeZone } from '../../hooks/useNow';
import { spacing } from '../../theme';
import GradientCard from '../common/GradientCard';
import Text from '../common/Text';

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
  const { overline, title, message } = useSummaryTexts();
  return (
    <GradientCard style={styles.card}>
      <Text variant="overline" color="heroLabel">
        {overline}
      </Text>
      <Text variant="title" color="onGradient">
        {title}
      </Text>
      <Text variant="bodySmall" color="onGradientMuted">
        {message}
      </Text>
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.lg },
});
