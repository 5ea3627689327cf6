import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import viewerHtmlAsset from '../../../pdf-viewer/generated/viewer.html';
import { useViewerHtml } from './useViewerHtml';

// Gives the page an origin for its blob worker. The reserved domain never resolves.
const BASE_URL = 'https://viewer.invalid/';
// A URL outside the whitelist would open in the browser instead of reaching `isViewerPage`.
const ORIGIN_WHITELIST = ['*'];

async function readHtml() {
  const asset = await Asset.fromModule(viewerHtmlAsset).downloadAsync();
  return new File(asset.localUri).text();
}

function isViewerPage(request) {
  return request.url === BASE_URL;
}

/**
 * Runs the viewer page. `ref.postMessage(text)` and `onMessage(text)` carry the messages of
 * `viewerProtocol`. `onError(error)` reports that the page did not load or that its process ended.
 */
export default function ViewerWebView({ ref, onMessage, onError }) {
  const html = useViewerHtml(readHtml, onError);
  if (html === null) return null;

  const handleTermination = () => onError(new Error('The web view process was terminated'));

  return (
    <WebView
      ref={ref}
      source={{ html, baseUrl: BASE_URL }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isViewerPage}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={(event) => onError(new Error(`Web view load error ${event.nativeEvent.code}`))}
      onContentProcessDidTerminate={handleTermination}
      onRenderProcessGone={handleTermination}
      incognito
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
