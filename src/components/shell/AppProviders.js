import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useAccountQueryClient } from '../../hooks/shell/useAccountQueryClient';
import { i18n } from '../../i18n';
import OverlayProvider from '../common/OverlayProvider';
import ToastProvider from '../common/ToastProvider';
import AppLockGate from './AppLockGate';
import AppTheme from './AppTheme';

/** Sheets render at `OverlayProvider`, so every context they need and the lock come before it. */
export default function AppProviders({ children }) {
  const queryClient = useAccountQueryClient();
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <QueryClientProvider client={queryClient}>
              <AppTheme>
                <AppLockGate>
                  <ToastProvider>
                    <OverlayProvider>{children}</OverlayProvider>
                  </ToastProvider>
                </AppLockGate>
              </AppTheme>
            </QueryClientProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
