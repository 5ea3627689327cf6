import { Portal } from '@gorhom/portal';
import { NavigationContext } from 'expo-router/react-navigation';
import { useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useTheme } from '../../hooks/useTheme';
import { TRANSITION_DURATION_MS } from '../../theme';
import { OverlayStackContext } from './OverlayProvider';
import ThemeScope from './ThemeScope';

/**
 * The modal layer under a sheet or dialog. It is a portal and not a native `Modal`, so that
 * overlays can stack on iOS and the app lock and toasts can cover them. What lies beneath is
 * `aria-hidden`; `aria-modal` would hide the toast as well.
 */
export default function Overlay({ label, onClose, children }) {
  const { colors, isDark } = useTheme();
  const id = useId();
  const { overlayIds, setOverlayIds } = useContext(OverlayStackContext);
  const navigation = useContext(NavigationContext);
  useHardwareBack(onClose);

  // A notification or shortcut can open another screen while the overlay is open.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, [id, setOverlayIds]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-hidden={overlayIds.slice(0, -1).includes(id)}
        aria-label={label}
        onAccessibilityEscape={() => onClose()}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          entering={FadeIn.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        >
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={() => onClose()}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        <ThemeScope isDark={isDark} isOnSurface>
          {children}
        </ThemeScope>
      </View>
    </Portal>
  );
}
