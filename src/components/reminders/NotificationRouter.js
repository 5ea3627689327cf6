import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { SNOOZE_MINUTES } from '../../domain/reminders';
import { useTimeZone } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';

/** Acts on notification responses, including the one that launched the app. Renders nothing. */
export default function NotificationRouter() {
  const { notifications, notificationActions, reminders } = useServices();
  const { showToast, showErrorToast } = useToast();
  const { t } = useTranslation();
  const timeZone = useTimeZone();
  const plannedTimeZoneRef = useRef(timeZone);

  useEffect(() => {
    function showOutcome({ href, appliedAction }) {
      if (href) {
        router.push(href);
      } else if (appliedAction) {
        showToast(t(`reminders.appliedActions.${appliedAction}`, { count: SNOOZE_MINUTES }));
      }
    }
    function handleResponse(response) {
      notificationActions.handleResponse(response).then(showOutcome).catch(showErrorToast);
    }

    const unsubscribe = notifications.subscribeToResponses(handleResponse);
    const launchResponse = notifications.takeLastResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    return unsubscribe;
  }, [notifications, notificationActions, showToast, showErrorToast, t]);

  // The zone can change while the app stays in the foreground, as when a plane lands.
  useEffect(() => {
    if (plannedTimeZoneRef.current !== timeZone) {
      plannedTimeZoneRef.current = timeZone;
      reminders.reconcile();
    }
  }, [reminders, timeZone]);

  return null;
}
