import pLimit from 'p-limit';
import { createStore, useStore } from 'zustand';
import { AppError } from '../../domain/errors';
import PdfInspector from './PdfInspector';

export const INSPECTION_TIMEOUT_MS = 45_000;

/** Inspects PDFs one at a time, each in a hidden web view that `Host` mounts only meanwhile. */
export function createPdfRenderer({ WebView, crypto }) {
  const store = createStore(() => ({ inspection: null }));
  const runExclusively = pLimit(1);

  const decodeImage = (base64) => (base64 === null ? null : crypto.decodeBase64(base64));

  async function inspectPdf(bytes) {
    let timeoutId;
    try {
      const result = await new Promise((resolve, reject) => {
        timeoutId = setTimeout(() => {
          const message = `No inspection result within ${INSPECTION_TIMEOUT_MS} ms`;
          reject(new AppError('pdf-inspection-failed', message));
        }, INSPECTION_TIMEOUT_MS);
        store.setState({ inspection: { id: crypto.createId(), bytes, resolve, reject } });
      });
      return {
        pageCount: result.pageCount,
        isPasswordProtected: result.isPasswordProtected,
        previewBytes: decodeImage(result.previewBase64),
        thumbnailBytes: decodeImage(result.thumbnailBase64),
      };
    } finally {
      clearTimeout(timeoutId);
      store.setState({ inspection: null });
    }
  }

  function Host() {
    const inspection = useStore(store, (state) => state.inspection);
    if (inspection === null) return null;
    return (
      <PdfInspector
        key={inspection.id}
        WebView={WebView}
        encodeBase64={crypto.encodeBase64}
        bytes={inspection.bytes}
        onInspected={inspection.resolve}
        onError={inspection.reject}
      />
    );
  }

  return { inspectPdf: (bytes) => runExclusively(inspectPdf, bytes), Host };
}
