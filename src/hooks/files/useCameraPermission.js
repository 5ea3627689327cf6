import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../useServices';

/** Returns { isCameraDenied, refreshPermission }. It refreshes itself after a visit to Settings. */
export function useCameraPermission() {
  const { pickers, appState, errorReporter } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const refreshPermission = useCallback(
    () => pickers.isCameraDenied().then(setIsCameraDenied, errorReporter.report),
    [pickers, errorReporter],
  );

  useEffect(() => {
    refreshPermission();
    return appState.subscribe((state) => state === 'active' && refreshPermission());
  }, [appState, refreshPermission]);

  return { isCameraDenied, refreshPermission };
}
