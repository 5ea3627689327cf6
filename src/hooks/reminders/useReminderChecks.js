import { listReminderChecks } from '../../domain/reminderChecks';
import { useReminderStatus } from './useReminderStatus';

/** Returns the checks that this phone can read, and how many of them fail. */
export function useReminderChecks() {
  const checks = listReminderChecks({
    permission: useReminderStatus((state) => state.permission),
    deliverySettings: useReminderStatus((state) => state.deliverySettings),
    hasFailure: useReminderStatus((state) => state.hasFailure),
  });
  return { checks, failingCount: checks.filter(({ isPassing }) => !isPassing).length };
}
