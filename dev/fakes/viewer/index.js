import { createFakePdfRenderer } from './pdfRenderer';
import { createFakeScreenControls } from './screenControls';
import { createFakeWebView } from './webView';

export function createFakeViewerAdapters() {
  return {
    WebView: createFakeWebView(),
    pdfRenderer: createFakePdfRenderer(),
    screenControls: createFakeScreenControls(),
  };
}
