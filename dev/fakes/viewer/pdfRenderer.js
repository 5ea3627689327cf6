import { AppError } from '../../../src/domain/errors';
import { parsePdf } from './parsePdf';

const ONE_PIXEL_JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////' +
  '////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxA=';

function createJpeg() {
  return new Uint8Array(Buffer.from(ONE_PIXEL_JPEG_BASE64, 'base64'));
}

/** A PDF without `%%EOF` is damaged, and one with `/Encrypt` has a password. */
export function createFakePdfRenderer() {
  const callCounts = { inspectPdf: 0 };

  async function inspectPdf(bytes) {
    callCounts.inspectPdf += 1;
    const { isDamaged, isPasswordProtected, pageCount } = parsePdf(bytes);
    if (isDamaged) {
      throw new AppError('unsupported-file', 'The PDF has no %%EOF marker', {
        details: { reason: 'damaged' },
      });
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

  return { inspectPdf, Host: () => null, callCounts };
}
