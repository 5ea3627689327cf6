import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useSettings(selector) {
  return useStore(useServices().settings.store, selector);
}
