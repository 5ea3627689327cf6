import { createPdfRenderer } from './pdfRenderer';
import { createScreenControls } from './screenControls';
import ViewerWebView from './ViewerWebView';

export function createViewerAdapters({ platformName, crypto }) {
  return {
    WebView: ViewerWebView,
    pdfRenderer: createPdfRenderer({ WebView: ViewerWebView, crypto }),
    screenControls: createScreenControls({ platformName }),
  };
}
