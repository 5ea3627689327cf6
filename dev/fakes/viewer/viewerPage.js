import { FILE_CHUNK_BYTES } from '../../../src/domain/limits';
import { APP_MESSAGES, PAGE_MESSAGES, encodeMessage } from '../../../src/domain/viewerProtocol';
import { parsePdf } from './parsePdf';

export const FAKE_PDF_PASSWORD = 'open sesame';

const IMAGE_DESCRIPTION = { isDamaged: false, isPasswordProtected: false, pageCount: 1 };

/** Follows the viewer protocol without rendering: reads the whole file, then reports a page. */
export function createFakeViewerPage({ onMessage, onError }) {
  const messages = [];
  const chunks = [];
  let openRequest = null;
  let pageCount = null;

  const getBytes = () => new Uint8Array(Buffer.concat(chunks));
  const send = (type, payload) => onMessage(encodeMessage(type, payload));

  function reportOpened() {
    send(PAGE_MESSAGES.opened, { pageCount });
    send(PAGE_MESSAGES.rendered, { pageNumber: 1 });
  }

  function continueReading() {
    const start = chunks.reduce((total, chunk) => total + chunk.length, 0);
    if (start < openRequest.sizeBytes) {
      const end = Math.min(start + FILE_CHUNK_BYTES, openRequest.sizeBytes);
      send(PAGE_MESSAGES.readRange, { start, end });
      return;
    }
    const file =
      openRequest.mimeType === 'application/pdf' ? parsePdf(getBytes()) : IMAGE_DESCRIPTION;
    pageCount = file.pageCount;
    if (file.isDamaged) send(PAGE_MESSAGES.failed, { name: 'InvalidPDFException' });
    else if (file.isPasswordProtected) send(PAGE_MESSAGES.passwordRequired, { isIncorrect: false });
    else reportOpened();
  }

  const handlers = {
    [APP_MESSAGES.open](message) {
      openRequest = message;
      continueReading();
    },
    [APP_MESSAGES.chunk]({ base64 }) {
      chunks.push(Buffer.from(base64, 'base64'));
      continueReading();
    },
    [APP_MESSAGES.password]({ password }) {
      if (password === FAKE_PDF_PASSWORD) reportOpened();
      else send(PAGE_MESSAGES.passwordRequired, { isIncorrect: true });
    },
    [APP_MESSAGES.showPage]({ pageNumber }) {
      send(PAGE_MESSAGES.rendered, { pageNumber });
    },
  };

  return {
    postMessage(text) {
      const message = JSON.parse(text);
      messages.push(message);
      // The real bridge never answers synchronously.
      Promise.resolve(message).then(handlers[message.type]);
    },
    /** Every message received from the app, parsed. */
    messages,
    /** Returns the bytes received so far. */
    getBytes,
    send,
    terminate: () => onError(new Error('The web view process was terminated')),
  };
}
