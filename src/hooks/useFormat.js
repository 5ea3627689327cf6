import { useDeviceTime } from './useDeviceTime';

/** Returns the formatters of `createFormat`; the object changes with the date, zone or locale. */
export function useFormat() {
  return useDeviceTime((state) => state.format);
}
