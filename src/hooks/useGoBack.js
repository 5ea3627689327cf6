import { useNavigation, useRouter } from 'expo-router';
import { useCallback } from 'react';

/**
 * Returns a function that goes back, or to the Documents tab when there is no history. It does
 * nothing once this screen has lost focus, so a double tap or a late save closes no other screen.
 */
export function useGoBack() {
  const router = useRouter();
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace('/');
    }
  }, [navigation, router]);
}
