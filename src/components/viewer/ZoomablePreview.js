import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useViewerPage } from '../../hooks/viewer/useViewerPage';
import { openDataUri } from '../../services/files/dataUri';

/** Lets the preview `uri` be zoomed. `children` stay visible until the viewer page has rendered. */
export default function ZoomablePreview({ uri, onSwipe, children }) {
  const { WebView, crypto } = useServices();
  const page = useViewerPage({ openFile: async () => openDataUri(crypto, uri), onSwipe });

  return (
    <View style={styles.stage}>
      {page.isWebViewUsable && <WebView {...page.webViewProps} />}
      {page.status !== 'rendered' && children}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
});
