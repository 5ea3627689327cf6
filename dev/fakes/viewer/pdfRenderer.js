import { createUnsupportedFileError } from '../../../src/domain/fileType';
import { countCalls } from '../countCalls';
import { parsePdf } from './parsePdf';

const ONE_PIXEL_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////' +
  '////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxA=';

function createJpeg() {
  return new Uint8Array(Buffer.from(ONE_PIXEL_JPEG_BASE64, 'base64'));
}

/** A PDF without `%%EOF` is damaged, and one with `/Encrypt` has a password. */
export function createFakePdfRenderer() {
  async function inspectPdf(bytes) {
    const { isDamaged, isPasswordProtected, pageCount } = parsePdf(bytes);
    if (isDamaged) {
      throw createUnsupportedFileError('damaged', 'The PDF has no %%EOF marker');
    }
    return isPasswordProtected
      ? { pageCount: null, isPasswordProtected, previewBytes: null, thumbnailBytes: null }
      : {
          pageCount,
          isPasswordProtected,
          previewBytes: createJpeg(),
          thumbnailBytes: createJpeg(),
        };
  }

  return { ...countCalls({ inspectPdf }), Host: () => null };
}
