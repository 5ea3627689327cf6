import { useEffect, useEffectEvent } from 'react';
import { useIsOnline } from '../useIsOnline';

/** Opens a file that could not be read again when it arrives or the connection returns. */
export function useRetryOnRecovery(page, fileState) {
  const isOnline = useIsOnline();
  const isAvailable = fileState.status === 'available';

  const retryIfUnreadable = useEffectEvent(() => {
    if (page.status === 'unreadable') page.retry();
  });

  useEffect(() => {
    if (isOnline) retryIfUnreadable();
  }, [isOnline]);

  useEffect(() => {
    if (isAvailable) retryIfUnreadable();
  }, [isAvailable]);
}
