import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SNOOZE_MINUTES } from '../../domain/reminders';
import { useTimeZone } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Opens the screen or shows the toast of each notification response. Renders nothing. */
export default function NotificationRouter() {
  const { notificationActions, reminders } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const plannedTimeZoneRef = useRef(timeZone);

  useEffect(() => {
    function showOutcome({ href, appliedAction, error }) {
      if (href) {
        router.push(href);
      } else if (appliedAction) {
        showToast(t(`reminders.appliedActions.${appliedAction}`, { count: SNOOZE_MINUTES }));
      } else if (error) {
        showErrorToast(error);
      }
    }
    return notificationActions.subscribeToOutcomes(showOutcome);
  }, [notificationActions, showToast, showErrorToast, t]);

  // The zone can change while the app stays in the foreground, as when a plane lands.
  useEffect(() => {
    if (plannedTimeZoneRef.current !== timeZone) {
      plannedTimeZoneRef.current = timeZone;
      reminders.reconcile();
    }
  }, [reminders, timeZone]);

  return null;
}
