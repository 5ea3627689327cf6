import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import AppProviders from '../src/components/shell/AppProviders';
import LinkResumer from '../src/components/shell/LinkResumer';
import RootStack from '../src/components/shell/RootStack';
import { useAppFonts } from '../src/hooks/shell/useAppFonts';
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

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <>
      <LinkResumer />
      {isReady && (
        <AppProviders>
          <RootStack />
          <pdfRenderer.Host />
        </AppProviders>
      )}
    </>
  );
}
