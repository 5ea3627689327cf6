import { useMemo } from 'react';
import { useNowMs, useTimeZone } from '../useNow';

/** Returns the `{ nowMs, timeZone }` that item rules take. It changes once a minute. */
export function useCurrentTime() {
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  return useMemo(() => ({ nowMs, timeZone }), [nowMs, timeZone]);
}
