import { releaseCanvas, renderRegion } from '../rendering/canvas';
import { openPdf } from '../rendering/pdfSource';
import { sendFailure } from './bridge';
import { loadResource } from './resources';

const PREVIEW_LONG_EDGE = 1600;
const THUMBNAIL_LONG_EDGE = 256;
const JPEG_QUALITY = 0.8;

async function renderJpegBase64(page, longEdge) {
  const scale = longEdge / Math.max(page.width, page.height);
  const canvas = await renderRegion(page, {
    width: page.width * scale,
    height: page.height * scale,
    scale,
    // The display intent waits for animation frames, which a hidden web view may not get.
    intent: 'print',
  });
  const [, base64] = canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',');
  releaseCanvas(canvas);
  return base64;
}

/** Returns the payload of the `inspected` message for `file`. */
export async function inspectPdf(file) {
  let source;
  try {
    source = await openPdf(file, {
      loadResource,
      requestPassword: () => Promise.reject(new Error('An inspection has no password')),
      onError: sendFailure,
    });
  } catch (error) {
    if (error.name !== 'PasswordException') throw error;
    return {
      pageCount: null,
      isPasswordProtected: true,
      previewBase64: null,
      thumbnailBase64: null,
    };
  }
  const page = await source.loadPage(1);
  return {
    pageCount: source.pageCount,
    isPasswordProtected: false,
    previewBase64: await renderJpegBase64(page, PREVIEW_LONG_EDGE),
    thumbnailBase64: await renderJpegBase64(page, THUMBNAIL_LONG_EDGE),
  };
}
