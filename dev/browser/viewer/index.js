import { createPdfRenderer } from '../../../src/platform/viewer/pdfRenderer';
import { createFakeScreenControls } from '../../fakes/viewer/screenControls';
import IframeWebView from './IframeWebView';

export function createBrowserViewerAdapters({ crypto }) {
  return {
    WebView: IframeWebView,
    pdfRenderer: createPdfRenderer({ WebView: IframeWebView, crypto }),
    screenControls: createFakeScreenControls(),
  };
}
