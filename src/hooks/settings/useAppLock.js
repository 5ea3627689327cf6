import { useStore } from 'zustand';
import { useServices } from '../useServices';

export function useAppLock(selector) {
  return useStore(useServices().appLock.store, selector);
}
