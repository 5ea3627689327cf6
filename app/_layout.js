import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import AppProviders from '../src/components/shell/AppProviders';
import RootStack from '../src/components/shell/RootStack';
import { useAppFonts } from '../src/hooks/shell/useAppFonts';
import { useLinkResume } from '../src/hooks/shell/useLinkResume';
import { useServices } from '../src/hooks/useServices';
import { useSession } from '../src/hooks/useSession';

export { default as ErrorBoundary } from '../src/components/shell/CrashScreen';

// Puts the tabs beneath a deep link, so that Back lands on Documents.
export const unstable_settings = { anchor: '(tabs)' };

SplashScreen.preventAutoHideAsync();

export default function RootLayout() {
  const { pdfRenderer } = useServices();
  // Fonts load while the session is being restored.
  const hasFonts = useAppFonts();
  const isRestored = useSession((state) => state.status !== 'restoring');
  const isReady = hasFonts && isRestored;
  useLinkResume();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <AppProviders>
      <RootStack />
      <pdfRenderer.Host />
    </AppProviders>
  );
}
