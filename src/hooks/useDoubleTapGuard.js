import { useCallback, useRef } from 'react';
import { useServices } from './useServices';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** Returns `acceptTap()`, which is false within `DOUBLE_TAP_TIMEOUT_MS` of the last accepted tap. */
export function useDoubleTapGuard() {
  const { clock } = useServices();
  const lastTapMsRef = useRef(-Infinity);

  return useCallback(() => {
    const tapMs = clock.getMonotonicMs();
    if (tapMs - lastTapMsRef.current < DOUBLE_TAP_TIMEOUT_MS) {
      return false;
    }
    lastTapMsRef.current = tapMs;
    return true;
  }, [clock]);
}
