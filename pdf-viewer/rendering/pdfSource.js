import {
  AnnotationMode,
  PDFDataRangeTransport,
  PDFWorker,
  PasswordResponses,
  VerbosityLevel,
  getDocument,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import { FILE_CHUNK_BYTES } from '../../src/domain/limits';

function createRangeTransport(file, onError) {
  const transport = new PDFDataRangeTransport(file.sizeBytes, null);
  transport.requestDataRange = (start, end) => {
    file.readRange(start, end).then((bytes) => transport.onDataRange(start, bytes), onError);
  };
  return transport;
}

function createResourceFactories(loadResource) {
  class FileFactory {
    fetch({ filename }) {
      return loadResource(filename);
    }
  }
  class CMapReaderFactory {
    async fetch({ name }) {
      return { cMapData: await loadResource(`${name}.bcmap`), isCompressed: true };
    }
  }
  return { CMapReaderFactory, StandardFontDataFactory: FileFactory, WasmFactory: FileFactory };
}

async function startWorker(loadResource, onError) {
  const script = new Blob([await loadResource('pdf.worker.js')], { type: 'text/javascript' });
  const port = new Worker(URL.createObjectURL(script));
  port.addEventListener('error', () => onError(new Error('The PDF worker failed')));
  return new PDFWorker({ port, verbosity: VerbosityLevel.ERRORS });
}

function wrapPage(pdfPage) {
  const { width, height } = pdfPage.getViewport({ scale: 1 });

  async function draw(canvas, { scale, rotation, offsetX, offsetY, intent, signal }) {
    signal?.throwIfAborted();
    const renderTask = pdfPage.render({
      canvas,
      intent,
      viewport: pdfPage.getViewport({ scale, rotation: pdfPage.rotate + rotation }),
      transform: [1, 0, 0, 1, offsetX, offsetY],
      // Draws form fields into the canvas instead of leaving them to an HTML layer.
      annotationMode: AnnotationMode.ENABLE,
    });
    signal?.addEventListener('abort', () => renderTask.cancel());
    await renderTask.promise;
  }

  async function readText() {
    // `getTextContent` iterates a stream asynchronously, which Safari does not support.
    const reader = pdfPage.streamTextContent().getReader();
    let text = '';
    for (let result = await reader.read(); !result.done; result = await reader.read()) {
      text += result.value.items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('');
    }
    return text;
  }

  return { width, height, draw, readText, release: () => pdfPage.cleanup() };
}

/**
 * Opens a PDF, reading only the ranges of `file` that the requested pages need.
 * `loadResource(name)` resolves with the bytes of the worker, a cMap, a font or a decoder.
 * `requestPassword({ isIncorrect })` resolves with a password, or rejects to abort.
 * `onError(error)` receives read and worker failures, which pdf.js cannot propagate.
 */
export async function openPdf(file, { loadResource, requestPassword, onError }) {
  const loadingTask = getDocument({
    ...createResourceFactories(loadResource),
    worker: await startWorker(loadResource, onError),
    range: createRangeTransport(file, onError),
    rangeChunkSize: FILE_CHUNK_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    useWorkerFetch: false,
    // Android has no Helvetica, Times or Courier.
    useSystemFonts: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  loadingTask.onPassword = (submitPassword, reason) => {
    const isIncorrect = reason === PasswordResponses.INCORRECT_PASSWORD;
    requestPassword({ isIncorrect }).then(submitPassword, submitPassword);
  };
  const pdf = await loadingTask.promise;
  return {
    pageCount: pdf.numPages,
    loadPage: async (pageNumber) => wrapPage(await pdf.getPage(pageNumber)),
  };
}
