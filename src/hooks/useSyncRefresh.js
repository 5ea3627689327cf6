import { useState } from 'react';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns pull-to-refresh props that run a sync and the optional async `extraRefresh`. */
export function useSyncRefresh(extraRefresh) {
  const { sync } = useServices();
  const { showErrorToast } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    try {
      await Promise.all([sync.run(), extraRefresh?.()]);
      const { error } = sync.store.getState();
      if (error) {
        showErrorToast(error);
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: refresh };
}
