import { useMemo } from 'react';
import { useDeviceTime } from './useDeviceTime';

/** Returns the time in epoch milliseconds, updated every minute and on foreground. */
export function useNowMs() {
  return useDeviceTime((state) => state.nowMs);
}

/** Returns the device's date as `YYYY-MM-DD`, updated at midnight and on foreground. */
export function useCurrentDate() {
  return useDeviceTime((state) => state.settings.currentDate);
}

/** Returns the device's IANA time zone. */
export function useTimeZone() {
  return useDeviceTime((state) => state.settings.timeZone);
}

/** Returns the `{ nowMs, timeZone }` that domain rules take. It changes once a minute. */
export function useCurrentTime() {
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  return useMemo(() => ({ nowMs, timeZone }), [nowMs, timeZone]);
}
