import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useTheme } from '../../hooks/useTheme';
import { PROTECTED_ROUTES } from './routes';

/** The root navigator. Without a session only the sign-in route exists. */
export default function RootStack() {
  const { errorReporter } = useServices();
  const { colors, isDark } = useTheme();
  const isSignedIn = useSession((state) => state.status === 'signedIn');
  const motionOptions = useReducedMotion() ? { animation: 'fade' } : {};
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors.background]);

  useEffect(() => {
    setBackgroundColorAsync(colors.background).catch(errorReporter.report);
  }, [colors.background, errorReporter]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          {Object.entries(PROTECTED_ROUTES).map(([name, options]) => (
            <Stack.Screen key={name} name={name} options={{ ...options, ...motionOptions }} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
