import { PortalProvider } from '@gorhom/portal';
import { createContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the setter of the number of open overlays. */
export const OverlayCountContext = createContext(null);

/** Hosts sheets and dialogs above `children`, which screen readers skip while one is open. */
export default function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);
  return (
    <OverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
