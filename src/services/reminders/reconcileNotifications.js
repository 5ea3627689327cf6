import isEqual from 'lodash/isEqual';
import { isBeingDelivered } from '../../domain/reminderLog';

/** A trigger this close can be in the past by the time the OS reads it, and then never fires. */
const MIN_TRIGGER_LEAD_MS = 1000;

/**
 * Makes the OS's `listedNotifications` match `plannedNotifications`, one call at a time. A failed
 * call is reported and does not stop the others. Resolves with the notifications now pending, those
 * presented at once, and the number of failures.
 *
 * `isAlarmStateUnknown` registers unchanged notifications again. Without `isPermitted` nothing is
 * added, and unchanged notifications stay in case the user allows them again.
 */
export async function reconcileNotifications(
  { notifications, clock, errorReporter },
  {
    plannedNotifications,
    listedNotifications,
    maxPendingCount,
    isPermitted,
    isAlarmStateUnknown,
    signal,
  },
) {
  const pending = new Map(listedNotifications.map((listed) => [listed.id, listed]));
  const planned = new Map(plannedNotifications.map((entry) => [entry.id, entry]));
  const presentedNotifications = [];
  const errors = [];

  const isDue = ({ fireAt }) => fireAt < clock.getNowMs() + MIN_TRIGGER_LEAD_MS;
  const isUnchanged = (notification) => isEqual(notification, pending.get(notification.id));

  function isLeftToSystem(listed) {
    const nowMs = clock.getNowMs();
    const isImminent = listed.fireAt > nowMs && isDue(listed) && planned.has(listed.id);
    return isImminent || isBeingDelivered(listed, nowMs);
  }

  function needsCancellation(listed) {
    const entry = planned.get(listed.id);
    const isReplaceable = entry && (isUnchanged(entry) || (isPermitted && !isDue(entry)));
    return !isReplaceable && !isLeftToSystem(listed);
  }

  async function cancelNotification({ id }) {
    await notifications.cancel(id);
    pending.delete(id);
  }

  async function registerNotification(notification) {
    const { id } = notification;
    if (pending.has(id) && (isDue(notification) || isLeftToSystem(pending.get(id)))) {
      return;
    }
    if (isDue(notification)) {
      await notifications.present(notification);
      presentedNotifications.push(notification);
      return;
    }
    const futureCount = [...pending.values()].filter(
      ({ fireAt }) => fireAt > clock.getNowMs(),
    ).length;
    if (!pending.has(id) && futureCount >= maxPendingCount) {
      throw new Error(`Pending count ${futureCount} leaves no slot below ${maxPendingCount}`);
    }
    await notifications.schedule(notification);
    pending.set(id, notification);
  }

  async function applyEach(operation, operands) {
    for (const operand of operands) {
      if (!signal.aborted) {
        await operation(operand).catch((error) => errors.push(error));
      }
    }
  }

  // Cancelling first keeps the pending count within the limit at every moment.
  await applyEach(cancelNotification, listedNotifications.filter(needsCancellation));
  if (isPermitted) {
    await applyEach(
      registerNotification,
      plannedNotifications.filter((entry) => isAlarmStateUnknown || !isUnchanged(entry)),
    );
  }
  if (errors.length > 0) {
    errorReporter.report(errors[0]);
  }
  return {
    pendingNotifications: [...pending.values()],
    presentedNotifications,
    failureCount: errors.length,
  };
}
