import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNDO_TIMEOUT_MS } from '../../domain/limits';
import { ToastContext } from '../../hooks/useToast';
import { sizes, spacing } from '../../theme';
import Toast from './Toast';

const CONFIRMATION_TIMEOUT_MS = 3000;
// Clears the tab bar and the floating button, and with them any footer.
const BOTTOM_OFFSET = sizes.tabBarHeight + spacing.lg + sizes.fabSize + spacing.md;

/** Shows the latest toast of `useToast` above `children`. */
export default function ToastProvider({ children }) {
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timeoutMs = toast.onUndo || toast.isError ? UNDO_TIMEOUT_MS : CONFIRMATION_TIMEOUT_MS;
    const timer = setTimeout(() => setToast(null), timeoutMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <KeyboardStickyView
        pointerEvents={toast?.onUndo ? 'auto' : 'none'}
        offset={{ opened: bottom + sizes.tabBarHeight }}
        style={[styles.host, { bottom: bottom + BOTTOM_OFFSET }]}
      >
        {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardStickyView>
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.screenGutter,
    right: spacing.screenGutter,
  },
});
