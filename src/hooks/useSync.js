import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useSync(selector) {
  return useStore(useServices().sync.store, selector);
}
