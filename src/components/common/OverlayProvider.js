import { PortalProvider } from '@gorhom/portal';
import { createContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Holds the ids of the open overlays, lowest first, and their setter. */
export const OverlayStackContext = createContext(null);

/** Hosts sheets and dialogs above `children`, which screen readers skip while one is open. */
export default function OverlayProvider({ children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const overlayStack = useMemo(() => ({ overlayIds, setOverlayIds }), [overlayIds]);
  return (
    <OverlayStackContext value={overlayStack}>
      <PortalProvider>
        <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
