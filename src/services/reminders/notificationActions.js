import { getViewerPath } from '../../domain/appLinks';
import { getCompletionChanges } from '../../domain/recurrence';
import { createLogRecord, upsertRecords } from '../../domain/reminderLog';
import {
  BACKGROUND_ACTIONS,
  SNOOZE_MINUTES,
  createSnooze,
  isOccurrenceOpen,
} from '../../domain/reminders';
import { MINUTE_MS } from '../../domain/time';

function getHref({ action, notification: { sourceType, sourceId, linkedDocumentId } }) {
  if (action === 'openDocument' && linkedDocumentId) {
    return getViewerPath(linkedDocumentId);
  }
  return sourceId ? `/${sourceType}/${sourceId}` : '/settings/reminders';
}

/** Handles taps and action buttons. One response can arrive by listener, task and cold start. */
export function createNotificationActions(context, { scheduler, reminders }) {
  const { notifications, recordStore, records, appState, clock, errorReporter } = context;
  const openedKeys = new Set();
  /** Outcomes that wait for a screen, e.g. behind the app lock. */
  const pendingOutcomes = [];
  let outcomeListener = null;
  let unsubscribeFromResponses = null;

  /** Resolves with the log records to add, or null when there is nothing left to do. */
  async function applyAction({ action, notification }) {
    const source = recordStore.getRecord(notification.sourceType, notification.sourceId);
    const nowMs = clock.getNowMs();
    if (action === 'snooze') {
      const snooze = createSnooze(notification, nowMs + SNOOZE_MINUTES * MINUTE_MS);
      return isOccurrenceOpen(notification, source) ? [createLogRecord(snooze, 'scheduled')] : null;
    }
    if (source?.kind !== 'task') {
      return null;
    }
    const { occurrence } = notification;
    const timeZone = clock.getTimeZone();
    const changes = getCompletionChanges(source, { occurrence, nowMs, timeZone });
    await records.saveRecord('item', source.id, changes);
    return [];
  }

  async function handleBackgroundAction(response) {
    const { action, notification } = response;
    let isApplied = false;
    await scheduler.updateLog(async (reminderLog) => {
      const handledActions = reminderLog.find(({ id }) => id === notification.id)?.handledActions;
      const addedRecords = handledActions?.includes(action) ? null : await applyAction(response);
      if (addedRecords === null) {
        return reminderLog;
      }
      isApplied = true;
      // The time of the action keeps the record from expiring before a repeated response.
      const record = createLogRecord({ ...notification, fireAt: clock.getNowMs() }, 'fired');
      return upsertRecords(reminderLog, [
        { ...record, handledActions: [...(handledActions ?? []), action] },
        ...addedRecords,
      ]);
    });
    await reminders.reconcile();
    // Android keeps a notification after a press on one of its buttons.
    await notifications.dismiss(notification.id);
    return isApplied ? { appliedAction: action } : {};
  }

  /** Resolves with `{ href }` to open, `{ appliedAction }`, or `{}` for a repeated response. */
  async function handleResponse(response) {
    const { action, notification } = response;
    if (BACKGROUND_ACTIONS.includes(action)) {
      return handleBackgroundAction(response);
    }
    const key = `${action}/${notification.id}/${notification.fireAt}`;
    if (openedKeys.has(key)) {
      return {};
    }
    openedKeys.add(key);
    notifications.dismiss(notification.id).catch(errorReporter.report);
    return { href: getHref(response) };
  }

  async function receiveResponse(response) {
    const outcome = await handleResponse(response).catch((error) => ({ error }));
    if (outcomeListener) {
      outcomeListener(outcome);
    } else if (outcome.href || appState.getState() !== 'background') {
      // The result of a button pressed with the app closed would be stale at the next launch.
      pendingOutcomes.push(outcome);
    }
  }

  /** Calls `listener` with each result of `handleResponse`, or `{ error }`, pending ones first. */
  function subscribeToOutcomes(listener) {
    outcomeListener = listener;
    pendingOutcomes.splice(0).forEach((outcome) => listener(outcome));
    return () => {
      outcomeListener = null;
    };
  }

  function start() {
    unsubscribeFromResponses = notifications.subscribeToResponses(receiveResponse);
    const launchResponse = notifications.takeLastResponse();
    if (launchResponse) {
      receiveResponse(launchResponse);
    }
  }

  return { handleResponse, subscribeToOutcomes, start, stop: () => unsubscribeFromResponses() };
}
