import { useCallback, useEffect, useRef, useState } from 'react';
import { useServices } from '../useServices';

const COUNTDOWN_INTERVAL_MS = 250;

function useRemainingWait(note, onError) {
  const { noteLocks } = useServices();
  const [remainingWaitMs, setRemainingWaitMs] = useState(0);
  const isWaiting = remainingWaitMs > 0;
  const refresh = useCallback(
    () =>
      noteLocks
        .getThrottleStatus(note)
        .then((status) => setRemainingWaitMs(status.remainingWaitMs), onError),
    [note, noteLocks, onError],
  );

  useEffect(() => {
    refresh();
    const interval = isWaiting ? setInterval(refresh, COUNTDOWN_INTERVAL_MS) : undefined;
    return () => clearInterval(interval);
  }, [isWaiting, refresh]);

  return { remainingWaitMs, refresh };
}

/** Runs unlock attempts on `note`, starting with biometrics, and calls `onUnlock(key)`. */
export function useUnlock(note, onUnlock) {
  const { haptics, noteLocks } = useServices();
  const [error, setError] = useState(null);
  const [isBiometricKeyMissing, setIsBiometricKeyMissing] = useState(false);
  const { remainingWaitMs, refresh } = useRemainingWait(note, setError);
  // Null once the prompt has closed, so that a late result opens nothing.
  const onUnlockRef = useRef(null);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    onUnlockRef.current = onUnlock;
    return () => {
      onUnlockRef.current = null;
    };
  }, [onUnlock]);

  /** Resolves with the attempt's result, or status 'failed' after an error. */
  const runAttempt = useCallback(
    async (attempt) => {
      try {
        const result = await attempt;
        const { status, key } = result;
        setError(null);
        if (status === 'unlocked') {
          haptics.playSuccess();
          onUnlockRef.current?.(key);
        } else if (status === 'unavailable') {
          setIsBiometricKeyMissing(true);
        } else if (status !== 'cancelled') {
          haptics.playWarning();
          await refresh();
        }
        return result;
      } catch (attemptError) {
        setError(attemptError);
        return { status: 'failed' };
      }
    },
    [haptics, refresh],
  );

  useEffect(() => {
    if (note.lockType === 'biometric' && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      runAttempt(noteLocks.unlockWithBiometrics(note));
    }
  }, [note, noteLocks, runAttempt]);

  return {
    remainingWaitMs,
    error,
    isBiometricKeyMissing,
    tryPassword: (password) => runAttempt(noteLocks.unlockWithPassword(note, password)),
    tryBiometrics: () => runAttempt(noteLocks.unlockWithBiometrics(note)),
  };
}
