import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '../useServices';

/** Keeps the screen bright and on while the route is focused and the app is active. */
export function useScreenBoost(isEnabled) {
  const { screenControls, appState, errorReporter } = useServices();

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;

      function setBoosted(isBoosted) {
        const change = isBoosted ? screenControls.boostScreen() : screenControls.restoreScreen();
        change.catch(errorReporter.report);
      }

      setBoosted(appState.getState() === 'active');
      // iOS ignores a brightness change from the background, so 'inactive' already restores it.
      const unsubscribe = appState.subscribe((state) => setBoosted(state === 'active'));
      return () => {
        unsubscribe();
        setBoosted(false);
      };
    }, [isEnabled, screenControls, appState, errorReporter]),
  );
}
