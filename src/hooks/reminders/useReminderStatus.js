import { useStore } from 'zustand';
import { useServices } from '../useServices';

export function useReminderStatus(selector) {
  return useStore(useServices().reminders.store, selector);
}
