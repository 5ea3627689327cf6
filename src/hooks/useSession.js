import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useSession(selector) {
  return useStore(useServices().session.store, selector);
}
