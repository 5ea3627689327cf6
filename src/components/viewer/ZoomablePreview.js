import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useViewerPage } from '../../hooks/viewer/useViewerPage';
import { openDataUri } from '../../services/files/dataUri';

/**
 * Lets the preview `uri` be zoomed from the first time that `shouldStart` is set. `children` stay
 * visible until the viewer page has rendered.
 */
export default function ZoomablePreview({ uri, shouldStart, onSwipe, children }) {
  const { WebView, crypto } = useServices();
  const page = useViewerPage({ openFile: async () => openDataUri(crypto, uri), onSwipe });
  const [hasStarted, setHasStarted] = useState(false);
  if (shouldStart && !hasStarted) setHasStarted(true);

  return (
    <View style={styles.stage}>
      {hasStarted && page.isWebViewUsable && <WebView {...page.webViewProps} />}
      {page.status !== 'rendered' && children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
