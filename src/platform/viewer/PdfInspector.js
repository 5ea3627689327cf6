import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppError } from '../../domain/errors';
import { createUnsupportedFileError } from '../../domain/fileType';
import {
  APP_MESSAGES,
  PAGE_MESSAGES,
  encodeChunkMessage,
  encodeMessage,
} from '../../domain/viewerProtocol';

/** Sends `bytes` to a hidden viewer page and reports its `inspected` message. */
export default function PdfInspector({ WebView, encodeBase64, bytes, onInspected, onError }) {
  const webViewRef = useRef(null);

  async function handleMessage(text) {
    const message = JSON.parse(text);
    if (message.type === PAGE_MESSAGES.ready) {
      const request = encodeMessage(APP_MESSAGES.inspect, { sizeBytes: bytes.length });
      webViewRef.current?.postMessage(request);
    } else if (message.type === PAGE_MESSAGES.readRange) {
      const file = { readRange: (start, end) => bytes.subarray(start, end) };
      const chunk = await encodeChunkMessage(file, message, encodeBase64);
      webViewRef.current?.postMessage(chunk);
    } else if (message.type === PAGE_MESSAGES.inspected) {
      onInspected(message);
    } else if (message.type === PAGE_MESSAGES.failed) {
      throw createUnsupportedFileError('damaged', `The PDF did not open: ${message.name}`);
    }
  }

  return (
    <View style={styles.container} aria-hidden>
      <WebView
        ref={webViewRef}
        onMessage={(text) => handleMessage(text).catch(onError)}
        onError={(cause) =>
          onError(new AppError('pdf-inspection-failed', 'The web view failed', { cause }))
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Attached and not empty, because iOS suspends a web view that is outside the window.
  container: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
