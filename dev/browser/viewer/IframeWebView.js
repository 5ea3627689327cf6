import { Asset } from 'expo-asset';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import viewerHtmlAsset from '../../../pdf-viewer/generated/viewer.html';
import { useViewerHtml } from '../../../src/platform/viewer/useViewerHtml';

// Precedes the page's Content-Security-Policy element, like the script that the library injects.
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') };
</script>`;

async function readHtml() {
  const response = await fetch(Asset.fromModule(viewerHtmlAsset).uri);
  if (!response.ok) throw new Error(`The viewer page request returned ${response.status}`);
  return (await response.text()).replace('<head>', `<head>${BRIDGE_SCRIPT}`);
}

/** Runs the viewer page in an iframe, with the props of `ViewerWebView`. */
export default function IframeWebView({ ref, onMessage, onError }) {
  const iframeRef = useRef(null);
  const html = useViewerHtml(readHtml, onError);

  useImperativeHandle(ref, () => ({
    postMessage: (text) => iframeRef.current.contentWindow.postMessage(text, '*'),
  }));

  const handleMessage = useEffectEvent((event) => {
    if (event.source === iframeRef.current?.contentWindow) onMessage(event.data);
  });

  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  if (html === null) return null;
  return <iframe ref={iframeRef} title="Document" srcDoc={html} style={iframeStyle} />;
}

// An iframe is transparent only while its colour scheme equals that of its document.
const iframeStyle = { width: '100%', height: '100%', border: 0, colorScheme: 'light' };
